import { unlessAborted } from './unlessAborted';

/** Yields each item's result in order, with at most `width` of them begun and not yet taken. */
export async function* lookAhead<Item, Result>(
  items: Item[],
  width: number,
  signal: AbortSignal,
  begin: (item: Item) => Promise<Result>,
): AsyncGenerator<Result> {
  const waiting = [...items];
  const begun: Promise<Result>[] = [];
  for (;;) {
    const added = waiting.splice(0, width - begun.length).map(begin);
    // A failure is thrown when its turn comes, and must not count as unhandled before.
    void Promise.allSettled(added);
    begun.push(...added);
    const next = begun.shift();
    if (!next) return;
    yield await unlessAborted(next, signal);
  }
}
