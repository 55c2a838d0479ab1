import { describe, expect, it, vi } from 'vitest';
import { lookAhead } from './lookAhead';

const { signal } = new AbortController();

describe('looking ahead', () => {
  it('begins no more than its width beyond what was taken', async () => {
    const begin = vi.fn(async (item: number) => item);
    const results = lookAhead([1, 2, 3, 4, 5, 6], 3, signal, begin);
    await results.next();
    expect(begin).toHaveBeenCalledTimes(3);
    await results.next();
    expect(begin).toHaveBeenCalledTimes(4);
  });

  it('gives what came before a failure, and then throws it', async () => {
    const results = lookAhead([1, 2], 2, signal, (item) =>
      item === 1 ? new Promise((resolve) => setImmediate(resolve, item)) : Promise.reject(new Error('Second')),
    );
    expect((await results.next()).value).toBe(1);
    await expect(results.next()).rejects.toThrow('Second');
  });
});
