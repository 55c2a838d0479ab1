import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { SpokenRun, Utterance } from '../../narration/utterance';
import { planPhrases } from './phrases';

const LONG =
  'On the evening that I took the ferry, the only other passenger was a woman, and she was carrying a cello.';

function utterance(text: string, from = 0, breakMs = 0): Utterance {
  return { place: { block: 0, from, to: from + 1 }, runs: [{ text, emphasised: false }], breakMs };
}

const textOf = ({ runs }: { runs: SpokenRun[] }) => runs.map(({ text }) => text).join('');

describe('planning phrases', () => {
  it('cuts only as many clauses as the opening needs', () => {
    expect(planPhrases([utterance(LONG), utterance(LONG, 1)], 1).map(textOf)).toEqual([
      'On the evening that I took the ferry, ',
      'the only other passenger was a woman, and she was carrying a cello.',
      LONG,
    ]);
  });

  it('leaves short clauses with their sentence', () => {
    expect(planPhrases([utterance('Yes, she said, it was cold, wet and dark.')], 8)).toHaveLength(1);
  });

  it('pauses longest at a break, then after a sentence, then a clause, then a word', () => {
    const utterances = [
      utterance('One ', 0),
      utterance('two, ', 0),
      utterance('three.', 0),
      utterance('Four.', 1, 400),
    ];
    expect(planPhrases(utterances, 0).map(({ pauseSec, endsSentence }) => [pauseSec, endsSentence])).toEqual([
      [0.03, false],
      [0.15, false],
      [0.28, true],
      [0.4, true],
    ]);
  });

  it('keeps every character and its emphasis, and ends the sentence once', () => {
    const text = fc.string({
      unit: fc.constantFrom('harbour ', 'lights', ', ', '; ', ' — ', '港の灯り、', '🎻'),
      minLength: 1,
    });
    const marked = (runs: SpokenRun[]) =>
      runs.flatMap((run) => [...run.text].map((letter) => [letter, run.emphasised]));
    fc.assert(
      fc.property(
        fc.array(fc.record({ text, emphasised: fc.boolean() }), { minLength: 1 }),
        fc.nat(20),
        (runs, openingSec) => {
          const phrases = planPhrases([{ ...utterance(''), runs }], openingSec);
          expect(marked(phrases.flatMap((phrase) => phrase.runs))).toEqual(marked(runs));
          expect(phrases.findIndex(({ endsSentence }) => endsSentence)).toBe(phrases.length - 1);
        },
      ),
      { seed: 1 },
    );
  });
});
