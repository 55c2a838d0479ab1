import type { Language } from '@earmark/contract';
import type { Sentence } from '../../narration/narratedSentences';
import type { SpokenRun } from '../../narration/utterance';
import { shortestSpokenSec } from '../pool/spokenLength';
import type { Silences } from '../sound/clip';
import { cutAtBreaths } from './cuts';

const SENTENCE_GAP_SEC = 0.28;
const CLAUSE_GAP_SEC = 0.15;
const WORD_GAP_SEC = 0.03;
/** Listening can begin at any sentence, and earphones that are still waking up would swallow its first consonant. */
const LEAD_IN_SEC = 0.1;

/** The work that one process is given at a time. */
export interface Phrase {
  runs: SpokenRun[];
  silences: Silences;
}

function gapAfter(runs: SpokenRun[], endsSentence: boolean): number {
  if (endsSentence) return SENTENCE_GAP_SEC;
  return /\p{P}\s*$/u.test(runs.at(-1)?.text ?? '') ? CLAUSE_GAP_SEC : WORD_GAP_SEC;
}

/** One phrase per utterance, or several for one that is longer than `longestSec`, so that cores can share it. */
export function planPhrases(sentence: Sentence, language: Language, longestSec = Infinity): Phrase[] {
  const pieces = sentence.flatMap(({ runs: whole, breakMs }) =>
    cutAtBreaths(whole, longestSec, language).map((runs, at, { length }) => ({
      runs,
      breakSec: at === length - 1 ? breakMs / 1000 : 0,
    })),
  );
  return pieces.map(({ runs, breakSec }, index) => {
    const endsSentence = index === pieces.length - 1;
    const pauseSec = breakSec || gapAfter(runs, endsSentence);
    // The next sentence's lead-in is the last part of this one's pause.
    const afterSec = endsSentence ? pauseSec - LEAD_IN_SEC : pauseSec;
    return { runs, silences: { beforeSec: index === 0 ? LEAD_IN_SEC : 0, afterSec } };
  });
}

/** A low guess at the length of a sentence with its pause. */
export function shortestSentenceSec(sentence: Sentence): number {
  return sentence.reduce(
    (sum, { runs, breakMs }) => sum + shortestSpokenSec(runs) + (breakMs / 1000 || SENTENCE_GAP_SEC),
    0,
  );
}
