import { FRAME_SEC, powerRatio, speechPower, type Frame } from './frames';

const SILENCE_BELOW_SPEECH_DB = -32;
/** Anything fainter is hiss or an echo, which levelling would turn into a roar. */
const FAINTEST_SPEECH_DB = -45;
/** Soft consonants begin and fade just under the threshold. */
const EDGE_FRAMES = 1;
/** Shorter than the gap between sentences, so a comma never outweighs a full stop. */
const LONGEST_PAUSE_FRAMES = Math.round(0.24 / FRAME_SEC);

/** Drops the silence that a voice puts around an utterance, and shortens overlong pauses within it. */
export function trimSilence(frames: Frame[]): Frame[] {
  const power = speechPower(frames);
  if (power < powerRatio(FAINTEST_SPEECH_DB)) return [];
  const threshold = power * powerRatio(SILENCE_BELOW_SPEECH_DB);
  const kept: Frame[] = [];
  let pause: Frame[] = [];
  for (const frame of frames) {
    if (frame.power < threshold) {
      pause.push(frame);
      continue;
    }
    pause.splice(LONGEST_PAUSE_FRAMES / 2, pause.length - LONGEST_PAUSE_FRAMES);
    kept.push(...(kept.length > 0 ? pause : pause.slice(-EDGE_FRAMES)), frame);
    pause = [];
  }
  return kept.length > 0 ? [...kept, ...pause.slice(0, EDGE_FRAMES)] : [];
}
