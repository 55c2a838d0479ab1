import type { Language } from '@earmark/contract';
import { spellNumber } from '../../numbers/spellNumber';
import { type Context, rule, type Rule } from '../rewrite';

/** The endings of a noun or a name, and the CLDR form of an ordinal that goes with it. "♀" begins a queen's name. */
const agreements: Partial<Record<Language, [ending: RegExp, form: string][]>> = {
  cs: [
    [/♀/, '-feminine'],
    [/^(?:ve?|na|po|při) /, '-masculine-locative'],
    [/^(?:od|do|ze?|konc\S+|začátk\S+|počátk\S+|polovin.|přelomu) |\p{Lu}.*a$/u, '-masculine-genitive'],
    [/[oíé]$/, ''],
    [/[aáe]$/, '-feminine'],
    [/$/, '-masculine'],
  ],
  es: [
    [/♀|(?:a|ión|dad|umbre)$/, '-feminine'],
    [/ /, '-masculine-adjective'],
    [/$/, '-masculine'],
  ],
  it: [
    [/♀|(?:a|ione|[fF]ase|arte|lasse)$/, '-feminine'],
    [/$/, '-masculine'],
  ],
  pl: [
    [/♀.*a$| \S+a$(?<!ecia)/, '-feminine'],
    [/♀|(?:ojn(?:y|ie)|ej|i[dg]z?[ie]|cji|RP)$/, '-feminine-genitive'],
    [/^(?:we?|po|na|o|przy) |em$/, '-masculine-locative'],
    [/(?:[ua]|ów)$/, '-masculine-genitive'],
    [/$/, '-masculine'],
  ],
  pt: [
    [/♀|(?:a|ção|dade)$/, '-feminine'],
    [/$/, '-masculine'],
  ],
  ru: [
    [/♀.*а$|(?:(?<!Никол)ая|ция|сть)$/, '-feminine'],
    [/♀.*у$|ую$/, '-feminine-accusative'],
    [/♀|(?:ой|ени|ппы|ции)$/, '-feminine-genitive'],
    [/[ыи]х$/, '-plural-genitive'],
    [/тие$/, '-neuter'],
    [/[ыи]е$/, '-plural'],
    [/(?:е|ии|ах)$/, '-masculine-prepositional'],
    [/(?:[ая]|ов)$/, '-masculine-genitive'],
    [/[ую]$/, '-masculine-dative'],
    [/[ое]м$/, '-masculine-instrumental'],
    [/$/, '-masculine'],
  ],
  sk: [
    [/♀/, '-feminine'],
    [/^(?:vo?|na|po|pri) /, '-masculine-locative'],
    [/^(?:od|do|zo?) |čia$|\p{Lu}.*a$/u, '-masculine-genitive'],
    [/(?:o|ie)$/, ''],
    [/[aá]$/, '-feminine'],
    [/$/, '-masculine'],
  ],
  uk: [
    [/♀.*а$|ова$|ція$/, '-feminine'],
    [/♀|ої$|пи$/, '-feminine-genitive'],
    [/(?:і|ях)$/, '-masculine-locative'],
    [/^ \S+ття$/, ''],
    [/[аяу]$|іть$/, '-masculine-genitive'],
    [/[оея]м$/, '-masculine-instrumental'],
    [/$/, '-masculine'],
  ],
  da: [[/$/, '-common']],
  no: [[/$/, '-masculine']],
  ro: [
    [/♀/, '-feminine'],
    [/$/, '-masculine'],
  ],
  sv: [
    [/♀/, '-feminine'],
    [/$/, '-masculine'],
  ],
};

/** `noun` is a name, or what `wordsAround` gives. */
export function spellOrdinal(value: number, noun: string, language: Language): string {
  const form = agreements[language]?.find(([ending]) => ending.test(noun))?.[1] ?? '';
  return spellNumber(value, language, `ordinal${form}`);
}

/** The word before a numeral or a range of numerals, and the word after it. */
export function wordsAround({ before, after }: Context): string {
  const lead = /(\p{L}+) (?:[IVX\d]+\.?(?:[–-]| \S{1,2} ))?$/u.exec(before)?.[1] ?? '';
  return `${lead.toLowerCase()} ${/^(?:(?:[–-]| \S{1,2} )[IVX\d]+\.?)? (\p{L}+)/u.exec(after)?.[1] ?? ''}`;
}

/** Czech and Slovak ordinals, which are written with a full stop and agree with their noun. */
export function dottedOrdinalRule(language: 'cs' | 'sk'): Rule {
  return rule(/(?<![\d.,:])([1-9]\d?)\.(?= \p{Ll})/u, ([, digits], context) =>
    spellOrdinal(Number(digits), wordsAround(context), language),
  );
}
