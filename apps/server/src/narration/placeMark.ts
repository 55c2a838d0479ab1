import type { TextPlace } from '@earmark/contract';

/** The name of the SSML `<mark>` that ties a spoken sentence to the text on screen. */
export function markOfPlace({ block, from, to }: TextPlace): string {
  return `${block}:${from}:${to}`;
}

export function placeOfMark(name: string): TextPlace {
  const parts = /^(-?\d+):(\d+):(\d+)$/.exec(name);
  if (!parts) throw new Error(`The SSML mark "${name}" names no place in the text`);
  return { block: Number(parts[1]), from: Number(parts[2]), to: Number(parts[3]) };
}
