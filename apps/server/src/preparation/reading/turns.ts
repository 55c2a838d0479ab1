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

/** Makes a runner under which a task waits for the earlier tasks of its own account, and for no others. */
export function oneAtATimePerAccount(): <Result>(accountId: string, task: () => Promise<Result>) => Promise<Result> {
  const lastOf = new Map<string, Promise<unknown>>();
  return (accountId, task) => {
    const result = (lastOf.get(accountId) ?? Promise.resolve()).then(task, task);
    lastOf.set(accountId, result);
    return result.finally(() => lastOf.get(accountId) === result && lastOf.delete(accountId));
  };
}
