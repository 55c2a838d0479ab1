import { Refusal } from '@earmark/contract';
import { MAX_COMBINING_MARKS } from '../limits';

// Joiners stay, since they shape Arabic and Indic words.
const invisible =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc\ufffd\p{Co}\p{Cs}]|[^\P{Cc}\s]|(?<=[A-zÀ-ӿ])[\u200c\u200d]/gu;
const printableAscii = /^[ -~\s]*$/;
const pileOfMarks = new RegExp(String.raw`(?<!\p{M})\p{M}{${MAX_COMBINING_MARKS + 1}}`, 'u');

/** Putting a letter's marks in order takes time that grows with the square of their number. */
export function refusePiledMarks(text: string): string {
  if (pileOfMarks.test(text)) throw new Refusal('PAGE_TOO_COMPLEX');
  return text;
}

/** Text as it looks on screen: nothing invisible, accents composed, and single spaces. */
export function tidy(text: string): string {
  const isPlain = printableAscii.test(text) && !text.includes('\ufeff');
  const visible = isPlain ? text : refusePiledMarks(text.replace(invisible, '')).normalize();
  return visible.replace(/\s{2,}|[^\S ]/g, ' ');
}

/** Only the letters and digits, for comparing texts that are typeset differently. */
export function essence(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '');
}

/** Length in Latin letters: a Chinese, Japanese or Korean character says about as much as three. */
export function sizeOf(text: string): number {
  return text.length + 2 * (text.match(/[\u3040-\u9fff\uac00-\ud7af]/g)?.length ?? 0);
}

export function endsSentence(text: string): boolean {
  return /[.!?…。！？؟।]["'“”‘’«»」』)\]\s]*$/.test(text.slice(-6));
}
