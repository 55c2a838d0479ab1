import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { oneAtATimePerAccount, staggered } from './turns';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('taking turns', () => {
  it('goes straight on to the next task, even after a failure', async () => {
    const inTurn = staggered(100);
    const outcomes = await Promise.allSettled([
      inTurn(() => Promise.reject(new Error('Unreadable'))),
      inTurn(async () => 'read'),
    ]);
    expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: 'read' }]);
  });

  it('waits only so long for a slow task', async () => {
    const inTurn = staggered(100);
    const quick = vi.fn(async () => 'read');
    inTurn(() => new Promise(() => {}));
    const result = inTurn(quick);
    await vi.advanceTimersByTimeAsync(99);
    expect(quick).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(await result).toBe('read');
  });

  it("holds an account's task behind its own earlier one, and behind no other account's", async () => {
    const inOwnTurn = oneAtATimePerAccount();
    const second = vi.fn(async () => 'read');
    inOwnTurn('ann', () => new Promise((_, reject) => setTimeout(reject, 100))).catch(() => {});
    const result = inOwnTurn('ann', second);

    expect(await inOwnTurn('ben', async () => 'read')).toBe('read');
    expect(second).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(100);
    expect(await result).toBe('read');
  });
});
