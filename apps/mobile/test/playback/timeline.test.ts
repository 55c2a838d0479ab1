import fc from 'fast-check';
import { Timeline } from '../../src/playback/timeline';

const lengthSec = fc.integer({ min: 300, max: 30_000 }).map((ms) => ms / 1000);
const share = fc.integer({ min: 0, max: 999 }).map((thousandths) => thousandths / 1000);
const lengths = (length) => fc.array(length, { minLength: 1, maxLength: 80 });

it('turns any second of a whole audio into a place and back', () => {
  const holds = (lengthsSec, at) => {
    const timeline = new Timeline(lengthsSec, 0);
    const second = at * timeline.lengthSec;
    expect(timeline.secondOf(timeline.placeAt(second))).toBeCloseTo(second, 1);
  };
  fc.assert(fc.property(lengths(lengthSec), share, holds), { seed: 1 });
});

it('gives a place that stays right however few lengths had arrived', () => {
  const holds = (lengthsSec, at, arrived, expectedSec) => {
    const whole = new Timeline(lengthsSec, 0);
    const known = lengthsSec.map((length, index) => (index < arrived ? length : null));
    const second = at * whole.lengthSec;
    expect(whole.secondOf(new Timeline(known, expectedSec).placeReached(0, second))).toBeCloseTo(second, 1);
  };
  fc.assert(fc.property(lengths(lengthSec), share, fc.nat(80), fc.nat(2000), holds), { seed: 1 });
});
