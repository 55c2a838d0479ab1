import { currencySigns, withMeasure } from '../../numbers/measures';
import { anyOf, bySpelling } from '../../spellings';
import { type Context, rule, type Rule } from '../rewrite';
import { cardinal, describesNoun, NUMERAL } from './phrases';

const scales = bySpelling({
  thousand: 'thousand k K',
  million: 'million Million m M mn MM mln mil',
  billion: 'billion Billion b B bn Bn BN bln',
  trillion: 'trillion Trillion T tn trn',
  lakh: 'lakh lakhs',
  crore: 'crore crores cr',
});

const coins: Record<string, [one: string, several: string]> = {
  $: ['cent', 'cents'],
  '€': ['cent', 'cents'],
  '£': ['penny', 'pence'],
};

const SIGN = anyOf(currencySigns.keys());
const AMOUNT = String.raw`(${NUMERAL})(?:(?![ -][BKT]\b)[ -]?(${anyOf(scales.keys())})\b(?!&))?`;

/** A bare sign is said without its country: "dollars", but "US dollars" for "US$". */
function withCurrency(amount: string, sign: string, isSingular: boolean): string {
  const name = withMeasure('', isSingular ? 1 : 2, currencySigns.get(sign) ?? '', 'en').trim();
  return `${amount} ${/^(?:.|Rs\.?)$/.test(sign) ? name.replace(/^.* /, '') : name}`;
}

function sayAmount(numeral: string, scale = ''): string {
  const amount = cardinal(numeral.replace(/\.00$/, ''));
  return scale ? `${amount} ${scales.get(scale)}` : amount;
}

function sayPrice(sign: string, numeral: string, scale: string | undefined, context: Context): string {
  const isAdjective = describesNoun(context);
  const [, whole = numeral, change = '00'] = (scale ? null : /^(.+)\.(\d\d)$/.exec(numeral)) ?? [];
  const wholeWords = withCurrency(sayAmount(whole, scale), sign, isAdjective || (whole === '1' && !scale));
  if (change === '00') return wholeWords;

  const coin = coins[sign.slice(-1)]?.[isAdjective || change === '01' ? 0 : 1];
  if (!coin) return withCurrency(cardinal(numeral), sign, isAdjective);
  const changeWords = `${cardinal(String(Number(change)))} ${coin}`;
  return whole === '0' ? changeWords : `${wholeWords}${isAdjective ? '' : ' and'} ${changeWords}`;
}

export const moneyRules: Rule[] = [
  rule(/(?<=[$£€])\.(?=\d)/u, '0.'),
  rule(
    String.raw`(?<![A-Za-z])(${SIGN}) ?${AMOUNT}(?:[-–]\1?| (?:[-–]|(to|and)) \1| (to) (?=${NUMERAL} [mb]illion))${AMOUNT}`,
    ([, sign = '', low = '', lowScale, word, bareWord, high = '', highScale], context) => {
      // Two prices joined by a word are one range only if they share the second's scale.
      if (word && (lowScale ?? !highScale)) return undefined;
      const link = word ?? bareWord ?? 'to';
      const hasChange = !highScale && /\.(?!00)\d\d\b/.test(`${low} ${high}`);
      if (hasChange) return `${sign}${low} ${link} ${sign}${high}`;
      const range = `${sayAmount(low, lowScale)} ${link} ${sayAmount(high, highScale)}`;
      return withCurrency(range, sign, describesNoun(context));
    },
  ),
  rule(
    String.raw`(?<![A-Za-z])(${SIGN}) ?${AMOUNT}(?: (?:dollars?|pounds|euros?)\b)?`,
    ([, sign = '', numeral = '', scale], context) =>
      sayPrice(sign, numeral, scale, context) + (/^[A-Za-z]/.test(context.after) ? ' ' : ''),
  ),
  rule(String.raw`${AMOUNT} ?(${SIGN})(?![A-Za-z])`, ([, numeral = '', scale, sign = ''], context) =>
    sayPrice(sign, numeral, scale, context),
  ),
  rule(/(?<=(?<![\w.])\d\d?(?:\.\d)?)p\b(?!\.m)/u, ' pence'),
  rule(/\b(\d{1,2})¢/u, ([, count = '']) => `${count} ${count === '1' ? 'cent' : 'cents'}`),
];
