import { powerRatio, speechPower, type Frame } from './frames';

const SPEECH_LEVEL_DB = -20;
const EMPHASIS_DB = 3;
/** Leaves room for the overshoot that MP3 coding adds. */
const PEAK_CEILING = 0.84;
/** About 1 dB a frame, which is too gradual to click. */
const STEEPEST_CHANGE = 1.12;

/** The gain at each edge between frames: as wanted, except where a peak nearby needs it lower. */
function gainsAtEdges(frames: Frame[]): number[] {
  const power = speechPower(frames);
  const allowed = frames.map(({ emphasised, peak }) => {
    const wanted = Math.sqrt(powerRatio(SPEECH_LEVEL_DB + (emphasised ? EMPHASIS_DB : 0)) / power);
    return Math.min(wanted, PEAK_CEILING / peak);
  });
  const edges = [...allowed, Infinity].map((gain, index) => Math.min(gain, allowed[index - 1] ?? Infinity));
  return limitRise(limitRise(edges).reverse()).reverse();
}

function limitRise(gains: number[]): number[] {
  let previous = Infinity;
  return gains.map((gain) => (previous = Math.min(gain, previous * STEEPEST_CHANGE)));
}

/** Joins frames at the one loudness that all voices share, louder where emphasised, fading in and out, never clipped. */
export function levelFrames(frames: Frame[]): Float32Array {
  const gains = gainsAtEdges(frames).with(0, 0).with(-1, 0);
  const levelled = new Float32Array(frames.reduce((length, frame) => length + frame.samples.length, 0));
  let offset = 0;
  frames.forEach(({ samples }, index) => {
    const from = gains[index] ?? 0;
    const step = ((gains[index + 1] ?? 0) - from) / samples.length;
    for (let at = 0; at < samples.length; at++) levelled[offset + at] = (samples[at] ?? 0) * (from + step * at);
    offset += samples.length;
  });
  return levelled;
}
