import { anyOf } from '../spellings';
import { cluesAt, tokenize } from './clues';
import { homographs, likeliestReading, type Model, type Reading } from './homographs';
import trained from './model.json';
import { setPhrases } from './setPhrases';
import { type SoundedWord, withS } from './soundedWord';

const model: Model = trained;

/** "Records" and "protests" are in no training sentence, but their place tells a noun from a verb all the same. */
const formsInS = new Map(
  [...homographs]
    .filter(([word]) => !/^(?:house|mouth|lead|bow|produce|refuse|expose|affect)$/.test(word))
    .filter(
      ([, readings]) =>
        readings
          .map(({ role }) => role)
          .sort()
          .join() === 'noun,verb',
    )
    .map(([word, readings]): [string, Reading[]] => [
      word + (word.endsWith('s') ? 'es' : 's'),
      readings.map(({ id, role, phonemes }) => ({ id, role: `${role}s`, phonemes: withS(phonemes) })),
    ]),
);

const anyHomograph = new RegExp(String.raw`\b${anyOf(homographs.keys())}(?:e?s)?\b`, 'i');

/** The homographs of an English sentence, each with the reading that its context calls for. */
export function chooseReadings(sentence: string): SoundedWord[] {
  if (!anyHomograph.test(sentence)) return [];
  const tokens = tokenize(sentence);
  return tokens.flatMap(({ word, from }, index) => {
    const readings = homographs.get(word) ?? formsInS.get(word);
    if (!readings) return [];
    const to = from + word.length;
    const gapped = `${sentence.slice(0, from)}_${sentence.slice(to)}`;
    const clues = cluesAt(tokens, index);
    const reading =
      readings.find(({ id, role }) => (setPhrases[id] ?? setPhrases[role])?.test(gapped)) ??
      likeliestReading(model, readings, homographs.has(word) ? clues : { ...clues, company: ['always'] });
    if (!reading) return [];
    const isPossessive = /^['’]s\b/.test(sentence.slice(to));
    return isPossessive
      ? { from, to: to + 2, phonemes: withS(reading.phonemes) }
      : { from, to, phonemes: reading.phonemes };
  });
}
