/** One of the smaller models that a rewritten model is cut into. Urgent work can go ahead between any two. */
export interface Stage {
  /** What it computes for later stages or for the caller. Between stages, signals are [1, time, channels]. */
  outputs: string[];
  /** Set when it can work through its one input in windows: how far to each side a moment has any effect. */
  margin?: number;
}

/** The output of a rewritten model. */
export const SAMPLES = 'samples';
/** Its extra input, with a factor for the length of each symbol. */
export const STRETCHES = 'stretches';
/** Its extra output, with the length of each symbol in frames. */
export const DURATIONS = 'durations';

export function stageFile(index: number): string {
  return `stage${index}.onnx`;
}
