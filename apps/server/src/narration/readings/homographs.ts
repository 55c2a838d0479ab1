import type { Clues } from './clues';
import listed from './readings.json';

export interface Reading {
  /** Its name in the Wikipedia homograph data: the word, and then what tells this reading from the others. */
  id: string;
  /** `noun`, `nouns`, `adjective`, `name`, `verb`, `verbs` (the form in -s) or `past`. */
  role: string;
  phonemes: string;
}

/** For each role and each reading, the weight of each clue. Nouns and a word's first reading are the baseline. */
export type Model = Record<string, Record<string, number> | undefined>;

const wordOf = ({ id }: Reading): string => id.replace(/_.*/, '');

/** The readings of each word, the usual one first. */
export const homographs = new Map(
  [...new Set(listed.map(wordOf))].map((word): [string, Reading[]] => [
    word,
    listed.filter((reading) => wordOf(reading) === word),
  ]),
);

function weigh(model: Model, owner: string, clues: string[]): number {
  const weights = model[owner];
  return weights ? clues.reduce((sum, clue) => sum + (weights[clue] ?? 0), 0) : 0;
}

export function likeliestReading(
  model: Model,
  readings: Reading[],
  { grammar, company, isSmall }: Clues,
): Reading | undefined {
  const scores = readings.map(({ id, role }, rank) =>
    role === 'name' && rank > 0 && isSmall ? -Infinity : weigh(model, role, grammar) + weigh(model, id, company),
  );
  return readings[scores.indexOf(Math.max(...scores))];
}
