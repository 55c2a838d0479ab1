import { expect, it } from 'vitest';
import { basicRecipe } from '../../../test/support/recordings';
import { dueNow } from '../pool/speechPool';
import { createRecorder } from './recorder';

it("begins an urgent sentence's longest phrase first, and joins the phrases as they were written", async () => {
  const clauses = [
    'When the ferry had left the quay, ',
    'the only other passenger began to tune her cello, ',
    'and nobody on deck said a single word.',
  ];
  const begun = [];
  const voices = {
    async speak(_voice, { runs: [{ text }] }) {
      begun.push(text);
      return { mp3: Buffer.from(text), lengthSec: 1, speechFromSec: 0, speechToSec: 1 };
    },
  };
  const recorder = createRecorder({ size: 4, corePaceOf: () => 1 }, voices, { recipe: basicRecipe, language: 'en' });

  const sentence = [{ runs: [{ text: clauses.join(''), emphasised: false }], breakMs: 0 }];
  const { mp3 } = await recorder.record(sentence, dueNow(), 3);

  expect(begun).toEqual([clauses[1], clauses[2], clauses[0]]);
  expect(mp3.toString()).toBe(clauses.join(''));
});
