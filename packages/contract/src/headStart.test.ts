import fc from 'fast-check';
import { expect, it } from 'vitest';
import { headStartSec, reloadIntervalSec, startingLeadSec } from './headStart';

it('asks little of a voice that outruns the listener', () => {
  expect(headStartSec({ pace: 40, speed: 1, remainingSec: 1200 })).toBeCloseTo(2.7);
  expect(headStartSec({ pace: 40, speed: 3, remainingSec: 1200 })).toBeCloseTo(8.1);
});

it('gives slow voices a longer target duration', () => {
  expect([60, 4, 1.2, 0.5].map(reloadIntervalSec)).toEqual([2, 2, 5, 10]);
});

it('lets the first reload find nothing new when a voice is not much faster than its listener', () => {
  expect(startingLeadSec(2, { pace: 5, speed: 3 })).toBeCloseTo(11.1);
  expect(startingLeadSec(2, { pace: 5, speed: 1 })).toBeCloseTo(2.7);
  expect(startingLeadSec(2, { pace: 40, speed: 3 })).toBeCloseTo(8.1);
});

it('has the whole article spoken before the listener reaches its end', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const races = fc.record({ pace: between(0.1, 100), speed: between(0.5, 3), remainingSec: between(1, 20_000) });
  const property = fc.property(races, (race) => {
    const unspokenSec = race.remainingSec - headStartSec(race);
    expect(unspokenSec).toBeGreaterThanOrEqual(0);
    expect(unspokenSec / race.pace).toBeLessThan(race.remainingSec / race.speed);
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});
