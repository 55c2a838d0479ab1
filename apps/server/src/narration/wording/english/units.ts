import { unitSigns, withMeasure } from '../../numbers/measures';
import { anyOf, bySpelling } from '../../spellings';
import { INNER_STOP } from '../patterns';
import { type Context, rule, type Rule } from '../rewrite';
import { cardinal, DASH, describesNoun, NUMERAL } from './phrases';

/** Units beyond those of every language. What is in brackets is said only in the plural. */
const englishUnits = bySpelling({
  'mile(s)': 'mi',
  'yard(s)': 'yd yds',
  'foot(s)': 'ft',
  'pound(s)': 'lb lbs',
  'pound-foot(s)': 'lb-ft',
  'ounce(s)': 'oz',
  'hectare(s)': 'ha',
  'liter(s)': 'L',
  'gallon(s)': 'gal',
  'teaspoon(s)': 'tsp',
  'tablespoon(s)': 'tbsp Tbsp',
  'square foot(s)': 'ft² sqft',
  'kilometer(s) per second': 'km/s',
  'mile(s) per gallon': 'mpg',
  'frame(s) per second': 'fps',
  'beat(s) per minute': 'bpm',
  'part(s) per million': 'ppm',
  'year(s)': 'yr yrs',
  'hour(s)': 'hr hrs',
  'minute(s)': 'min mins',
  'second(s)': 'sec secs',
  'degree(s)': 'º',
  'watt hour(s)': 'Wh',
  'megawatt hour(s)': 'MWh',
  'gigawatt hour(s)': 'GWh',
  'terawatt hour(s)': 'TWh',
  'milliamp hour(s)': 'mAh',
  'decibel(s)': 'dB',
  horsepower: 'hp bhp',
});

const UNIT = anyOf([...unitSigns.keys(), ...englishUnits.keys()]);
const AMOUNTS = String.raw`(?<![A-Za-z\d]|\d[/⁄.,])(?:(${NUMERAL})(?:%|°[CF]?)?${DASH})?(${NUMERAL})`;

/** "5m" is five million as often as five meters, so its neighbours decide or it stays a letter. */
function meaningOfM({ before, after }: Context): string {
  if (/^ (?:tall|high|long|wide|deep|away|above|below|from|race|sprint|final|free|hurdles|relay)/.test(after))
    return 'meter';
  if (/\b(?:height|depth|length|width|altitude|distance) of $/.test(before)) return 'meter';
  return /^ (?:people|children|men|women|(?!was|has|this|its|plus|across)[a-z]{3,}s)\b/.test(after) ? 'million' : 'M';
}

function withUnit(amount: string, sign: string, isSingular: boolean): string {
  const sharedUnit = unitSigns.get(sign);
  if (sharedUnit) return withMeasure(amount, isSingular ? 1 : 2, sharedUnit, 'en');
  const name = (englishUnits.get(sign) ?? sign).replace('(s)', isSingular ? '' : 's').replace('foots', 'feet');
  return `${amount} ${name}`;
}

export const unitRules: Rule[] = [
  rule(/(?:[°º] |(?<=\b\d{1,3}))([CF])\b/u, ([, scale], { before }) =>
    /\b(?:[A-Z]\w*|seat|row|flat|gate|section)[ -]?\d+$/.test(before) ? undefined : `°${scale}`,
  ),
  rule(/(?<=\bdegrees )[CF]\b/u, ([scale]) => (scale === 'C' ? 'Celsius' : 'Fahrenheit')),
  rule(
    /\b([3-8])(?:['’′] ?(1[01]|\d)(?:["”″]|\b)| ?ft ?(1[01]|\d) ?ins?\b)/u,
    ([, feet, marked, named]) => `${feet} foot ${marked ?? named}`,
  ),
  rule(
    String.raw`${AMOUNTS}([ -]?)(sq\.? )?(${UNIT})(?![A-Za-z\d²³])(?:(?<=ft|lbs?|oz|sp|min|hrs?)${INNER_STOP})?`,
    ([, low, high = '', gap, square, sign = ''], context) => {
      const amount = `${low ? `${cardinal(low)} to ` : ''}${cardinal(high)}${square ? ' square' : ''}`;
      const meaning = sign === 'm' && !gap ? meaningOfM(context) : 'meter';
      if (meaning !== 'meter') return `${amount} ${meaning}`;
      return withUnit(amount, sign, (high === '1' && !low) || gap === '-' || describesNoun(context));
    },
  ),
  rule(/(?<=(?:^| )\d\d?(?:\.\d)?)["”″](?= [A-Za-z\d])/u, ([mark], { before }) =>
    mark === '″' || /^(?:[^"“]* (?:an?|the) )?[\d.]+$/i.test(before) ? ' inch' : undefined,
  ),
  // After a fraction, as in "½ tsp".
  rule(String.raw`(?<=\d[/⁄]\d) ?(${UNIT})\b(?:${INNER_STOP})?`, ([, sign = ''], { before }) =>
    withUnit('', sign, !/\d \d[/⁄]\d$/.test(before)),
  ),
  rule(/(?<=\d) ?(?:bn|bln)\b|(?<=\d\.\d\d?)B\b/u, ' billion'),
  rule(/(?<=\d) ?(?:mn|mln)\b|(?<=\d\.\d\d?)M\b|(?<=\b(?!3M)\d{1,3})M(?= (?:people|[a-z]{3,}s)\b)/u, ' million'),
  rule(/(?<=\b(?![458]K|10K)\d{1,3}(?:\.\d)?)[kK](?= (?:people|[a-z]{3,}s)\b)/u, ' thousand'),
];
