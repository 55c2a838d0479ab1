import { isDeepStrictEqual } from 'node:util';
import type { TextPlace } from '@earmark/contract';
import type { SpokenRun, Utterance } from '../../narration/utterance';
import { shortestSpokenSec } from '../pool/spokenLength';

const SENTENCE_GAP_SEC = 0.28;
const CLAUSE_GAP_SEC = 0.15;
const WORD_GAP_SEC = 0.03;
const CLAUSE_END = /[,;:،؛]\s+|\s[–—]\s+|[，、；：]/gu;
/** Anything shorter, such as an item of a list, sounds clipped when it is spoken alone. */
const SHORTEST_CLAUSE_SEC = 1.3;

/** The work that one process is given at a time. */
export interface Phrase {
  runs: SpokenRun[];
  place: TextPlace;
  endsSentence: boolean;
  pauseSec: number;
  /** The earliest second of the recording at which it is likely to begin. */
  earliestSec: number;
}

function sliceRuns(runs: SpokenRun[], from: number, to: number): SpokenRun[] {
  let offset = 0;
  return runs.flatMap((run) => {
    const text = run.text.slice(Math.max(0, from - offset), Math.max(0, to - offset));
    offset += run.text.length;
    return text ? [{ ...run, text }] : [];
  });
}

/** Cuts clauses off the front until they cover `neededSec`, and leaves the rest whole. */
function leadingClauses(runs: SpokenRun[], neededSec: number): SpokenRun[][] {
  if (neededSec <= 0) return [runs];
  const text = runs.map((run) => run.text).join('');
  for (const mark of text.matchAll(CLAUSE_END)) {
    const cut = mark.index + mark[0].length;
    const clause = sliceRuns(runs, 0, cut);
    const rest = sliceRuns(runs, cut, text.length);
    if (Math.min(shortestSpokenSec(clause), shortestSpokenSec(rest)) >= SHORTEST_CLAUSE_SEC) {
      return [clause, ...leadingClauses(rest, neededSec - shortestSpokenSec(clause))];
    }
  }
  return [runs];
}

function gapAfter(runs: SpokenRun[], endsSentence: boolean): number {
  if (endsSentence) return SENTENCE_GAP_SEC;
  return /\p{P}\s*$/u.test(runs.at(-1)?.text ?? '') ? CLAUSE_GAP_SEC : WORD_GAP_SEC;
}

/** One phrase per utterance, except in the opening, which is cut into clauses so that all cores can work on it. */
export function planPhrases(utterances: Utterance[], openingSec: number): Phrase[] {
  const phrases: Phrase[] = [];
  let earliestSec = 0;
  utterances.forEach(({ place, breakMs, runs: whole }, index) => {
    const clauses = leadingClauses(whole, openingSec - earliestSec);
    for (const runs of clauses) {
      const last = runs === clauses.at(-1);
      const endsSentence = last && !isDeepStrictEqual(place, utterances[index + 1]?.place);
      const pauseSec = last && breakMs > 0 ? breakMs / 1000 : gapAfter(runs, endsSentence);
      phrases.push({ runs, place, endsSentence, pauseSec, earliestSec });
      earliestSec += shortestSpokenSec(runs) + pauseSec;
    }
  });
  return phrases;
}
