import { replaceAnnotated } from '../../phonemes/annotations';
import { spellBySound } from './spellBySound';

/** The model has seen only straight quotes and plain hyphens, and expects every text to end in a mark. */
function tidy(text: string): string {
  const plain = text
    .replace(/[“”„]/g, '"')
    .replace(/[‘’‚´`]/g, "'")
    .normalize('NFKD')
    .replace(/\s*—\s*|\s+–\s+/g, ', ')
    .replace(/\p{Pd}/gu, '-')
    .replace(/[<>[\]|/\\#_\p{Extended_Pictographic}\s]+/gu, ' ')
    .replace(/ (?=[,.!?;:])/g, '')
    .trim();
  return /[\p{Term}\p{Pe}\p{Pf}"']$/u.test(plain) ? plain : `${plain}.`;
}

/**
 * Supertonic reads characters, not phonemes, inside a language tag.
 * Its index gives each code point's id, which is negative for those it does not know.
 */
export function supertonicIds(text: string, language: string, index: number[]): number[] {
  const idOf = (character: string): number => index[character.codePointAt(0) ?? 0] ?? -1;
  const known = Array.from(tidy(replaceAnnotated(text, spellBySound)))
    .filter((character) => idOf(character) >= 0)
    .join('');
  return /[\p{L}\p{N}]/u.test(known) ? Array.from(`<${language}>${known}</${language}>`, idOf) : [];
}
