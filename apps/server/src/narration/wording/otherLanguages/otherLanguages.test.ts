import { languages } from '@earmark/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { putIntoWords } from '../putIntoWords';
import { toScript } from '../rewrite';

const said = (text, language) => putIntoWords(toScript(text, []), language).text;

describe('12,500 and 2.5% as each language writes them', () => {
  const answers = {
    ar: ['إثنا عشر ألف وخمسة مائة', 'إثنان فاصلة خمسة في المئة'],
    cs: ['dvanáct tisíc pět set', 'dvě celé pět procenta'],
    da: ['tolv tusind femhundrede', 'to komma fem procent'],
    de: ['zwölftausendfünfhundert', 'zwei Komma fünf Prozent'],
    el: ['δώδεκα χιλιάδες πεντακόσια', 'δύο κόμμα πέντε τοις εκατό'],
    en: ['twelve thousand five hundred', 'two point five percent'],
    es: ['doce mil quinientos', 'dos coma cinco por ciento'],
    fi: ['kaksitoistatuhattaviisisataa', 'kaksi pilkku viisi prosenttia'],
    fr: ['douze mille cinq cents', 'deux virgule cinq pour cent'],
    hi: ['बारह हज़ार पाँच सौ', 'दो दशमलव पाँच प्रतिशत'],
    hu: ['tizenkétezerötszáz', 'kettő egész öt százalék'],
    id: ['dua belas ribu lima ratus', 'dua koma lima persen'],
    is: ['tólf þúsund og fimmhundruð', 'tveir komma fimm prósent'],
    it: ['dodicimilacinquecento', 'due virgola cinque percento'],
    ja: ['一万二千五百', '二点五 パーセント'],
    ko: ['만 이천오백', '이 점 오 퍼센트'],
    nl: ['twaalfduizendvijfhonderd', 'twee komma vijf procent'],
    no: ['tolv tusen fem hundre', 'to komma fem prosent'],
    pl: ['dwanaście tysięcy pięćset', 'dwa przecinek pięć procent'],
    pt: ['doze mil e quinhentos', 'dois vírgula cinco por cento'],
    ro: ['douăsprezece mii cinci sute', 'doi virgulă cinci la sută'],
    ru: ['двенадцать тысяч пятьсот', 'две целых пять десятых процента'],
    sk: ['dvanásť tisíc päťsto', 'dve celé päť percenta'],
    sv: ['tolvtusen femhundra', 'två komma fem procent'],
    tr: ['on iki bin beş yüz', 'yüzde iki virgül beş'],
    uk: ['дванадцять тисяч пʼятсот', 'дві цілих пʼять десятих відсотка'],
    vi: ['mười hai nghìn năm trăm', 'hai phẩy năm phần trăm'],
    zh: ['一万二千五百', '百分之二点五'],
  };

  it.each(languages)('%s', (language) => {
    const percent = new Intl.NumberFormat(language, { style: 'percent', maximumFractionDigits: 1 }).format(0.025);
    const written = [new Intl.NumberFormat(language).format(12_500), percent];
    expect(written.map((text) => said(text, language))).toEqual(answers[language]);
  });
});

it.each([
  ['ar', '٢٥٪', 'خمسة وعشرون في المئة'],
  ['cs', '21. května', 'dvacátého prvního května'],
  ['cs', '600 tis. Kč', 'šest set tisíc českých korun'],
  ['de', 'z. B. am 3.10.1990', 'zum Beispiel am dritten Oktober neunzehnhundertneunzig'],
  ['de', 'um 20:15 Uhr bei −3 °C', 'um zwanzig Uhr fünfzehn bei minus drei Grad Celsius'],
  ['de', '1 Mio. €', 'eine Million Euro'],
  ['de', '2.5 und 2.500', 'zwei Komma fünf und zweitausendfünfhundert'],
  ['es', '21 años y 200 personas', 'veintiún años y doscientas personas'],
  ['es', '1,500 o 1.500', 'mil quinientos o mil quinientos'],
  ['fr', 'le 1er mai à 21h05', 'le premier mai à vingt-et-une heures cinq'],
  ['fr', '3 M€', 'trois millions d’euros'],
  ['hi', '१२,३४,०००', 'बारह लाख चौंतीस हज़ार'],
  ['hu', 'október 10-én', 'október tizedikén'],
  ['ja', '２００８年', '二千八年'],
  ['ko', '6월에 3명', '유월에 세명'],
  ['nl', '15-17 mei 1865', 'vijftien tot zeventien mei achttienvijfenzestig'],
  ['pl', 'w 1984 r. o', 'w tysiąc dziewięćset osiemdziesiątym czwartym roku o'],
  ['pl', '20:03', 'dwadzieścia zero trzy'],
  ['ru', 'в 2020 г. было', 'в две тысячи двадцатом году было'],
  ['sv', 'på example.se', 'på example punkt SE'],
  ['uk', '23 серпня 2021 р. було', 'двадцять третього серпня дві тисячі двадцять першого року було'],
  ['zh', '2008年有2个', '二零零八年有两个'],
])('%s says %s as "%s"', (language, written, spoken) => expect(said(written, language)).toBe(spoken));

it.each([
  ['es', 'Cuesta $500.', 'Cuesta quinientos.'],
  ['es', 'Pagó en 2020 $500', 'Pagó en dos mil veinte quinientos'],
  ['es', '$200 la noche', 'doscientos la noche'],
  ['es', '$500.00 pesos', 'quinientos pesos'],
  ['es', '$500 dólares', 'quinientos dólares'],
  ['es', '$5 millones de pesos', 'cinco millones de pesos'],
  ['es', '$5M', 'cinco millones'],
  ['es', '$500 MXN', 'quinientos pesos mexicanos'],
  ['es', '500 $ MXN', 'quinientos pesos mexicanos'],
  ['es', '$5-$10 MXN', 'cinco a diez pesos mexicanos'],
  ['es', '$5 millones COP', 'cinco millones de pesos colombianos'],
  ['es', 'CLP $500', 'quinientos pesos chilenos'],
  ['es', 'RD$500', 'quinientos pesos dominicanos'],
  ['es', 'US$500', 'quinientos dólares estadounidenses'],
  ['es', 'US $500', 'quinientos dólares estadounidenses'],
  ['es', '500 $', 'quinientos dólares'],
  ['de', '$500 CAD', 'fünfhundert Kanadische Dollar'],
  ['en', '$500 pesos', 'five hundred pesos'],
  ['en', '$500 in pesos', 'five hundred dollars in pesos'],
  ['en', '$500 COP', 'five hundred Colombian pesos'],
  ['en', 'with $100 billion COP money', 'with one hundred billion dollars cop money'],
  ['en', '$5.50 USD', 'five US dollars and fifty cents'],
  ['en', '$5m CAD', 'five million Canadian dollars'],
])('%s takes the currency of %s from the text: "%s"', (language, written, spoken) => {
  expect(said(written, language)).toBe(spoken);
});

it('says a grouped number as it says the bare digits', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10_000, max: 999_999 }), fc.constantFrom(...languages), (value, language) => {
      expect(said(new Intl.NumberFormat(language).format(value), language)).toBe(said(String(value), language));
    }),
    { seed: 5, numRuns: 500 },
  );
});

it('leaves no digit for a voice to guess at', () => {
  const digits = fc.stringMatching(/^(?:\d{1,4}|\d{1,24})$/);
  const sign = fc.constantFrom(
    ...'.,:/-$€% º',
    '. a',
    'e',
    'th',
    ' km',
    ' mln',
    '-го',
    '-х',
    '年',
    '명',
    ' May ',
    'ος',
  );
  fc.assert(
    fc.property(fc.array(fc.oneof(digits, sign)), fc.constantFrom('en', ...languages), (pieces, language) => {
      expect(said(pieces.join(''), language)).not.toMatch(/\d|undefined|NaN|∞/);
    }),
    { seed: 8, numRuns: 1500 },
  );
});
