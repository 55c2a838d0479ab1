import type { SpokenRun } from '../utterance';
import { chooseReadings } from './chooseReadings';
import { spellLetters } from './letters';

/** The markup of more could overfill a chunk of SSML. */
const MOST_PER_UTTERANCE = 24;

/** Gives each English word whose spelling does not settle its sound a run of its own, with its phonemes. */
export function fixReadings(runs: SpokenRun[]): SpokenRun[] {
  const text = runs.map((run) => run.text).join('');
  const words = [...chooseReadings(text), ...spellLetters(text)]
    .slice(0, MOST_PER_UTTERANCE)
    .sort((first, second) => first.from - second.from);

  let copied = 0;
  return runs.flatMap(({ emphasised, text: { length } }) => {
    const end = copied + length;
    const parts: SpokenRun[] = [];
    for (const { from, to, phonemes } of words) {
      if (from < copied || to > end) continue;
      parts.push({ text: text.slice(copied, from), emphasised }, { text: text.slice(from, to), emphasised, phonemes });
      copied = to;
    }
    parts.push({ text: text.slice(copied, end), emphasised });
    copied = end;
    return parts.filter((part) => part.text);
  });
}
