import type { Language } from '@earmark/contract';
import { remember } from '../remember';
import { spellNumeral } from './numerals';
import { spellNumber } from './spellNumber';

const upTo = (count: number): number[] => Array.from({ length: count }, (_, value) => value);
/** One, two and five of each large number bring out its plural forms. */
const SAMPLES = [
  ...upTo(100),
  ...upTo(10).map((digit) => digit * 100),
  ...[1e3, 1e6, 1e9].flatMap((one) => [one, 2 * one, 5 * one]),
];

/** The words that a language's cardinal numbers and decimals are spelled with. */
export const numberWords = remember((language: Language): Set<string> => {
  const spelled = [...SAMPLES.map((value) => spellNumber(value, language)), spellNumeral('5.5', language)];
  return new Set(spelled.join(' ').split(' '));
});
