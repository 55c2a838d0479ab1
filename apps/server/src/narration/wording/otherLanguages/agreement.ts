import type { Language } from '@earmark/contract';
import { pluralCategory } from '../../numbers/cldrSpelling';
import { signWords } from '../../numbers/signWords';
import type { Context } from '../rewrite';
import { cases, type Cue, genders } from './agreementCues';

function phraseAround(value: number, { before, after }: Context, language: Language): string {
  const { minus, to } = signWords(language);
  // A sign and the other end of a range stand between the number and the words that it agrees with.
  const lead = before.replaceAll(`${minus} `, '').replace(/\d[\d.,]* {2}$/, '');
  const rest = after
    .replace(new RegExp(String.raw`^ ${to} \d[\d.,]*`), '')
    .replace(language === 'ro' ? /^ de\b/ : /^ (?:mil|grandes|principales|principais)(?= \p{L}+s\b)/u, '');
  const words = /(?:\p{L}+ ){0,2}$/u.exec(lead.slice(-30))?.[0] || ' ';
  return `${words}${value} ${/^ (\p{L}+)/u.exec(rest)?.[1] ?? ''}`.toLowerCase();
}

const cueIn = (phrase: string, cues: Cue[] = []): string => cues.find(([, pattern]) => pattern.test(phrase))?.[0] ?? '';

/** The CLDR form of a cardinal, with the gender of what it counts and the case that its neighbours call for. */
export function agreeingForm(value: number, context: Context, language: Language): string {
  // As in "Formula 1", where the next word is not counted.
  if (value < 3 && /\S \p{Lu}\p{L}* $|-$/u.test(context.before)) return 'numbering';
  const phrase = phraseAround(value, context, language);
  const grammaticalCase = cueIn(phrase, cases[language]);
  const gender = cueIn(phrase, genders[language]) || (grammaticalCase && genders[language] ? 'masculine' : '');
  return gender || grammaticalCase ? ['cardinal', gender, grammaticalCase].filter(Boolean).join('-') : 'numbering';
}

/**
 * A count whose noun has the form that this one's needs. After a Slavic preposition that takes the genitive, that is
 * the form that follows a fraction (the singular) or five (the plural).
 */
export function governingCount(value: number, before: string, language: Language): number {
  const isGenitive = cueIn(phraseAround(value, { before, after: '' }, language), cases[language]) === 'genitive';
  if (!isGenitive || !Number.isInteger(value)) return value;
  return pluralCategory(value, language) === 'one' ? 1.5 : 5;
}
