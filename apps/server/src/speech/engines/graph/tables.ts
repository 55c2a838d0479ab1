export function count(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function tabulate(
  shape: [number, number, number],
  cell: (a: number, b: number, c: number) => number,
): Float32Array {
  const values = new Float32Array(shape[0] * shape[1] * shape[2]);
  let at = 0;
  for (let a = 0; a < shape[0]; a++) {
    for (let b = 0; b < shape[1]; b++) for (let c = 0; c < shape[2]; c++) values[at++] = cell(a, b, c);
  }
  return values;
}
