import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clampSpeed, formatSpeed, parseSpeed } from './speed';

describe('a typed speed', () => {
  it.each(['1.37', '1,37', '1.37x', '1.37 X', '×1.37', ' 1.374 ', '1.365', '１．３７', '١٫٣٧', '१.३७'])(
    '%j gives 1.37',
    (typed) => {
      expect(parseSpeed(typed)).toBe(1.37);
    },
  );

  it.each([
    ['5', 3],
    ['9'.repeat(400), 3],
    ['0', 0.5],
    ['-2', 0.5],
    ['.75', 0.75],
    ['2.', 2],
    ['1.005', 1.01],
  ])('%#: is clamped and rounded', (typed, speed) => {
    expect(parseSpeed(typed)).toBe(speed);
  });

  it.each(['', ' ', 'fast', '.', 'x', '1.2.3', '1,2,3', '1e2', '0x10', 'NaN', '1 5'])('%j is no speed', (typed) => {
    expect(parseSpeed(typed)).toBeUndefined();
  });
});

it('steps through all 251 speeds, each of which reads back as it is shown', () => {
  const speeds = [0.5];
  while (speeds.at(-1) < 3) speeds.push(clampSpeed(speeds.at(-1) + 0.01));
  expect(speeds).toHaveLength(251);
  expect(speeds.map((speed) => parseSpeed(formatSpeed(speed)))).toEqual(speeds);
});

it('brings any number to the nearest hundredth within range', () => {
  const anyNumber = fc.oneof(fc.double({ noNaN: true }), fc.double({ min: 0.4, max: 3.1, noNaN: true }));
  const property = fc.property(anyNumber, (number) => {
    const speed = clampSpeed(number);
    expect(Number(speed.toFixed(2))).toBe(speed);
    expect(Math.abs(speed - Math.min(3, Math.max(0.5, number)))).toBeLessThanOrEqual(0.005 + 1e-12);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
