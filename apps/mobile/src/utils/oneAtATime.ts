/** Calls made while the task runs share one further run, so each caller's run starts after its call. */
export function oneAtATime(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | undefined;
  let following: Promise<void> | undefined;

  function start(): Promise<void> {
    following = undefined;
    running = task().finally(() => (running = undefined));
    return running;
  }

  return () => following ?? (running ? (following = running.then(start, start)) : start());
}
