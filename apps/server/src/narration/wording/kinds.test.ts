import { languages } from '@earmark/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { putIntoWords } from './putIntoWords';
import { toScript } from './rewrite';

const said = (text, language) => putIntoWords(toScript(text, []), language).text;

describe.each(
  Object.entries({
    'minus signs': [
      ['en', 'It showed -12 at dawn', 'It showed minus twelve at dawn'],
      ['en', 'from -5–-2 after COVID-19', 'from minus five to minus two after COVID-nineteen'],
      ['es', 'los heridos -12 en total- son', 'los heridos – doce en total – son'],
      ['ko', '기온 -8도', '기온 영하 팔도'],
      ['pl', 'było -7 stopni', 'było minus siedem stopni'],
      ['zh', '气温为-8度，歼-20', '气温为零下八度，歼-二十'],
    ],
    powers: [
      ['de', '10⁶ auf 80 m²', 'zehn hoch sechs auf achtzig Quadratmeter'],
      [
        'en',
        '6×10²³ or 2e-9',
        'six times ten to the power of twenty-three or two times ten to the power of minus nine',
      ],
      ['en', 'E=mc², he wrote.¹²', 'E equals mc squared, he wrote.'],
      ['fr', '10^-3', 'dix puissance moins trois'],
      ['zh', '10²', '十的二次方'],
    ],
    fractions: [
      ['cs', '2/3', 'dvě třetiny'],
      ['de', '1/2 Stunde', 'eine halbe Stunde'],
      ['en', '2/5 of them had 120/80', 'two fifths of them had one hundred twenty over eighty'],
      ['es', '2/3, 1/100 y 2½', 'dos tercios, un centésimo y dos y medio'],
      ['es', 'Ley 39/2015', 'Ley treinta y nueve barra dos mil quince'],
      ['ja', '2/3', '三分の二'],
      ['ru', '2/3', 'две третьих'],
      ['tr', '3/4', 'dörtte üç'],
      ['vi', 'ngày 2/9', 'ngày hai tháng chín'],
    ],
    'counts, years and versions': [
      [
        'de',
        '1234 Mitarbeiter seit 1848',
        'eintausendzweihundertvierunddreißig Mitarbeiter seit achtzehnhundertachtundvierzig',
      ],
      ['de', 'Python 3.10', 'Python drei Punkt zehn'],
      ['en', 'It has 1234 employees', 'It has one thousand two hundred thirty-four employees'],
      ['en', 'the 2020 elections', 'the twenty twenty elections'],
      ['en', 'Python 3.10 gives 3.10', 'Python three point ten gives three point one zero'],
    ],
    'prices and rates': [
      ['de', '12 €/m²', 'zwölf Euro pro Quadratmeter'],
      ['en', '$50.00-$100.00', 'fifty to one hundred dollars'],
      ['en', '£5.50–£7', 'five pounds and fifty pence to seven pounds'],
      ['en', '5 mg/kg for $2/day', 'five milligrams per kilogram for two dollars per day'],
      ['es', '50,00 €-100,00 €', 'cincuenta a cien euros'],
    ],
    'telephone numbers': [
      ['en', 'Ring 07700 900123', 'Ring zero seven seven zero zero, nine zero zero one two three'],
      ['es', 'Llame al 612 345 678', 'Llame al seis uno dos, tres cuatro cinco, seis siete ocho'],
      ['fr', '01 23 45 67 89', 'zéro un, vingt-trois, quarante-cinq, soixante-sept, quatre-vingt-neuf'],
      ['fr', '+12 000 000', 'plus douze millions'],
    ],
    'Roman numerals': [
      ['de', 'Ludwig XIV. und Hartz IV', 'Ludwig der vierzehnte und Hartz vier'],
      ['da', 'Hvis I kender Christian X', 'Hvis I kender Christian den tiende'],
      ['en', '(ii) Rocky IV', '(two) Rocky four'],
      ['es', 'Felipe VI, Isabel II y el siglo XIX', 'Felipe sexto, Isabel segunda y el siglo diecinueve'],
      ['fr', 'Louis XIV au XVIIe siècle', 'Louis quatorze au dix-septième siècle'],
      ['it', 'il XX secolo su X', 'il ventesimo secolo su X'],
      ['pl', 'po II wojnie, w XX w.', 'po drugiej wojnie, w dwudziestym wieku.'],
      ['ru', 'в XIX веке, дочь Николая II', 'в девятнадцатом веке, дочь Николая второго'],
      ['uk', 'у ХХ столітті', 'у двадцятому столітті'],
    ],
    'gender and case': [
      ['cs', 'před 3 lety, do 5 km', 'před třemi lety, do pěti kilometrů'],
      ['de', 'nach 1 Woche', 'nach einer Woche'],
      ['el', '3 ώρες', 'τρεις ώρες'],
      ['es', '300 viviendas, 300 días y 1 hospital', 'trescientas viviendas, trescientos días y un hospital'],
      ['es', '500.000 personas, 1 de cada 3', 'quinientas mil personas, uno de cada tres'],
      ['fi', '5 maassa', 'viidessä maassa'],
      ['pl', 'około 5 osób i 2 kobiety', 'około pięciu osób i dwie kobiety'],
      ['pt', '2 casas em 2 dias', 'duas casas em dois dias'],
      ['ru', 'около 5 человек, 2 книги', 'около пяти человек, две книги'],
      ['ru', 'от 2 до 4%', 'от двух до четырех процентов'],
      ['uk', 'близько 5 людей', 'близько пʼяти людей'],
    ],
    capitals: [
      ['de', 'DER ALTE MANN saß (ARD)', 'Der alte mann saß (A.R.D)'],
      ['en', 'US ARMY SAYS FBI WILL NOT ACT', 'US army says FBI will not act'],
      ['en', 'DOJ SUES FOX', 'DOJ sues fox'],
      ['en', 'WHY IT MATTERS', 'Why it matters'],
      ['zh', 'WHO说', 'W.H.O说'],
    ],
    'other scripts': [
      ['de', 'Wałęsa aß phở', 'Walesa aß pho'],
      ['en', 'mapo tofu (麻婆豆腐) in a café in Одеса', 'mapo tofu in a café in Odesa'],
      ['en', 'an α-helix of 5 μg', 'an α-helix of five micrograms'],
      ['ko', '美 정부와 이순신(李舜臣)', '미 정부와 이순신'],
      ['vi', 'phở Hà Nội', 'phở Hà Nội'],
    ],
    'typed pauses': [
      ['en', 'The plan - a big one--failed', 'The plan – a big one – failed'],
      ['en', 'I waited . . . and...nothing', 'I waited… and… nothing'],
      ['de', 'Ein- und -ausgang', 'Ein- und -ausgang'],
    ],
  }),
)('%s', (_, cases) => {
  it.each(cases)('%s says %s as "%s"', (language, written, spoken) => expect(said(written, language)).toBe(spoken));
});

describe('sign and magnitude survive wording', () => {
  const small =
    'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
      ' ',
    );
  const tens = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
  const scales = { thousand: 1e3, million: 1e6, billion: 1e9 };

  /** Understands an English number as a listener would, without any of narration's code. */
  function understand(words) {
    const [mantissa, exponent] = words.split(' times ten to the power of ');
    const [whole, decimals = ''] = mantissa.split(' point ');
    let [total, group] = [0, 0];
    for (const word of whole.split(/[ -]/)) {
      if (small.includes(word)) group += small.indexOf(word);
      else if (tens.includes(word)) group += 20 + 10 * tens.indexOf(word);
      else if (word === 'hundred') group *= 100;
      else if (word in scales) [total, group] = [total + group * scales[word], 0];
    }
    const digits = decimals.split(' ').map((word) => small.indexOf(word));
    const sign = whole.includes('minus') ? '-' : '';
    return Number(
      `${sign}${total + group}.${digits.filter((digit) => digit >= 0).join('')}e${exponent ? understand(exponent) : 0}`,
    );
  }

  const minus = fc.constantFrom('-', '−', '–');

  it('in English, where the words are read back', () => {
    const amount = fc.tuple(fc.integer(), fc.constantFrom(1, 10, 1000)).map(([digits, divisor]) => digits / divisor);
    const unit = fc.constantFrom('', '%', ' km', '°C', ' kWh', ' points');
    fc.assert(
      fc.property(amount, minus, unit, fc.constantFrom(0, -9, 6, 23), (value, sign, unit, exponent) => {
        const written = value.toLocaleString('en').replace('-', sign) + (exponent ? ` × 10^${exponent}` : '');
        expect(understand(said(`It was ${written}${unit} today`, 'en'))).toBe(Number(`${value}e${exponent}`));
      }),
      { seed: 16, numRuns: 500 },
    );
  });

  it('in every language, where numbers that differ never sound the same', () => {
    const raised = (digits) => String(digits).replace(/\d/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[digit]);
    const part = fc.integer({ min: 2, max: 99 });
    fc.assert(
      fc.property(part, part, minus, fc.constantFrom(...languages), (first, second, sign, language) => {
        const decimal = new Intl.NumberFormat(language).format(Number(`${first}.${second}`));
        const amounts = [
          first,
          `${first}${second}`,
          decimal,
          `${first}/${second}`,
          first + raised(second),
          `${first}⁻${raised(second)}`,
        ];
        const heard = amounts.flatMap((amount) => [
          said(`(${amount})`, language),
          said(`(${sign}${amount})`, language),
        ]);
        expect(new Set(heard.map((words) => words.replace(/[^\p{L}\p{M}]/gu, ''))).size).toBe(heard.length);
      }),
      { seed: 16, numRuns: 500 },
    );
  });
});
