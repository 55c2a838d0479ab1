import { TITLE_BLOCK, type TextPlace } from '@earmark/contract';
import { markOfPlace, placeOfMark } from './placeMark';
import { readSsml } from './readSsml';
import type { Utterance } from './utterance';

/** The utterances that share one place in the text. */
export type Sentence = Utterance[];

/** An article's sentences, the title's first. An index into them means the same in every voice. */
export function readSentences(ssml: string): Sentence[] {
  const byMark = new Map<string, Sentence>();
  for (const utterance of readSsml(ssml)) {
    const mark = markOfPlace(utterance.place);
    const sentence = byMark.get(mark) ?? [];
    sentence.push(utterance);
    byMark.set(mark, sentence);
  }
  return [...byMark.values()];
}

/** The places of those sentences, for a tenth of the work. Text is escaped in SSML, so only a real mark matches. */
export function sentencePlaces(ssml: string): TextPlace[] {
  return [...new Set(ssml.match(/(?<=<mark name=")[^"]+/g))].map(placeOfMark);
}

/** The words that are said after the title. */
export function narratedBody(ssml: string): string {
  const body = ssml.split('<s>').filter((utterance) => !utterance.includes(`<mark name="${TITLE_BLOCK}:`));
  return body.join(' ').replace(/<[^>]*>/g, '');
}
