import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { tagsOf } from '../../apps/server/src/narration/lexicon';
import { cluesAt, type Token, tokenize } from '../../apps/server/src/narration/readings/clues';
import { homographs, likeliestReading, type Reading } from '../../apps/server/src/narration/readings/homographs';
import { putIntoWords } from '../../apps/server/src/narration/wording/putIntoWords';
import { toScript } from '../../apps/server/src/narration/wording/rewrite';
import { type Example, fitLogistic } from './fitLogistic';

const FOLDS = 5;
const MODEL_PATH = join(import.meta.dirname, '../../apps/server/src/narration/readings/model.json');

interface Sentence {
  tokens: Token[];
  /** Which token is the homograph, and the id of its reading. */
  index: number;
  id: string;
}

const readingsIn = ({ tokens, index }: Sentence): Reading[] => homographs.get(tokens[index]?.word ?? '') ?? [];

/** The model meets sentences as narration words them. Emphasis keeps track of the homograph on the way. */
function parseRow(row: string): Sentence[] {
  const fields = row.split('\t').map((field) => field.replace(/^"|"$/g, '').replaceAll('""', '"'));
  const [word = '', id = '', written = '', firstByte] = fields;
  const from = Buffer.from(written).toString('utf8', 0, Number(firstByte)).length;
  const { text, weights } = putIntoWords(toScript(written, [{ from, to: from + word.length }]), 'en');
  const tokens = tokenize(text);
  const index = tokens.findIndex((token) => token.word === word && weights[token.from] !== ' ');
  return index < 0 ? [] : [{ tokens, index, id }];
}

const rolesOfTags: Record<string, string | undefined> = {
  NN: 'noun',
  NNS: 'nouns',
  JJ: 'adjective',
  VB: 'verb',
  VBP: 'verb',
  VBZ: 'verbs',
  VBD: 'past',
  VBN: 'past',
};

/**
 * The roles that could stand in a word's place, if the lexicon allows the word just one. Wikipedia is written in the
 * past tense, so a past verb also shows where a present one would go.
 */
function rolesAt(tokens: Token[], index: number): string[] {
  const { word = '', tag, hasCapital } = tokens[index] ?? {};
  const [role, ...others] = new Set(tagsOf(word)?.map((each) => rolesOfTags[each]));
  const isAuxiliary = /^(?:is|are|was|were|be|been|has|have|had|do|does|did)$/.test(word);
  if (!role || others.length > 0 || hasCapital || isAuxiliary || homographs.has(word)) return [];
  const subject = `${tokens[index - 1]?.tag} ${tokens[index - 1]?.word}`;
  if (tag !== 'VBD' || !/^(?:NN|PRP )/.test(subject)) return [role];
  return /^NNP?S| (?:i|we|you|they)$/.test(subject) ? ['verb'] : ['past', 'verbs'];
}

/** The labelled homograph, and with less weight the sentence's unambiguous words, which teach the same grammar. */
function examplesIn(sentence: Sentence): Example[] {
  const { tokens, index, id } = sentence;
  const readings = readingsIn(sentence);
  const { grammar, company } = cluesAt(tokens, index);
  const ofRole = (role: string, clues: string[]): Record<string, string[]> =>
    role.startsWith('noun') ? {} : { [role]: clues };

  const otherWords = tokens.flatMap((_, at) =>
    rolesAt(tokens, at).map((role): Example => {
      const rivals = role.endsWith('s') ? ['nouns', 'verbs'] : ['noun', 'adjective', 'verb', 'past'];
      // The last clue takes up the difference in how common each role is among these words.
      const clues = [...cluesAt(tokens, at).grammar, 'unambiguous'];
      return {
        options: rivals.map((rival) => ofRole(rival, clues)),
        answer: rivals.indexOf(role),
        weight: role.startsWith('verb') ? 0.5 : 0.15,
      };
    }),
  );
  const options = readings.map((reading, rank) => ({
    ...ofRole(reading.role, grammar),
    ...(rank > 0 && { [reading.id]: company }),
  }));
  return [...otherWords, { options, answer: readings.findIndex((reading) => reading.id === id), weight: 1 }];
}

function crossValidate(sentences: Sentence[], examples: Example[][]): void {
  const marks = new Map<string, number[]>();
  for (let fold = 0; fold < FOLDS; fold++) {
    const model = fitLogistic(examples.filter((_, at) => at % FOLDS !== fold).flat());
    for (const sentence of sentences.filter((_, at) => at % FOLDS === fold)) {
      const chosen = likeliestReading(model, readingsIn(sentence), cluesAt(sentence.tokens, sentence.index));
      marks.set(sentence.id, [...(marks.get(sentence.id) ?? []), Number(chosen?.id === sentence.id)]);
    }
  }
  const mean = (values: number[]): number => values.reduce((sum, value) => sum + value) / values.length;
  const percent = (values: number[]): string => `${(mean(values) * 100).toFixed(2)}%`;
  console.log(`${percent([...marks.values()].flat())} of ${sentences.length} held-out sentences are right`);
  console.log(`${percent([...marks.values()].map(mean))} with every reading counting the same`);
}

const { positionals, values } = parseArgs({ allowPositionals: true, options: { check: { type: 'boolean' } } });
if (!positionals[0]) {
  console.error('Usage: npx tsx dev/narration/trainHomographs.ts WIKIPEDIA_HOMOGRAPH_DATA [--check]');
  process.exit(1);
}

const folder = join(positionals[0], 'data/train');
const rows = readdirSync(folder).flatMap((name) =>
  readFileSync(join(folder, name), 'utf8').trim().split('\n').slice(1),
);
const sentences = rows.flatMap(parseRow);
const examples = sentences.map(examplesIn);
if (values.check) crossValidate(sentences, examples);
else {
  const lines = Object.entries(fitLogistic(examples.flat())).map(
    ([owner, weights]) => `"${owner}":${JSON.stringify(weights)}`,
  );
  writeFileSync(MODEL_PATH, `{\n${lines.sort().join(',\n')}\n}\n`);
}
