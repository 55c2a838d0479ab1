/** Makes a runner that starts each task when the one before it has ended, or has already run for `patienceMs`. */
export function staggered(patienceMs: number): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let nextTurn = Promise.resolve();
  return (task) =>
    new Promise((resolve, reject) => {
      nextTurn = nextTurn.then(
        () =>
          new Promise<void>((giveWay) => {
            setTimeout(giveWay, patienceMs).unref();
            void task().then(resolve, reject).then(giveWay);
          }),
      );
    });
}
