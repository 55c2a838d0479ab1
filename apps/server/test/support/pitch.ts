import { PitchDetector } from 'pitchy';

const FRAME = 1024;

/** The median pitch of a voice in hertz, over the frames that clearly have one. */
export function medianPitch({ samples, sampleRate }: { samples: Float32Array; sampleRate: number }): number {
  const detector = PitchDetector.forFloat32Array(FRAME);
  detector.minVolumeAbsolute = 0.01;
  const pitches: number[] = [];
  for (let start = 0; start + FRAME <= samples.length; start += FRAME / 2) {
    const [pitch, clarity] = detector.findPitch(samples.subarray(start, start + FRAME), sampleRate);
    if (clarity > 0.85 && pitch > 60 && pitch < 450) pitches.push(pitch);
  }
  return pitches.sort((a, b) => a - b)[Math.floor(pitches.length / 2)] ?? NaN;
}
