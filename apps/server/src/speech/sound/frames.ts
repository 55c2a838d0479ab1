/** Mono samples between -1 and 1. */
export interface Sound {
  samples: Float32Array;
  sampleRate: number;
}

export const FRAME_SEC = 0.01;

/** A hundredth of a second of sound. */
export interface Frame {
  samples: Float32Array;
  /** The mean square of its samples. */
  power: number;
  peak: number;
  emphasised: boolean;
}

export function cutIntoFrames({ samples, sampleRate }: Sound, isEmphasised: (sample: number) => boolean): Frame[] {
  const size = Math.round(sampleRate * FRAME_SEC);
  return Array.from({ length: Math.ceil(samples.length / size) }, (_, index) => {
    const frame = samples.subarray(index * size, (index + 1) * size);
    let energy = 0;
    let peak = 0;
    for (let at = 0; at < frame.length; at++) {
      const sample = frame[at] ?? 0;
      energy += sample * sample;
      peak = Math.max(peak, Math.abs(sample));
    }
    return { samples: frame, power: energy / frame.length, peak, emphasised: isEmphasised(index * size) };
  });
}

export function powerRatio(decibels: number): number {
  return 10 ** (decibels / 10);
}

function meanPower(frames: Frame[]): number {
  return frames.reduce((sum, frame) => sum + frame.power, 0) / Math.max(1, frames.length);
}

/** The mean power while the voice sounds, so that pauses do not count as quiet speech. */
export function speechPower(frames: Frame[]): number {
  const gate = meanPower(frames) * powerRatio(-15);
  return meanPower(frames.filter((frame) => frame.power > gate));
}
