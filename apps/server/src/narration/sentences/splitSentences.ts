import type { Language } from '@earmark/contract';
import { remember } from '../remember';
import { hasWords, type Span, trimSpan } from '../span';
import { commonOpener, leadsIntoName, leadsIntoNumber, letterAsWord, mayEndSentence } from './abbreviations';

const LOOK_AROUND = 40;

const CLOSER = String.raw`["'”’“»«)\]]`;
const UNSPACED_END = String.raw`(?:[。！？।॥]|[!?](?=[\p{sc=Han}\p{sc=Hiragana}]))[。！？]{0,5}[」』）”’]{0,4}`;

const possibleEndIn = remember((language: Language) => {
  // Greek writes its question mark as a semicolon, and French sets a space before a closing quotation mark.
  const marks = String.raw`.!?…\u037e؟${language === 'el' ? ';' : ''}`;
  const closer = language === 'fr' ? String.raw`${CLOSER}|\s»` : CLOSER;
  return new RegExp(String.raw`(?<mark>[${marks}])(?<closers>(?:${closer}){0,4})(?=\s|$)|${UNSPACED_END}|\n`, 'gu');
});

const writesOrdinalsWithStop = new Set<Language>(['cs', 'da', 'de', 'fi', 'hu', 'is', 'no', 'pl', 'sk', 'tr']);

function stopEndsSentence(before: string, next: string, language: Language): boolean {
  const word = /$(?<=([\p{L}\d][\p{L}\p{M}\d.'’°/]*))/u.exec(before)?.[1] ?? '';
  const isListNumber = /$(?<=(?:^\s*|[!?:]\s|\p{L}{5}\.\s)\d\d?(?:\.\d\d?){0,2})/u.test(before);
  const isOrdinal = writesOrdinalsWithStop.has(language) && /(?:^|[\s(–-])(?:\d{1,2}|[IVX]{1,5})$/.test(before);
  if (isListNumber || isOrdinal) return false;
  if (/^\d/.test(next) && leadsIntoNumber.test(word)) return false;
  if (language === 'en' && letterAsWord.test(before)) return true;
  const opensSentence = language === 'en' && commonOpener.test(next);
  if (leadsIntoName(word, language)) return opensSentence && /^(?:St|Dr)$/.test(word);
  return opensSentence || !mayEndSentence(word, language);
}

function endsSentence(text: string, end: RegExpExecArray, language: Language): boolean {
  const { mark, closers } = end.groups ?? {};
  const after = text.slice(end.index + end[0].length, end.index + end[0].length + LOOK_AROUND);
  // In Japanese, a quotation runs on into the particle that reports it.
  if (!mark) return !(/[」』）]$/.test(end[0]) && /^(?:と|って|の|を|が|は)/.test(after));

  const next = after.replace(/^[\s"'“‘„«»([¿¡—–-]+/, '');
  if (/^(?:\p{Ll}(?!\p{Lu})|[.,;:!?])/u.test(next)) return false;
  if (mark !== '.' || closers) return true;
  return stopEndsSentence(text.slice(Math.max(0, end.index - LOOK_AROUND), end.index), next, language);
}

/** The sentences of one block. Together they cover all of it but the spaces, unless it has no words at all. */
export function splitSentences(text: string, language: Language): Span[] {
  const ends = [...text.matchAll(possibleEndIn(language))]
    .filter((end) => endsSentence(text, end, language))
    .map((end) => end.index + end[0].length);

  const sentences: Span[] = [];
  let from = 0;
  for (const to of [...ends, text.length]) {
    const previous = sentences.at(-1);
    if (hasWords(text.slice(from, to))) sentences.push({ from: previous?.to ?? 0, to });
    else if (previous) previous.to = to;
    from = to;
  }
  return sentences.map((sentence) => trimSpan(text, sentence));
}
