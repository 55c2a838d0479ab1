/**
 * The matrices of Winograd's minimal filtering (Lavin and Gray, 2015). A tile of `size` inputs gives
 * `size - taps + 1` outputs as `toOutputs · ((fromTaps · taps) ⊙ (fromInputs · inputs))`, which takes `size`
 * multiplications for each pair of channels in place of `taps` for every output.
 */
export interface ToomCook {
  fromInputs: number[][];
  fromTaps: number[][];
  toOutputs: number[][];
}

export function count(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** The weight of one coefficient of a polynomial with `terms` terms, evaluated at tan(angle) in homogeneous form. */
function monomial(angle: number, power: number, terms: number): number {
  return Math.sin(angle) ** power * Math.cos(angle) ** (terms - 1 - power);
}

/** The coefficients of the polynomial that is 1 at `angle` and 0 at the other angles. */
function lagrangePolynomial(angle: number, angles: number[]): number[] {
  return angles
    .filter((other) => other !== angle)
    .reduce(
      (product, other) =>
        [...product, 0].map(
          (term, power) =>
            ((product[power - 1] ?? 0) * Math.cos(other) - term * Math.sin(other)) / Math.sin(angle - other),
        ),
      [1],
    );
}

export function toomCook(size: number, taps: number): ToomCook {
  // Points at even angles keep rounding errors small where the customary 0, ±1, ±2, … do not.
  const angles = count(size).map((index) => (Math.PI * index) / size);
  const outputs = size - taps + 1;
  return {
    fromInputs: angles.map((angle) => lagrangePolynomial(angle, angles)),
    fromTaps: angles.map((angle) => count(taps).map((power) => monomial(angle, power, taps))),
    toOutputs: count(outputs).map((power) => angles.map((angle) => monomial(angle, power, outputs))),
  };
}
