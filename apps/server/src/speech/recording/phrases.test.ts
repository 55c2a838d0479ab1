import { languages } from '@earmark/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { SpokenRun, Utterance } from '../../narration/utterance';
import { planPhrases, shortestSentenceSec } from './phrases';

const LONG =
  'On the evening that I took the ferry, the only other passenger was a woman, and she was carrying a cello.';

function utterance(text: string, from = 0, breakMs = 0): Utterance {
  return { place: { block: 0, from, to: from + 1 }, runs: [{ text, emphasised: false }], breakMs };
}

const textOf = ({ runs }: { runs: SpokenRun[] }) => runs.map(({ text }) => text).join('');

describe('planning phrases', () => {
  it('cuts a sentence into clauses only as far as it is too long', () => {
    expect(planPhrases([utterance(LONG)], 'en').map(textOf)).toEqual([LONG]);
    expect(planPhrases([utterance(LONG)], 'en', 2).map(textOf)).toEqual([
      'On the evening that I took the ferry, ',
      'the only other passenger was a woman, ',
      'and she was carrying a cello.',
    ]);
  });

  it.each([
    ['en', 'The council voted on Tuesday |to close the old bridge to cars.'],
    ['en', 'Engineers had warned us twice, |although the pier looked sound from the shore.'],
    ['en', 'Nearly three hundred and twenty workers |were sent home without pay.'],
    ['en', 'The builders expect some five to ten million more visitors.'],
    ['de', 'Die Gemeinde beschloss gestern |die Sperrung sämtlicher Brücken.'],
    ['de', 'Gestern spielten alle Ludwig van Beethovens neunte Sinfonie.'],
    ['es', 'Ayer llegaron otros cuarenta y cinco pesqueros gallegos.'],
    ['es', 'Subieron casi cuatro coma dos puntos porcentuales.'],
    ['hi', 'नगर परिषद ने मंगलवार की बैठक में |पुराना पुल बंद करने का फ़ैसला किया।'],
    ['ja', '市議会の建設委員会は|古い橋の閉鎖を決めました。'],
    ['fi', 'Kaupunginvaltuusto päätti tiistaina sulkea vanhan sillan autoilta.'],
  ])('halves a sentence only where a reader might breathe: %s, %s', (language, marked) => {
    const sentence = [utterance(marked.replace('|', ''))];
    const phrases = planPhrases(sentence, language, shortestSentenceSec(sentence) / 2);
    expect(phrases.map(textOf).join('|')).toBe(marked);
  });

  it('leaves short clauses with their sentence', () => {
    expect(planPhrases([utterance('Yes, she said, it was cold, wet and dark.')], 'en', 0.5)).toHaveLength(1);
  });

  it('pauses longest at a break, then after a sentence, then a clause, then a word', () => {
    const sentences = [
      [utterance('One '), utterance('two, '), utterance('three.')],
      [utterance('Four.', 1, 400)],
      [utterance('Five.', 2)],
    ];
    const silences = sentences.flatMap((one) => planPhrases(one, 'en')).map((phrase) => phrase.silences);
    const pauses = silences.slice(1).map(({ beforeSec }, index) => silences[index].afterSec + beforeSec);
    expect(pauses).toEqual([0.03, 0.15, 0.28, 0.4].map((seconds) => expect.closeTo(seconds)));
  });

  it.each(languages)('keeps every character and its emphasis in %s', (language) => {
    const text = fc.string({
      unit: fc.constantFrom('harbour ', 'lights', 'with ', ', ', '; ', ' — ', '港の灯り、', '🎻'),
      minLength: 1,
    });
    const marked = (runs: SpokenRun[]) =>
      runs.flatMap((run) => [...run.text].map((letter) => [letter, run.emphasised]));
    fc.assert(
      fc.property(
        fc.array(fc.record({ text, emphasised: fc.boolean() }), { minLength: 1 }),
        fc.integer({ min: 1, max: 9 }),
        (runs, longestSec) => {
          const phrases = planPhrases([{ ...utterance(''), runs }], language, longestSec);
          expect(marked(phrases.flatMap((phrase) => phrase.runs))).toEqual(marked(runs));
        },
      ),
      { seed: 1, numRuns: 20 },
    );
  });
});
