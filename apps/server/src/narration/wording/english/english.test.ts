import { describe, expect, it } from 'vitest';
import { putIntoWords } from '../putIntoWords';
import { toScript } from '../rewrite';

const said = (text) => putIntoWords(toScript(text, []), 'en').text;

describe.each(
  Object.entries({
    money: {
      '$5.2M': 'five point two million dollars',
      '£3bn': 'three billion pounds',
      $1: 'one dollar',
      '$0.99': 'ninety-nine cents',
      '€1,000.50': 'one thousand euros and fifty cents',
      'US$5 billion': 'five billion US dollars',
      '20 EUR': 'twenty euros',
      'Rs 24 lakh': 'twenty-four lakh rupees',
      '-$4.5bn': 'minus four point five billion dollars',
      '$40-50 billion': 'forty to fifty billion dollars',
      'from $5 to $10 million': 'from five to ten million dollars',
      'a $5 million deal': 'a five million dollar deal',
      'the $5 he owed': 'the five dollars he owed',
      '$5 million dollars': 'five million dollars',
      'a $10 T-shirt': 'a ten dollar T-shirt',
      '$8/mo': 'eight dollars per month',
    },
    'years and dates': {
      'in 1905, 2000, 2009 and 2019': 'in nineteen oh five, two thousand, two thousand nine and twenty nineteen',
      '1984 people': 'one thousand nine hundred eighty-four people',
      'the 1990s and ’60s': 'the nineteen nineties and sixties',
      '1914–18': 'nineteen fourteen to eighteen',
      'Tue., Sept. 30, 2025': 'Tuesday, September thirtieth, twenty twenty-five',
      '5 March 2020': 'the fifth of March twenty twenty',
      'Oct. 5–7': 'October fifth to seventh',
      'May 30–June 2': 'May thirtieth to June second',
      '2020-03-04': 'March fourth, twenty twenty',
      '25/12/2020': 'December twenty-fifth, twenty twenty',
      '3/4/2020': 'three, four, twenty twenty',
      'In May 20 people left': 'In May twenty people left',
    },
    times: {
      'at 6:05 p.m. on Friday': 'at six oh five PM on Friday',
      'Open 9 a.m.-5 p.m.': 'Open nine AM to five PM.',
      '9.30am': 'nine thirty AM',
      '3:00 or 14:45': "three o'clock or fourteen forty-five",
    },
    numbers: {
      '1,234,567': 'one million two hundred thirty-four thousand five hundred sixty-seven',
      '10\u202f000': 'ten thousand',
      '3.05 and .5': 'three point zero five and point five',
      'the 21st and 1,000th': 'the twenty-first and one thousandth',
      '1,2,3': 'one, two, three',
      '100s of': 'hundreds of',
      '2½ and 3/4': 'two and a half and three quarters',
      'rated 8/10': 'rated eight out of ten',
      'pp. 10–12': 'pages ten to twelve',
      'won 3-1, drew 2-2': 'won three to one, drew two-two',
      'a 10-2 record': 'a ten and two record',
      '3x faster': 'three times faster',
    },
    'codes and names with digits': {
      '(555) 010-4567': 'five five five, zero one zero, four five six seven',
      'called 911 after 9/11': 'called nine one one after nine eleven',
      '007': 'zero zero seven',
      'Boeing 747': 'Boeing seven forty-seven',
      'COVID-19, CO₂, MP3s and 5G': 'COVID-nineteen, CO two, MP threes and five G',
      'v2.10.1': 'version two point ten point one',
      '401(k)': 'four oh one K',
    },
    units: {
      '10-15%': 'ten to fifteen percent',
      '-5°C or 23 °F': 'minus five degrees Celsius or twenty-three degrees Fahrenheit',
      '1 km at 50km/h': 'one kilometer at fifty kilometers per hour',
      'an 82 kWh battery': 'an eighty-two kilowatt hour battery',
      '500 sq. ft. of space': 'five hundred square feet of space',
      '1½ tsp': 'one and a half teaspoons',
      '5′10″': 'five foot ten',
      '5m people, 5m tall': 'five million people, five meters tall',
    },
    abbreviations: {
      'Mr. and Mrs. Lind saw Dr Okafor': 'Mister and Missus Lind saw Doctor Okafor',
      'Main St. in St. Louis': 'Main Street in Saint Louis',
      'Sen. Lind, D-N.Y., said': 'Senator Lind, Democrat of New York, said',
      'Tulsa, Okla., is': 'Tulsa, Oklahoma, is',
      'the U.S. Senate': 'the U.S Senate',
      'in the U.S.': 'in the U.S.',
      'figs, e.g. dried, etc.': 'figs, for example dried, et cetera.',
      'No. 1 vs. #2': 'number one versus number two',
    },
    'Roman numerals': {
      'Henry VIII and King Charles I were': 'Henry the eighth and King Charles the first were',
      'World War II and Super Bowl LIV': 'World War two and Super Bowl fifty-four',
    },
    addresses: {
      'See https://www.example.co.uk/news.': 'See example dot co dot UK slash news.',
      'example.com/2020/a8Xk?utm=1, today': 'example dot com, today',
      'first.last@example.org': 'first dot last at example dot org',
    },
    symbols: {
      'Salt & pepper™ 🎉👍🏽!': 'Salt and pepper!',
      '2 + 2 = 4': 'two plus two equals four',
      '~5 or <3%': 'about five or less than three percent',
      '#SlowNews from @NightDesk': 'hashtag Slow News from at Night Desk',
      'C++ and C#': 'C plus plus and C sharp',
      '• Home | News': 'Home, News',
      '𝗕𝗼𝗹𝗱 of\u00adﬁce': 'Bold office',
    },
  }),
)('%s', (_, cases) => {
  it.each(Object.entries(cases))('%s is said "%s"', (written, spoken) => expect(said(written)).toBe(spoken));
});

it.each([
  'Malcolm X and I',
  'the part I like',
  'an IV drip',
  'Gen Z',
  'Node.js',
  'AT&T',
  'Jan said no.',
  'home.it was',
])('leaves "%s" as written', (text) => expect(said(text)).toBe(text));
