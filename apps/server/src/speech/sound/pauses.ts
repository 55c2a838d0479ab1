import { FRAME_SEC, type Frame, powerRatio, speechPower } from './frames';

/** Dashes, ellipses and the commas of Chinese and Japanese, which the neural voices often run over. */
export const afterPauseMark = /(?<=(?: –|[—…，、；：])\s*)(?=[\p{L}\p{Pi}\p{Ps}\ufff9])/u;

const PAUSE_FRAMES = Math.round(0.16 / FRAME_SEC);
const QUIET_BELOW_SPEECH_DB = -25;
/** A model's sound runs a little ahead of the times that it gives its symbols. */
const REACH_FRAMES = Math.round(0.1 / FRAME_SEC);

function faded(frame: Frame, gainAt: (share: number) => number): Frame {
  return { ...frame, samples: frame.samples.map((sample, at, { length }) => sample * gainAt(at / length)) };
}

/** Makes sure of a pause just before each of the given frames, by lengthening the quietest moment there. */
export function holdPauses(frames: Frame[], ends: number[]): Frame[] {
  const quiet = speechPower(frames) * powerRatio(QUIET_BELOW_SPEECH_DB);
  return ends.reduceRight((held, end) => {
    const [quietest] = held
      .slice(Math.max(0, end - REACH_FRAMES), end)
      .sort((first, second) => first.power - second.power);
    if (!quietest) return held;
    const at = held.indexOf(quietest);
    const from = held.findLastIndex((frame, index) => index <= at && frame.power > quiet);
    const to = held.findIndex((frame, index) => index > at && frame.power > quiet);
    const missing = PAUSE_FRAMES - (to - from - 1);
    if (to < 0 || missing <= 0) return held;
    const silence = Array<Frame>(missing).fill({ ...faded(quietest, () => 0), power: 0, peak: 0 });
    return held.toSpliced(
      at,
      1,
      faded(quietest, (share) => 1 - share),
      ...silence,
      faded(quietest, (share) => share),
    );
  }, frames);
}
