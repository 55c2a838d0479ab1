import type { Language } from '@earmark/contract';
import { ROMAN, seldomNumeral, valueOfRoman } from '../../numbers/roman';
import { spellNumber } from '../../numbers/spellNumber';
import { INNER_STOP, WORD_END, WORD_START } from '../patterns';
import { type Context, rule, type Rule } from '../rewrite';

const queen =
  /^(?:Eli[sz]ab|Isabel|Elżbiet|Alžb|Margr|[CK]at[aeh]|Mar[ií][ae]|Juana|Екатерин|Елизавет|Катерин|Єлизавет)/;

/** The endings of a noun or a name, and the CLDR form of an ordinal that goes with it. "♀" begins a queen's name. */
const agreements: Partial<Record<Language, [ending: RegExp, form: string][]>> = {
  cs: [
    [/♀/, '-feminine'],
    [/^(?:ve?|na|po|při) /, '-masculine-locative'],
    [/^(?:od|do|ze?|konc\S+|začátk\S+|počátk\S+|polovin.|přelomu) |\p{Lu}.*a$/u, '-masculine-genitive'],
    [/[oí]$/, ''],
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

function spellOrdinal(value: number, noun: string, language: Language): string {
  const form = agreements[language]?.find(([ending]) => ending.test(noun))?.[1] ?? '';
  return spellNumber(value, language, `ordinal${form}`);
}

/** The word before a numeral or a range of numerals, and the word after it. */
function wordsAround({ before, after }: Context): string {
  const lead = /(\p{L}+) (?:[IVX\d]+\.?(?:[–-]| \S{1,2} ))?$/u.exec(before)?.[1] ?? '';
  return `${lead.toLowerCase()} ${/^(?:(?:[–-]| \S{1,2} )[IVX\d]+\.?)? (\p{L}+)/u.exec(after)?.[1] ?? ''}`;
}

/** What stands between the name of a king or a queen and the ordinal. Other languages say a cardinal. */
const regnalArticles: Partial<Record<Language, [king: string, queen: string]>> = {
  ...Object.fromEntries(['cs', 'es', 'fi', 'it', 'pl', 'pt', 'ru', 'sk', 'uk'].map((language) => [language, ['', '']])),
  da: ['den ', 'den '],
  de: ['der ', 'die '],
  nl: ['de ', 'de '],
  no: ['den ', 'den '],
  ro: ['al ', 'a '],
  sv: ['den ', 'den '],
};

const century =
  /(?:^| )(?:siglos?|séculos?|séc|secol\S*|век\S*|стол[еі]т\S*|wiek\S*|század\S*|yüzyıl\S*|abad|kỷ|квартал\S*|kwarta\S*|wojn\S*|Guerra)(?: |$)/;
const oftenRuled = /^(?:[CK]h?arl|Alfons|Christian|Frederik|Louis|P[ií][eou]|Le[oó]|Карл)/;
/** Names whose numeral is no ruler's. */
const series =
  /^(?:F[aá][sz][aei]|Phase|Parte?|Teil|Dee?l|T[iy]p[eo]?|[CK]ap[ií]t\S+|Band|Tomo|[CK]lass?e|Stufe|Hartz|Basel|Rocky|Artemis|Episod\S+|Bowl|Fantasy)$/;

function sayRoman([, written = '', stop = '']: string[], context: Context, language: Language): string | undefined {
  const { before, after } = context;
  const value = valueOfRoman(written);
  const around = wordsAround(context);
  const isCentury = century.test(around);
  const name = isCentury
    ? undefined
    : /(?<=\S )\p{Lu}\p{Ll}+(?= $)|\p{Lu}\p{Ll}{3,}(?= $)|Jan(?= $)/u.exec(before)?.[0];
  const isDotted = stop !== '' || after.startsWith('.');
  const leadsName = isDotted && (language === 'hu' || language === 'tr');

  // A single letter is more often a word, an initial or a brand.
  const isInitial = isDotted && /^ \p{Lu}/u.test(after);
  const followsRuler = name && !isInitial && (/[IV]/.test(written) || oftenRuled.test(name));
  if (written.length === 1 && !isCentury && !leadsName && !followsRuler) return undefined;
  if (seldomNumeral.test(written)) return Array.from(written).join(' ') + stop;
  if (leadsName) return spellOrdinal(value, '', language);

  const articles = regnalArticles[language];
  const isIberian = language === 'es' || language === 'pt';
  if (name && articles && !series.test(name) && !(isIberian && value > 10) && (isDotted || language !== 'de')) {
    if (language === 'ro' && value === 1) return 'întâi';
    return queen.test(name)
      ? articles[1] + spellOrdinal(value, `♀${name}`, language)
      : articles[0] + spellOrdinal(value, name, language);
  }
  const isOrdinal = isIberian
    ? !name && /^(?:el|la|del|al|[dn]?[oa]) ./.test(around)
    : !name && /^(?:it|pl|ru|uk)$/.test(language) && !/\w $/.test(/^(?:ru|uk)$/.test(language) ? before : '');
  return isOrdinal ? spellOrdinal(value, isCentury && language === 'it' ? '' : around, language) : value + stop;
}

/** Roman numerals become the ordinal or the digits that the language says for rulers, centuries and series. */
export function romanOrdinalRules(language: Language): Rule[] {
  return [
    // Russian and Ukrainian are often typed with the Cyrillic letters that look the same.
    rule(String.raw`(?=[ХІXIV]{2})${WORD_START}[ХІXIV]{2,6}${WORD_END}`, ([typed]) =>
      typed.replaceAll('Х', 'X').replaceAll('І', 'I'),
    ),
    rule(
      String.raw`(?=[IVX])${WORD_START}${ROMAN}(?=(?:${language === 'fr' ? 'e|er|re|ère|ème|ᵉ|' : ''}-lea|-a)${WORD_END})`,
      ([roman]) => String(valueOfRoman(roman)),
    ),
    rule(
      String.raw`(?=[IVXLCDM])${WORD_START}(?<!\p{L}\.)(${ROMAN})${WORD_END}(?!['’]|\.\p{L})(${INNER_STOP})?`,
      (match, context) => sayRoman(match, context, language),
    ),
  ];
}

/** Czech and Slovak ordinals, which are written with a full stop and agree with their noun. */
export function dottedOrdinalRule(language: 'cs' | 'sk'): Rule {
  return rule(/(?<![\d.,:])([1-9]\d?)\.(?= \p{Ll})/u, ([, digits], context) =>
    spellOrdinal(Number(digits), wordsAround(context), language),
  );
}
