import { INNER_STOP, NUMBER_START } from '../patterns';
import { rule, type Rule } from '../rewrite';
import { cardinal, DASH, twoDigits } from './phrases';

const HOUR = String.raw`(?:1[0-2]|0?[1-9])`;
const MINUTES = String.raw`[0-5]\d`;
const HALF_OF_DAY = String.raw`[AaPp]\.?[Mm]\b`;

function sayTime(hour: string, minutes = '00'): string {
  return cardinal(String(Number(hour))) + (minutes === '00' ? '' : ` ${twoDigits(minutes)}`);
}

export const timeRules: Rule[] = [
  rule(
    String.raw`(?<=\d|\d ?${HALF_OF_DAY}\.?)${DASH}(?=${HOUR}(?:[:.]${MINUTES})? ?${HALF_OF_DAY})|(?<=:\d\d)${DASH}(?=\d\d?:\d\d)`,
    (_, { before }) => (/\d{4}$/.test(before) ? undefined : ' to '),
  ),
  rule(
    String.raw`${NUMBER_START}(${HOUR})(?:[:.](${MINUTES})(?::${MINUTES})?)? ?(${HALF_OF_DAY})(?:${INNER_STOP})?`,
    ([written, hour = '', minutes, half = '']) => {
      const keptStop = written.endsWith('.') && !half.includes('.') ? '.' : '';
      return `${sayTime(hour, minutes)} ${half.replace('.', '').toUpperCase()}${keptStop}`;
    },
  ),
  rule(
    String.raw`${NUMBER_START}([01]?\d|2[0-4]):(${MINUTES})(?::(${MINUTES}))?(?!\.?\d)`,
    ([, hour = '', minutes, seconds]) => {
      if (seconds) return `${sayTime(hour, minutes)} and ${cardinal(String(Number(seconds)))} seconds`;
      if (minutes !== '00') return sayTime(hour, minutes);
      return `${sayTime(hour)} ${/^(?:[1-9]|1[0-2])$/.test(hour) ? "o'clock" : 'hundred'}`;
    },
  ),
];
