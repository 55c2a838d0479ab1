import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** A voice file holds one style for each length of input, and the model takes nothing longer. */
export const STYLES = 510;
export const STYLE_SIZE = 256;

/** The voice files that a speaker is made of. */
export function styleFiles(speaker: string): string[] {
  return Array.from(new Set(speaker.split(/[+/]/)), (name) => `voices/${name}.bin`);
}

async function readStyle(path: string, symbolCount: number): Promise<Float32Array> {
  const styles = new Float32Array(new Uint8Array(await readFile(path)).buffer);
  if (styles.length !== STYLES * STYLE_SIZE) throw new Error(`${path} is not a Kokoro voice`);
  return styles.slice((symbolCount - 1) * STYLE_SIZE, symbolCount * STYLE_SIZE);
}

async function meanStyle(folder: string, speakers: string, symbolCount: number): Promise<Float32Array> {
  const styles = await Promise.all(styleFiles(speakers).map((file) => readStyle(join(folder, file), symbolCount)));
  return new Float32Array(STYLE_SIZE).map(
    (_, index) => styles.reduce((sum, style) => sum + (style[index] ?? 0), 0) / styles.length,
  );
}

/**
 * A speaker is one of Kokoro's, the mean of several ("a+b"), or two such joined ("a/b").
 * The first half of a style shapes the sounds, and the second sets their pitch and rhythm.
 */
export async function styleFor(folder: string, speaker: string, symbolCount: number): Promise<Float32Array> {
  const [first = speaker, second] = speaker.split('/');
  const style = await meanStyle(folder, first, symbolCount);
  if (second) style.set((await meanStyle(folder, second, symbolCount)).subarray(STYLE_SIZE / 2), STYLE_SIZE / 2);
  return style;
}
