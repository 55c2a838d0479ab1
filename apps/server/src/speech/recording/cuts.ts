import type { Language } from '@earmark/contract';
import { numberWords } from '../../narration/numbers/numberWords';
import type { SpokenRun } from '../../narration/utterance';
import { shortestSpokenSec } from '../pool/spokenLength';

/** Anything shorter, such as an item of a list, sounds clipped when it is spoken alone. */
const SHORTEST_PIECE_SEC = 1.2;

const LINK = `(?:${[
  'and|but|or|that|which|who|whose|when|where|while|whether|because|although|unless|until|if|as|than',
  'after|against|at|before|behind|between|by|during|for|from|in|into|on|since|through|to|under|with|without',
  'is|are|was|were|has|have|had|will|would|could|should',
].join('|')})`;

/** Where a reader might take a breath. It is as awkward as a piece that is that much too long or too short. */
interface Breath {
  after: RegExp;
  awkwardness: number;
}

const atPunctuation: Breath = { awkwardness: 0, after: /[,;:،؛]\s+|\s[–—]\s+|[，、；：]/gu };

/** Hindi and Japanese put their linking words last. */
const atLinks: Partial<Record<Language, Breath>> = {
  en: { awkwardness: 0.3, after: new RegExp(`(?<=\\p{L}{4})(?<! ${LINK}) (?=${LINK} )`, 'giu') },
  hi: { awkwardness: 0.3, after: / (?:को|में|से|पर|ने|लिए) /gu },
  ja: { awkwardness: 0.3, after: /(?<=[\p{sc=Han}\p{sc=Kana}])[はがをにで](?=[\p{sc=Han}\p{sc=Kana}])/gu },
};

/** In most languages a short word after a long one begins a phrase, unless it is part of a name. */
const atShortWords: Breath = {
  awkwardness: 0.6,
  after: /(?<=\p{L}{5}) (?=\p{Ll}{1,3} )(?!(?:v[ao]n|d[aeiou][ls]?|bin) \p{Lu})/gu,
};

function sliceRuns(runs: SpokenRun[], from: number, to: number): SpokenRun[] {
  let offset = 0;
  return runs.flatMap((run) => {
    const text = run.text.slice(Math.max(0, from - offset), Math.max(0, to - offset));
    offset += run.text.length;
    return text ? [{ ...run, text }] : [];
  });
}

/** Cuts an utterance into even pieces of about `longestSec` at most, as far as it has places to breathe. */
export function cutAtBreaths(runs: SpokenRun[], longestSec: number, language: Language): SpokenRun[][] {
  const wholeSec = shortestSpokenSec(runs);
  if (wholeSec <= longestSec) return [runs];
  const evenSec = wholeSec / Math.ceil(wholeSec / longestSec);
  const text = runs.map((run) => run.text).join('');
  const cuts = [atPunctuation, atLinks[language] ?? atShortWords].flatMap(({ awkwardness, after }) =>
    [...text.matchAll(after)].map((mark) => {
      const at = mark.index + mark[0].length;
      const pieceSec = shortestSpokenSec(sliceRuns(runs, 0, at));
      const isClipped = Math.min(pieceSec, wholeSec - pieceSec) < SHORTEST_PIECE_SEC;
      const isInNumber = numberWords(language).has(text.slice(0, at).split(' ').at(-2)?.toLowerCase() ?? '');
      return { at, flaw: isClipped || isInNumber ? Infinity : awkwardness + Math.abs(pieceSec - evenSec) / longestSec };
    }),
  );
  const [best] = cuts.sort((first, second) => first.flaw - second.flaw);
  if (!best || best.flaw > wholeSec / longestSec - 1) return [runs];
  return [sliceRuns(runs, 0, best.at), ...cutAtBreaths(sliceRuns(runs, best.at, text.length), longestSec, language)];
}
