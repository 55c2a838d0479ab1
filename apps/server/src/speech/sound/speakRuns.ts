import type { SpokenRun } from '../../narration/utterance';
import type { Engine, PacedRun, PacedSpeech, VoiceRecipe } from '../engines/engine';
import { annotate } from '../phonemes/annotations';
import { cutIntoFrames, type Sound } from './frames';
import { levelFrames } from './loudness';
import { afterPauseMark, holdPauses } from './pauses';
import { trimSilence } from './silence';

const EMPHASIS_STRETCH = 1.14;

/** An engine has to find where each run ends, so runs end only where the pace changes or a pause is due. */
function paceRuns(runs: SpokenRun[]): PacedRun[] {
  const paced: PacedRun[] = [];
  for (const run of runs) {
    const stretch = run.emphasised ? EMPHASIS_STRETCH : 1;
    const previous = paced.at(-1);
    if (previous?.stretch === stretch) previous.text += annotate(run);
    else paced.push({ text: annotate(run), stretch });
  }
  return paced.flatMap(({ text, stretch }) => text.split(afterPauseMark).map((part) => ({ text: part, stretch })));
}

/** For engines with one rate per call: the whole takes as long as its runs should, and they are placed by length. */
async function speakEvenly(engine: Engine, runs: PacedRun[], recipe: VoiceRecipe): Promise<PacedSpeech> {
  const text = runs.map((run) => run.text).join('');
  const stretch = runs.reduce((sum, run) => sum + run.text.length * run.stretch, 0) / text.length;
  const samples = await engine.speak(text, { ...recipe, rate: recipe.rate / stretch });
  let characters = 0;
  return { samples, runEnds: runs.map((run) => ((characters += run.text.length) / text.length) * samples.length) };
}

/** Speaks an utterance in one breath, which keeps its melody whole, with emphasised runs slower and louder. */
export async function speakRuns(engine: Engine, runs: SpokenRun[], recipe: VoiceRecipe): Promise<Sound> {
  const paced = paceRuns(runs);
  const { samples, runEnds } = await (engine.speakPaced?.(paced, recipe) ?? speakEvenly(engine, paced, recipe));
  const { sampleRate } = engine;
  const frames = cutIntoFrames(
    { samples, sampleRate },
    (sample) => paced[runEnds.findIndex((end) => sample < end)]?.stretch === EMPHASIS_STRETCH,
  );
  if (frames.some((frame) => !Number.isFinite(frame.power)))
    throw new Error('The model gave samples that are not numbers');
  // Only a paced engine knows where its runs end.
  const pauses = runEnds
    .filter((_, run) => engine.speakPaced && afterPauseMark.test(`${paced[run]?.text}${paced[run + 1]?.text ?? ''}`))
    .map((end) => Math.round((end / samples.length) * frames.length));
  return { samples: levelFrames(trimSilence(holdPauses(frames, pauses))), sampleRate };
}
