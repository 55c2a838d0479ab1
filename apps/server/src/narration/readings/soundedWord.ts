import type { Span } from '../span';

export interface SoundedWord extends Span {
  /** American IPA, with each stress mark just before its vowel. */
  phonemes: string;
}

/** Adds the ending of a plural, a possessive or a verb's third person. */
export function withS(phonemes: string): string {
  if (/[szʃʒ]$/.test(phonemes)) return `${phonemes}ɪz`;
  return phonemes + (/[ptkfθ]$/.test(phonemes) ? 's' : 'z');
}
