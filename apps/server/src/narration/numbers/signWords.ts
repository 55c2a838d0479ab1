import type { Language } from '@earmark/contract';
import table from './signWords.json';

type SignWords = Record<keyof typeof table.en, string>;

/**
 * How a language says the signs in and around numbers and addresses. "#" stands for the number that a phrase is about.
 * A language with no word for `to` says the ends of a range one after the other.
 */
export const signWords = (language: Language): SignWords => table[language];
