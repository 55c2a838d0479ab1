import type { Language, TextBlock } from '@earmark/contract';
import { fixReadings } from './readings/fixReadings';
import { splitBreaths } from './sentences/splitBreaths';
import { splitSentences } from './sentences/splitSentences';
import { toSpokenRuns } from './spokenRuns';
import type { Utterance } from './utterance';
import { putIntoWords } from './wording/putIntoWords';
import { sliceScript, toScript } from './wording/rewrite';

const HEADING_BREAK_MS = 600;
const PARAGRAPH_BREAK_MS = 400;

/** The utterances of each sentence in a block. */
export function narrateBlock({ kind, text, bold }: TextBlock, block: number, language: Language): Utterance[][] {
  const isHeading = kind === 'heading';
  const written = toScript(text, isHeading ? [{ from: 0, to: text.length }] : bold);

  const sentences = splitSentences(text, language).map((sentence) => {
    const spoken = putIntoWords(sliceScript(written, sentence), language);
    return splitBreaths(spoken.text, language).map((breath) => {
      const runs = toSpokenRuns(sliceScript(spoken, breath));
      return { place: { block, ...sentence }, runs: language === 'en' ? fixReadings(runs) : runs, breakMs: 0 };
    });
  });

  const last = sentences.flat().at(-1);
  if (last) last.breakMs = isHeading ? HEADING_BREAK_MS : PARAGRAPH_BREAK_MS;
  return sentences;
}
