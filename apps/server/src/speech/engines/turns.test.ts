import { describe, expect, it } from 'vitest';
import { giveWay, takeTurn } from './turns';

const { signal } = new AbortController();

async function inThreeSteps(step: (index: number) => void) {
  for (const index of [1, 2, 3]) {
    await giveWay();
    step(index);
  }
}

describe('work that shares a process', () => {
  it('pauses between steps for urgent work and then goes on', async () => {
    const steps: string[] = [];
    const interrupt = () => takeTurn({ id: 2, signal }, () => inThreeSteps((index) => steps.push(`urgent ${index}`)));
    await takeTurn({ id: 1, signal }, () =>
      inThreeSteps((index) => {
        steps.push(`ordinary ${index}`);
        if (index === 1) void interrupt();
      }),
    );
    expect(steps).toEqual(['ordinary 1', 'urgent 1', 'urgent 2', 'urgent 3', 'ordinary 2', 'ordinary 3']);
  });

  it('ends at the next step when it is cancelled', async () => {
    const steps: number[] = [];
    const canceller = new AbortController();
    const turn = takeTurn({ id: 1, signal: canceller.signal }, () =>
      inThreeSteps((index) => {
        steps.push(index);
        canceller.abort(new Error('Cancelled'));
      }),
    );
    await expect(turn).rejects.toThrow('Cancelled');
    expect(steps).toEqual([1]);
  });
});
