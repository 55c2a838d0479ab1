import type { VoiceRecipe } from '../../src/speech/engines/engine';
import { openRewritten, samplesOf, soundsTheSame, type Rewriting } from '../../src/speech/engines/graph/rewrittenModel';
import { SAMPLES } from '../../src/speech/engines/graph/stages';
import { loadEngine } from '../../src/speech/engines/loadEngine';
import { openSession, type Session, type Tensors } from '../../src/speech/engines/onnxSession';

export async function compareWithOriginal(path: string, rewriting: Rewriting, inputs: Tensors) {
  const run = async (session: Session) =>
    samplesOf(session, await session.run({ ...rewriting.trial, ...inputs }).finally(() => session.release()));
  const copy = await openRewritten(path, rewriting);
  return {
    rewritten: copy.outputNames.includes(SAMPLES),
    same: soundsTheSame(await run(await openSession(path)), await run(copy)),
  };
}

/** How many times longer each of a sentence's three runs gets when the middle one is stretched. */
export async function runLengthsWhenStretched(recipe: VoiceRecipe, stretch: number) {
  const engine = await loadEngine(recipe);
  async function lengths(middle: number) {
    const texts = ['The only other passenger ', 'was a woman with a cello ', 'from the island school.'];
    const speech = await engine.speakPaced?.(
      texts.map((text, index) => ({ text, stretch: index === 1 ? middle : 1 })),
      recipe,
    );
    const [first = NaN, second = NaN, third = NaN] = speech?.runEnds ?? [];
    return [first, second - first, third - second] as const;
  }
  const [usual, stretched] = [await lengths(1), await lengths(stretch)];
  await engine.release();
  return [stretched[0] / usual[0], stretched[1] / usual[1], stretched[2] / usual[2]] as const;
}
