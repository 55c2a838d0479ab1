export interface SliderScale {
  min: number;
  max: number;
  step: number;
}

/** The nearest step within the scale. */
export function snap(value: number, { min, max, step }: SliderScale): number {
  // The precision drops binary dust, as in 1.3700000000000001.
  const stepped = Number((min + Math.round((value - min) / step) * step).toPrecision(12));
  return Math.min(max, Math.max(min, stepped));
}

export function percentAlong(value: number, { min, max }: SliderScale): `${number}%` {
  return `${max > min ? Math.min(1, Math.max(0, (value - min) / (max - min))) * 100 : 0}%`;
}
