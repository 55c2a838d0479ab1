import type { Language } from '@earmark/contract';

type Row = [decimal: string, minus: string, to: string, dot: string, at: string];

// A language with no word between the ends of a range says the two numbers one after the other.
const rows: Record<Language, Row> = {
  ar: ['فاصلة', 'سالب', 'إلى', 'دوت', 'آت'],
  cs: ['celých', 'minus', 'až', 'tečka', 'zavináč'],
  da: ['komma', 'minus', 'til', 'punktum', 'snabel-a'],
  de: ['Komma', 'minus', 'bis', 'Punkt', 'ät'],
  el: ['κόμμα', 'μείον', 'έως', 'τελεία', 'παπάκι'],
  en: ['point', 'minus', 'to', 'dot', 'at'],
  es: ['coma', 'menos', 'a', 'punto', 'arroba'],
  fi: ['pilkku', 'miinus', 'viiva', 'piste', 'ät'],
  fr: ['virgule', 'moins', 'à', 'point', 'arobase'],
  hi: ['दशमलव', 'माइनस', 'से', 'डॉट', 'ऐट'],
  hu: ['egész', 'mínusz', '', 'pont', 'kukac'],
  id: ['koma', 'minus', 'sampai', 'titik', 'et'],
  is: ['komma', 'mínus', 'til', 'punktur', 'hjá'],
  it: ['virgola', 'meno', '', 'punto', 'chiocciola'],
  ja: ['点', 'マイナス', 'から', 'ドット', 'アット'],
  ko: ['점', '마이너스', '에서', '닷', '골뱅이'],
  nl: ['komma', 'min', 'tot', 'punt', 'apenstaartje'],
  no: ['komma', 'minus', 'til', 'punktum', 'krøllalfa'],
  pl: ['przecinek', 'minus', 'do', 'kropka', 'małpa'],
  pt: ['vírgula', 'menos', 'a', 'ponto', 'arroba'],
  ro: ['virgulă', 'minus', 'până la', 'punct', 'arond'],
  ru: ['целых', 'минус', '', 'точка', 'собака'],
  sk: ['celých', 'mínus', 'až', 'bodka', 'zavináč'],
  sv: ['komma', 'minus', 'till', 'punkt', 'snabel-a'],
  tr: ['virgül', 'eksi', 'ila', 'nokta', 'et'],
  uk: ['цілих', 'мінус', '', 'крапка', 'равлик'],
  vi: ['phẩy', 'âm', 'đến', 'chấm', 'a còng'],
  zh: ['点', '负', '到', '点', '艾特'],
};

/** How a language says the signs inside numbers and addresses. */
export function signWords(language: Language): Record<'decimal' | 'minus' | 'to' | 'dot' | 'at', string> {
  const [decimal, minus, to, dot, at] = rows[language];
  return { decimal, minus, to, dot, at };
}
