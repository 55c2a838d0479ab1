import { z } from 'zod';

const windowsSchema = z.strictObject({
  /** How far to each side a moment has any effect. */
  margin: z.int(),
  /** Set when a window's length must be a multiple of this. */
  step: z.int().optional(),
});
export type Windows = z.infer<typeof windowsSchema>;

export const stageSchema = z.strictObject({
  /** What it computes for later stages or for the caller. Between stages, signals are [1, time, channels]. */
  outputs: z.array(z.string()),
  /** Set when it works through its one input in windows. */
  windows: windowsSchema.optional(),
});
/** One of the smaller models that a rewritten model is cut into. Urgent work can go ahead between any two. */
export type Stage = z.infer<typeof stageSchema>;

/** The output of a rewritten model. */
export const SAMPLES = 'samples';
/** Its extra input, with a factor for the length of each symbol. */
export const STRETCHES = 'stretches';
/** Its extra output, with the length of each symbol in frames. */
export const DURATIONS = 'durations';
/** Kokoro's extra input: the predicted loudness below which a frame is silent. */
export const SILENCE = 'silence';

export function stageFile(index: number): string {
  return `stage${index}.onnx`;
}
