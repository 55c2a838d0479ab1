import type { Language } from '@earmark/contract';

/** CLDR has no ordinals for these languages. The lists run from 1 to 19, then by tens. */
const listedOrdinals: Partial<Record<Language, string>> = {
  cs: 'první druhé třetí čtvrté páté šesté sedmé osmé deváté desáté jedenácté dvanácté třinácté čtrnácté patnácté šestnácté sedmnácté osmnácté devatenácté dvacáté třicáté čtyřicáté padesáté šedesáté sedmdesáté osmdesáté devadesáté',
  is: 'fyrsta annan þriðja fjórða fimmta sjötta sjöunda áttunda níunda tíunda ellefta tólfta þrettánda fjórtánda fimmtánda sextánda sautjánda átjánda nítjánda tuttugasta þrítugasta fertugasta fimmtugasta sextugasta sjötugasta áttugasta nítugasta',
  sk: 'prvé druhé tretie štvrté piate šieste siedme ôsme deviate desiate jedenáste dvanáste trináste štrnáste pätnáste šestnáste sedemnáste osemnáste devätnáste dvadsiate tridsiate štyridsiate päťdesiate šesťdesiate sedemdesiate osemdesiate deväťdesiate',
  uk: 'перше друге третє четверте пʼяте шосте сьоме восьме девʼяте десяте одинадцяте дванадцяте тринадцяте чотирнадцяте пʼятнадцяте шістнадцяте сімнадцяте вісімнадцяте девʼятнадцяте двадцяте тридцяте сорокове пʼятдесяте шістдесяте сімдесяте вісімдесяте девʼяносте',
};

/** An ordinal from the lists. Its hundreds and thousands are said as a cardinal, and in Ukrainian its tens too. */
export function listedOrdinal(
  value: number,
  language: Language,
  cardinal: (value: number) => string,
): string | undefined {
  const names = listedOrdinals[language]?.split(' ');
  if (!names) return undefined;
  const last = language === 'uk' && value % 100 > 20 && value % 10 ? value % 10 : value % 100;
  const positions = last < 20 ? [last] : [18 + Math.floor(last / 10), last % 10];
  const ordinal = positions.flatMap((position) => names[position - 1] ?? []).join(language === 'is' ? ' og ' : ' ');
  return value === last && ordinal ? ordinal : `${cardinal(value - last)} ${ordinal}`.trim();
}

/** Reads "é:ý ie:í" as changes to the endings of words. The first that fits a word is made. */
function endings(list: string): (word: string) => string {
  const changes = list.split(' ').map((change) => change.split(':'));
  return (word) => {
    const [from = '', to = ''] = changes.find(([ending = '']) => word.endsWith(ending)) ?? [];
    return word.slice(0, word.length - from.length) + to;
  };
}

const CZECH_FROM_FIVE = 'devět:devíti deset:deseti ět:ěti st:sti ct:cti cet:ceti sát:sáti m:mi';
const SLOVAK_FROM_FIVE = 'päť:piat# šesť:šiest# sedem:siedm# osem:ôsm# deväť:deviat# sať:siat# ásť:ást# siat:siat#';

/** Forms that CLDR lacks, under the names that it would give them: the form to start from, and what changes in it. */
const derivedForms: Partial<Record<Language, Record<string, [base: string, endings: string]>>> = {
  ar: { 'cardinal-feminine': ['numbering', 'واحد:واحدة إثنان:إثنتان مائة:مائة ة:'] },
  cs: {
    genitive: [
      'numbering',
      `jeden:jednoho dva:dvou dvě:dvou tři:tří čtyři:čtyř stě:set sta:set sto:sta ${CZECH_FROM_FIVE}`,
    ],
    locative: ['numbering', `jeden:jednom dva:dvou tři:třech čtyři:čtyřech ${CZECH_FROM_FIVE}`],
    instrumental: ['numbering', `jeden:jedním dva:dvěma tři:třemi čtyři:čtyřmi ${CZECH_FROM_FIVE}`],
    'ordinal-masculine': ['ordinal', 'é:ý'],
    'ordinal-feminine': ['ordinal', 'é:á'],
    'ordinal-masculine-genitive': ['ordinal', 'é:ého í:ího'],
    'ordinal-masculine-locative': ['ordinal', 'é:ém í:ím'],
  },
  hu: { 'cardinal-attributive': ['numbering', 'kettő:két'] },
  ro: {
    'cardinal-masculine': ['numbering', 'unu:un'],
    'ordinal-masculine': ['numbering', 'opt:optulea zeci:zecilea și:și :lea'],
    'ordinal-feminine': ['numbering', 'doi:doua patru:patra cinci:cincea nouă:noua și:și :a'],
  },
  sk: {
    genitive: [
      'numbering',
      `jeden:jedného dva:dvoch tri:troch štyri:štyroch ${SLOVAK_FROM_FIVE.replaceAll('#', 'ich')}`,
    ],
    instrumental: [
      'numbering',
      `jeden:jedným dva:dvoma tri:tromi štyri:štyrmi ${SLOVAK_FROM_FIVE.replaceAll('#', 'imi')}`,
    ],
    'ordinal-masculine': ['ordinal', 'é:ý ie:í te:ty me:my'],
    'ordinal-feminine': ['ordinal', 'é:á ie:ia te:ta me:ma'],
    'ordinal-masculine-genitive': ['ordinal', 'é:ého e:eho'],
    'ordinal-masculine-locative': ['ordinal', 'é:om tie:ťom e:om'],
  },
  uk: {
    genitive: [
      'numbering',
      'один:одного одна:однієї два:двох дві:двох чотири:чотирьох три:трьох шість:шести вісім:восьми сім:семи ть:ти сорок:сорока десят:десяти сто:ста двісті:двохсот триста:трьохсот чотириста:чотирьохсот шістсот:шестисот вісімсот:восьмисот сімсот:семисот сот:исот тисячі:тисяч тисяча:тисячі йони:йонів йон:йона',
    ],
    'ordinal-masculine': ['ordinal', 'е:ий є:ій'],
    'ordinal-feminine': ['ordinal', 'е:а є:я'],
    'ordinal-masculine-genitive': ['ordinal', 'е:ого є:ього'],
    'ordinal-masculine-locative': ['ordinal', 'е:ому є:ьому'],
    'ordinal-masculine-instrumental': ['ordinal', 'е:им є:ім'],
    'ordinal-feminine-genitive': ['ordinal', 'е:ої є:ьої'],
    'ordinal-plural-genitive': ['ordinal', 'е:их є:іх'],
  },
};

/** Spells a form that is derived from another, which `spellBase` gives. In a case, only "one" has a gender. */
export function deriveForm(form: string, language: Language, spellBase: (form: string) => string): string | undefined {
  const [base, changes = ''] = derivedForms[language]?.[form.replace(/^cardinal-\w+-/, '')] ?? [];
  const words = base && spellBase(base).split(' ').map(endings(changes)).join(' ');
  return words && form === 'cardinal-feminine-genitive'
    ? endings('jednoho:jedné jedného:jednej одного:однієї')(words)
    : words;
}
