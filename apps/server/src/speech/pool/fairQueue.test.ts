import { describe, expect, it } from 'vitest';
import { FairQueue, type Claim } from './fairQueue';

type Job = Claim & { name: string };

function queueOf(...jobs: Partial<Job>[]) {
  const queue = new FairQueue<Job>();
  const add = (...more: Partial<Job>[]) => {
    for (const job of more) {
      queue.add({
        name: job.accountId ?? '',
        accountId: 'ann',
        model: 'piper',
        urgent: false,
        dueSec: 0,
        costSec: 1,
        ...job,
      });
    }
  };
  const take = (count: number, hasRoomFor: (model: string) => boolean = () => true) =>
    Array.from({ length: count }, () => {
      const job = queue.peek(hasRoomFor);
      if (job) queue.start(job);
      return job?.name;
    });
  add(...jobs);
  return { queue, add, take };
}

const many = (count: number, job: Partial<Job>) => Array.from({ length: count }, () => job);

describe('the order of speech work', () => {
  it('puts an opening ahead of everything that waited longer', () => {
    const { take } = queueOf(...many(5, { accountId: 'ann' }), { name: 'opening', urgent: true, dueSec: 99 });
    expect(take(2)).toEqual(['opening', 'ann']);
  });

  it('alternates between accounts, however much one has queued', () => {
    const { take } = queueOf(...many(50, { accountId: 'ann' }), ...many(2, { accountId: 'bob' }));
    expect(take(5)).toEqual(['ann', 'bob', 'ann', 'bob', 'ann']);
  });

  it('shares core time rather than sentences, so a slow voice takes no more than a quick one', () => {
    const { take } = queueOf(...many(9, { accountId: 'ann', costSec: 4 }), ...many(9, { accountId: 'bob' }));
    expect(take(6)).toEqual(['ann', 'bob', 'bob', 'bob', 'bob', 'ann']);
  });

  it('gives a newcomer an equal share and no more', () => {
    const { take, add } = queueOf(...many(30, { accountId: 'ann' }));
    take(20);
    add(...many(9, { accountId: 'bob' }));
    expect(take(4)).toEqual(['ann', 'bob', 'ann', 'bob']);
  });

  it('speaks first what a listener of the account would reach first', () => {
    const { take } = queueOf({ name: 'far ahead', dueSec: 300 }, { name: 'next up', dueSec: 4 });
    expect(take(2)).toEqual(['next up', 'far ahead']);
  });

  it('keeps a process on the models it holds, but never so long that another starves', () => {
    const { take } = queueOf(...many(9, { accountId: 'ann', costSec: 4 }), { accountId: 'bob', model: 'kokoro' });
    expect(take(4, (model) => model === 'piper')).toEqual(['ann', 'ann', 'ann', 'bob']);
  });

  it('hands back withdrawn work and never offers it again', () => {
    const { queue, take } = queueOf({ name: 'dropped' }, { name: 'kept' });
    expect(queue.withdraw(({ name }) => name === 'dropped')).toMatchObject([{ name: 'dropped' }]);
    expect(take(2)).toEqual(['kept', undefined]);
  });
});
