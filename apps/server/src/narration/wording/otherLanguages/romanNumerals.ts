import type { Language } from '@earmark/contract';
import { ROMAN, seldomNumeral, valueOfRoman } from '../../numbers/roman';
import { INNER_STOP, WORD_END, WORD_START } from '../patterns';
import { type Context, rule, type Rule } from '../rewrite';
import { spellOrdinal, wordsAround } from './ordinals';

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

/** Centuries, quarters and wars. */
const period =
  /(?:^| )(?:siglos?|séculos?|séc|secol\S*|век\S*|стол[еі]т\S*|wiek\S*|század\S*|yüzyıl\S*|abad|kỷ|квартал\S*|kwarta\S*|wojn\S*|Guerra)(?: |$)/;
/** How the commonest names of kings, popes and queens begin in these languages. */
const king =
  /^(?:A[fl][befo]|[CK]h?a+r[elo]|[CK]h?rist|Ed[uw]|Enri|F[ei]li|Fer[dn]|Fr[aeiy]+[dn]|Georg|Gust|Hara|He[in][nr]|Jaime|Jan|Jo[hrã]|Juan|Le[oó]|Lo?u[id]|Mie|Miha|Napol|Ni[ck]ol|Otto|Pa[ouvw][el]|Pe[dt][er]|P[ií][eou]|Umb|[VW]il[hl]|Алекс|Олекс|Иван|Карл|[МН]икол|Наполеон|Пав|П[её]тр)/;
const queen =
  /^(?:Eli[sz]ab|Isabel|Elżbiet|Alžb|Margr|[CK]at[aeh]|Mar[ií][ae]|Juana|Екатерин|Елизавет|Катерин|Єлизавет)/;
/** Names whose numeral is no ruler's. */
const series =
  /^(?:F[aá][sz][aei]|Phase|Parte?|Teil|Dee?l|T[iy]p[eo]?|[CK]ap[ií]t\S+|Band|Tomo|[CK]lass?e|Stufe|Hartz|Basel|Rocky|Artemis|Episod\S+|Bowl|Fantasy)$/;

const isIberian = (language: Language): boolean => language === 'es' || language === 'pt';

function sayAfterName(value: number, name: string, language: Language): string | undefined {
  const articles = regnalArticles[language];
  if (!articles || series.test(name) || (isIberian(language) && value > 10)) return undefined;
  if (language === 'ro' && value === 1) return 'întâi';
  return queen.test(name)
    ? articles[1] + spellOrdinal(value, `♀${name}`, language)
    : articles[0] + spellOrdinal(value, name, language);
}

/** "El III Congreso" and "в XIX веке", but "el siglo XX" and "в GTA VI". */
function isOrdinal(context: Context, language: Language): boolean {
  if (isIberian(language)) return /^(?:el|la|del|al|[dn]?[oa]) ./.test(wordsAround(context));
  return ['it', 'pl', 'ru', 'uk'].includes(language) && !/\b(?![IVX]+ )[A-Z]{2,} $/.test(context.before);
}

function sayRoman([, written = '', stop = '']: string[], context: Context, language: Language): string | undefined {
  const { before, after } = context;
  const value = valueOfRoman(written);
  const around = wordsAround(context);
  const isDotted = stop !== '' || after.startsWith('.');
  if (isDotted && (language === 'hu' || language === 'tr') && written !== 'L') return spellOrdinal(value, '', language);

  const isPeriod = period.test(around);
  const name = isPeriod
    ? undefined
    : /(?:(?<=\S )\p{Lu}\p{Ll}+|\p{Lu}\p{Ll}{3,}|Jan|P[ií][eo]|Leo|Лев)(?= $)/u.exec(before)?.[0];
  // A single letter is more often a word, an initial or a brand.
  const isRuler = name && (king.test(name) || queen.test(name)) && !(isDotted && /^ \p{Lu}/u.test(after));
  if (written.length === 1 && !isPeriod && !isRuler && !series.test(name ?? '')) return undefined;
  if (seldomNumeral.test(written)) return Array.from(written).join(' ') + stop;

  if (name) return ((isDotted || language !== 'de') && sayAfterName(value, name, language)) || value + stop;
  if (!isOrdinal(context, language)) return value + stop;
  return spellOrdinal(value, around.startsWith('secol') ? '' : around, language);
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
