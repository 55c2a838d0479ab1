import { count } from './tables';

/**
 * The matrices of Winograd's minimal filtering (Lavin and Gray, 2015). A tile of `outputs + taps - 1` inputs gives
 * its outputs as `toOutputs · ((fromTaps · taps) ⊙ (fromInputs · inputs))`, which takes about one multiplication
 * for each input and pair of channels, in place of `taps` for each output.
 */
export interface ToomCook {
  fromInputs: number[][];
  fromTaps: number[][];
  toOutputs: number[][];
}

/** A place at which polynomials, given as their coefficients, are evaluated. */
interface Point {
  /** The weight of one coefficient of a polynomial with `terms` terms. */
  weight(power: number, terms: number): number;
  /** What the product of two values here adds to the product of the two polynomials. */
  share: number[];
}

/** Multiplies a polynomial by x · cos(angle) - sin(angle), whose root is tan(angle). */
function withRoot(polynomial: number[], angle: number): number[] {
  return [...polynomial, 0].map(
    (term, power) => (polynomial[power - 1] ?? 0) * Math.cos(angle) - term * Math.sin(angle),
  );
}

/** tan(angle) in homogeneous form, with its Lagrange polynomial. */
function realPoint(angle: number, angles: number[], factor: number[]): Point {
  const others = angles.filter((other) => other !== angle);
  const value = others.reduce((product, other) => product * Math.sin(angle - other), 1);
  return {
    weight: (power, terms) => Math.sin(angle) ** power * Math.cos(angle) ** (terms - 1 - power),
    share: others.reduce(withRoot, factor).map((term) => term / value),
  };
}

/** ±i, which do the work of two real points with three real products, and add no error. */
function imaginaryPoints(angles: number[]): Point[] {
  const phaseOfRoots = angles.reduce((sum, angle) => sum + angle + Math.PI / 2, 0);
  return [0, Math.PI / 3, (2 * Math.PI) / 3].map((turn) => ({
    weight: (power) => Math.cos((power * Math.PI) / 2 + turn),
    share: [...angles, -Math.PI / 2 - 2 * turn - phaseOfRoots].reduce(withRoot, [4 / 3]),
  }));
}

/** Each real point adds 5 dB to the rounding errors, so a tile beyond `largestRealTile` also uses imaginary ones. */
export function toomCook(outputs: number, taps: number, largestRealTile: number): ToomCook {
  const size = outputs + taps - 1;
  const real = size > largestRealTile ? size - 2 : size;
  // Points at even angles keep rounding errors small where the customary 0, ±1, ±2, … do not.
  const angles = count(real).map((index) => (Math.PI * index) / real);
  const points =
    real === size
      ? angles.map((angle) => realPoint(angle, angles, [1]))
      : [...angles.map((angle) => realPoint(angle, angles, [1, 0, 1])), ...imaginaryPoints(angles)];
  return {
    fromInputs: points.map(({ share }) => share),
    fromTaps: points.map((point) => count(taps).map((power) => point.weight(power, taps))),
    toOutputs: count(outputs).map((power) => points.map((point) => point.weight(power, outputs))),
  };
}
