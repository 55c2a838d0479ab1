import { type SoundedWord, withS } from './soundedWord';

const letterNames =
  'ˌeɪ bˌiː sˌiː dˌiː ˌiː ˌɛf dʒˌiː ˌeɪtʃ ˌaɪ dʒˌeɪ kˌeɪ ˌɛl ˌɛm ˌɛn ˌoʊ pˌiː kjˌuː ˌɑːɹ ˌɛs tˌiː jˌuː vˌiː dˌʌbəljuː ˌɛks wˌaɪ zˌiː'.split(
    ' ',
  );

/** Said as words, although their shape would have them spelled. */
const acronyms = /^(?:ISO|LIV|NAS|NAT|OLED|OSHA|ANSI|ASDA|ISRO|JPEG|MPEG|JSON|HVAC|GMAT)$/;
/** And the other way round. */
const spelledAnyway = /^(?:ASAP|AAPI|AARP|RIAA|UAAP|CIAA|SUVS|IOUS|UEFI)$/;

const ONSET = '(?:[BCFGP][LR]?|[DT]R?|[CPSTW]H|S[CKLMNPTW]?|S[CPT]R|QU|[HJKLMNRVWXYZ])';
const CODA = '(?:[LNR]?[BCDFGKMNPSTXZ]|[NRT]?[CST]H|CK|[CFPS]T|L{1,2}|MP|R|S[CKP]|[VWH])';
const sayable = new RegExp(`^(?:${ONSET}?[AEIOUY]{1,2}${CODA}?){1,3}S?$`);

function isSpelled(letters: string): boolean {
  if (acronyms.test(letters) || (letters.length > 4 && /[AEIOU][^AEIOU][AEIOU]/.test(letters))) return false;
  // "USDA", "UCLA" and "IAEA" could be said as words, but names of their shape seldom are.
  return (
    letters.length < 4 ||
    spelledAnyway.test(letters) ||
    /^[AEIOU](?:[^AEIOU]{2}|[AEIOU]{2}).$/.test(letters) ||
    !sayable.test(letters)
  );
}

const labelled =
  /\b(?:Vitamin|Plan|Type|Hepatitis|Group|Series?|Class|Grade|Model|Option|Exhibit|Appendix|Section|Part|Team|Point|Schedule|Category|Terminal) $/i;

/** The article has a capital only where a sentence, a quotation or a title begins, or in a headline. */
function isLetterA(before: string, after: string): boolean {
  if (labelled.test(before) || /^(?:-| (?:and|or|to|is|was|has|plus|minus|versus|equals) )/.test(after)) return true;
  return /[\p{L},] $/u.test(before) && /^(?: \p{Ll}|[^ ]|$)/u.test(after);
}

/** Initialisms, and "A" where it is a letter. A voice would guess at them from the capitals in the rest of the clause. */
export function spellLetters(text: string): SoundedWord[] {
  const found = text.matchAll(
    /(?=[A-Z])(?<![\p{Lu}&]|\p{L}[.'’])(?:([A-Z]{2,6})(['’]?s|['’]S)?|(?<!\p{L})A)(?![\p{L}&]|[.'’]\p{L})/gu,
  );
  return [...found].flatMap(({ 0: written, 1: letters, 2: ending, index: from }) => {
    const to = from + written.length;
    if (letters ? !isSpelled(letters) : !isLetterA(text.slice(0, from), text.slice(to))) return [];
    const names = Array.from(letters ?? written, (letter) => letterNames[letter.charCodeAt(0) - 'A'.charCodeAt(0)]);
    const phonemes = names.join('').replace(/ˌ(?!.*ˌ)/, 'ˈ');
    return { from, to, phonemes: ending ? withS(phonemes) : phonemes };
  });
}
