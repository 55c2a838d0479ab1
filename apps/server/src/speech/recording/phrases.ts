import type { Sentence } from '../../narration/narratedSentences';
import type { SpokenRun } from '../../narration/utterance';
import { shortestSpokenSec } from '../pool/spokenLength';
import type { Silences } from '../sound/clip';

const SENTENCE_GAP_SEC = 0.28;
const CLAUSE_GAP_SEC = 0.15;
const WORD_GAP_SEC = 0.03;
/** Listening can begin at any sentence, and earphones that are still waking up would swallow its first consonant. */
const LEAD_IN_SEC = 0.1;
const CLAUSE_END = /[,;:،؛]\s+|\s[–—]\s+|[，、；：]/gu;
/** Anything shorter, such as an item of a list, sounds clipped when it is spoken alone. */
const SHORTEST_CLAUSE_SEC = 1.3;

/** The work that one process is given at a time. */
export interface Phrase {
  runs: SpokenRun[];
  silences: Silences;
}

function sliceRuns(runs: SpokenRun[], from: number, to: number): SpokenRun[] {
  let offset = 0;
  return runs.flatMap((run) => {
    const text = run.text.slice(Math.max(0, from - offset), Math.max(0, to - offset));
    offset += run.text.length;
    return text ? [{ ...run, text }] : [];
  });
}

function clausesOf(runs: SpokenRun[]): SpokenRun[][] {
  const text = runs.map((run) => run.text).join('');
  for (const mark of text.matchAll(CLAUSE_END)) {
    const cut = mark.index + mark[0].length;
    const clause = sliceRuns(runs, 0, cut);
    const rest = sliceRuns(runs, cut, text.length);
    if (Math.min(shortestSpokenSec(clause), shortestSpokenSec(rest)) >= SHORTEST_CLAUSE_SEC) {
      return [clause, ...clausesOf(rest)];
    }
  }
  return [runs];
}

function gapAfter(runs: SpokenRun[], endsSentence: boolean): number {
  if (endsSentence) return SENTENCE_GAP_SEC;
  return /\p{P}\s*$/u.test(runs.at(-1)?.text ?? '') ? CLAUSE_GAP_SEC : WORD_GAP_SEC;
}

/** One phrase per utterance, or per clause when someone is waiting, so that several cores can share the sentence. */
export function planPhrases(sentence: Sentence, { hurried }: { hurried: boolean }): Phrase[] {
  const pieces = sentence.flatMap(({ runs: whole, breakMs }) => {
    const clauses = hurried ? clausesOf(whole) : [whole];
    return clauses.map((runs) => ({ runs, breakSec: runs === clauses.at(-1) ? breakMs / 1000 : 0 }));
  });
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
  return sentence.reduce((sum, { runs }) => sum + shortestSpokenSec(runs), SENTENCE_GAP_SEC);
}
