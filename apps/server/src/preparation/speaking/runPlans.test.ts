import { minimumLeadSec } from '@earmark/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { currentDueSec, planBacklog, planForListener, planOpening } from './runPlans';

const NOW = 1000;

/** Five-second sentences: "#" is spoken, "." is free, "c" is claimed by the backlog and "L" for a listener. */
function outlook(picture: string, changes = {}) {
  const sentences = [...picture].map((mark, index) => ({
    index,
    seconds: 5,
    spoken: mark === '#',
    claimDueSec: { c: NOW + 86_400, L: NOW - 10 }[mark],
  }));
  return {
    sentences,
    from: 0,
    reportedSec: NOW,
    speed: 1,
    reloadSec: 2,
    cores: 4,
    corePace: 10,
    nowSec: NOW,
    ...changes,
  };
}
const forListener = (picture, changes?, debtSec = 0) => planForListener(outlook(picture, changes), debtSec);
const indexesOf = (run) => run?.sentences.map(({ index }) => index) ?? [];
const firstDueSec = (run) => run.sentences[0].dueSec;

describe('the order of work', () => {
  it('is: a listener about to run out, one in silence, an opening, a batch of them, one well ahead, the backlog', () => {
    const dues = [
      forListener('##........', { speed: 1.5 }).run,
      forListener('..........').run,
      planOpening(outlook('....'), 0),
      planOpening(outlook('....'), 19),
      forListener('########..').run,
      planBacklog(outlook('##..')),
    ].map(firstDueSec);
    expect(dues).toEqual([...new Set(dues)].sort((first, second) => first - second));
  });

  it('keeps an opening behind a listener in silence however long it has waited, unless they are waiting for it', () => {
    const opening = planOpening(outlook('....', { nowSec: NOW - 60 }), 0);
    const dueSec = firstDueSec(forListener('....').run);
    expect(currentDueSec(opening, { dueSec: firstDueSec(opening), isHeard: false }, NOW)).toBeGreaterThan(dueSec);
    expect(currentDueSec(opening, { dueSec, isHeard: true }, NOW)).toBe(dueSec);
  });

  it("keeps a slow voice's sentences in their order whatever their length, and behind a listener in silence", () => {
    const state = outlook('##..', { corePace: 1.5, speed: 3 });
    state.sentences[2].seconds = 15;
    const long = planForListener(state, 0).run;
    state.sentences[2].claimDueSec = firstDueSec(long);
    const short = planForListener(state, 0).run;

    const [longDueSec, shortDueSec] = [long, short].map((run) =>
      currentDueSec(run, { dueSec: firstDueSec(run), isHeard: true }, NOW + 5),
    );
    expect(longDueSec).toBeLessThanOrEqual(shortDueSec);
    expect(longDueSec).toBeGreaterThan(firstDueSec(forListener('....', { nowSec: NOW + 5 }).run) + 1);
  });

  it('puts an account that claims to hear more than anyone could behind openings, and then in the backlog', () => {
    expect(firstDueSec(forListener('....', {}, 50).run)).toBeGreaterThan(firstDueSec(planOpening(outlook('....'), 0)));
    expect(forListener('##..', {}, 60).run).toBeUndefined();
    expect(planOpening(outlook('##..', { from: 2 }), 0, 60)).toBeUndefined();
    expect(forListener('....', {}, 120).run).toBeUndefined();
  });
});

describe("a listener's runs", () => {
  it('begin at their sentence, for which there is no time to spare', () => {
    const { run } = forListener('##........', { from: 7 });
    expect(indexesOf(run)).toEqual([7, 8]);
    expect(run.sentences[0].withinSec).toBeLessThan(0);
  });

  it('stay whole when they are late, with each sentence due only as the listener nears it', () => {
    const { sentences } = forListener('##........', { corePace: 12.5 }).run;
    expect(sentences.map(({ index, dueSec }) => [index, dueSec - NOW])).toEqual([
      [2, expect.closeTo(-6.4)],
      [3, expect.closeTo(-1.4)],
      [4, expect.closeTo(3.6)],
    ]);
  });

  it('have less time for a quicker listener, an older report, and unspoken sentences on the way', () => {
    const spareSec = (picture, changes?) =>
      forListener(picture, { corePace: 1.25, ...changes }).run.sentences[0].withinSec;
    expect(spareSec('###.')).toBeCloseTo(12.3);
    expect(spareSec('###.', { speed: 3 })).toBeCloseTo(2.3);
    expect(spareSec('###.', { reportedSec: NOW - 4 })).toBeCloseTo(8.3);
    expect(spareSec('##L.')).toBeCloseTo(11.3);
  });

  it('stop once they are well ahead, which is further for a quick listener', () => {
    expect(forListener('#########...').run).toBeUndefined();
    expect(forListener('#########...', { speed: 2 }).run.sentences).toMatchObject([
      { index: 9, withinSec: expect.closeTo(19.8) },
      { index: 10, withinSec: expect.closeTo(22.175) },
    ]);
  });

  it('do not wait for the end of one that the listener has jumped into', () => {
    expect(indexesOf(forListener('LLLL......', { from: 2 }).run)).toEqual([4, 5]);
  });

  it('take one core for a fast voice, and as many as a slow one needs', () => {
    expect(forListener('###L......', { speed: 2 }).run).toBeUndefined();
    expect(forListener('###.......', { speed: 2 }).run.keepsAhead).toBe(true);
    expect(forListener('###LLLL...', { speed: 2, corePace: 1.5 }).run).toBeUndefined();
    expect(forListener('###LLL....', { speed: 2, corePace: 1.5 }).run).toMatchObject({
      sentences: [{ index: 6 }],
      keepsAhead: false,
    });
  });

  it('take over the sentences they wait for from the backlog or a dead worker, but not from their own run', () => {
    expect(indexesOf(forListener('cccc').run)).toEqual([0, 1]);
    expect(forListener('LL').run).toBeUndefined();
    expect(indexesOf(forListener('LL', { nowSec: NOW + 100 }).run)).toEqual([0, 1]);
  });

  it('bring forward what the backlog has claimed ahead of them, and let go of what they have left', () => {
    const [left, ahead] = forListener('L..#c', { from: 3 }).moved;
    expect(left).toEqual({ index: 0, dueSec: NOW + 86_400 });
    expect(ahead).toEqual({ index: 4, dueSec: NOW - 2 });
  });
});

it('ends an article with its shortest sentences, unless a listener is near them', () => {
  const order = (picture) => {
    const state = outlook(picture);
    state.sentences.at(-1).seconds = 9;
    return indexesOf(planBacklog(state));
  };
  expect(order('#####...')).toEqual([7, 5, 6]);
  expect(order('#...')).toEqual([1, 2, 3]);
  expect(order('#####'.padEnd(30, '.')).slice(0, 3)).toEqual([29, 5, 6]);
  expect(order('#####'.padEnd(60, '.')).slice(0, 3)).toEqual([5, 6, 7]);
});

it('plans every sentence exactly once, wherever and however fast the listener goes', () => {
  const moves = fc.array(fc.record({ from: fc.nat(59), speed: fc.double({ min: 0.5, max: 3, noNaN: true }) }));
  const property = fc.property(moves, fc.constantFrom(0.5, 10, 300), (reports, corePace) => {
    let state = outlook('.'.repeat(60), { corePace });
    const planned = [];
    function speak(run) {
      for (const index of indexesOf(run)) state.sentences[index].spoken = planned.push(index) > 0;
      return run;
    }
    for (const report of reports) {
      state = { ...state, ...report };
      speak(planForListener(state, 0).run);
      const lead = state.sentences.slice(report.from).slice(0, Math.ceil(minimumLeadSec(2, report.speed) / 5));
      expect(lead.filter(({ spoken }) => !spoken)).toEqual([]);
    }
    while (speak(planBacklog(state)));
    expect(planned.sort((first, second) => first - second)).toEqual(state.sentences.map(({ index }) => index));
  });
  fc.assert(property, { seed: 13 });
});
