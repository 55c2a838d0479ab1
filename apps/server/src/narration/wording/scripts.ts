import type { Language } from '@earmark/contract';
import anyAscii from 'any-ascii';
import { rule, type Rule } from './rewrite';

/** Every voice reads Latin letters, and these as well. */
const ownScripts: Partial<Record<Language, string>> = {
  ar: String.raw`\u0621-\u0652`,
  el: 'Ά-ώ',
  hi: String.raw`\p{sc=Devanagari}`,
  ja: String.raw`\p{sc=Han}ぁ-ゖゝゞァ-ヺー`,
  ko: '가-힣',
  ru: 'А-яЁё',
  uk: 'А-ЩЬЮ-щьюяҐґЄєІіЇїʼ',
  zh: String.raw`\p{sc=Han}`,
};

/** The marked Latin letters that a language's voices know. They skip or misname the others. */
const markedLetters: Partial<Record<Language, string>> = {
  cs: 'áčďéěíňóřšťúůýžäöü',
  da: 'åæøéäöü',
  de: 'äöüßéè',
  en: 'éèêëïñçčãöü',
  es: 'áéíñóúü',
  fi: 'åäöšžé',
  fr: 'àâæçéèêëîïôœùûüÿñ',
  hu: 'áéíóöőúüű',
  id: 'é',
  is: 'áðéíóúýþæö',
  it: 'àéèìíóòùú',
  nl: 'áéèêëíïóöúü',
  no: 'åæøéèêóòôàäöü',
  pl: 'ąćęłńóśźż',
  pt: 'áàâãçéêíóôõúü',
  ro: 'ăâîșțşţ',
  sk: 'áäčďéíĺľňóôŕšťúýžěřöü',
  sv: 'åäöéü',
  tr: 'çğıİöşüâîû',
  vi: 'àáâãèéêìíòóôõùúýăđĩũơưạ-ỹ',
};

/** Pairs of a foreign character and its stand-in: a neighbour's letters, and the hanja of Korean headlines. */
const standIns: Partial<Record<Language, string>> = {
  ar: 'پب چج ڤف گغ ژج کك یي ٱا',
  ko: '美미 中중 日일 北북 南남 韓한 英영 獨독 佛불 與여 野야 檢검 靑청 軍군 尹윤 李이 文문 朴박 金김 故고 前전 現현 新신 反반 對대 社사',
  ru: 'іи ІИ їи ЇИ єе ЄЕ ґг ҐГ ўу',
  uk: 'ыи ЫИ эе ЭЕ ёьо ЁЙо ъʼ',
};

/** These scripts write their vowels, so that their words can be said in Latin letters. */
const romanisable =
  /^[\p{sc=Cyrillic}\p{sc=Greek}\p{sc=Armenian}\p{sc=Georgian}\p{sc=Hangul}\p{sc=Han}\p{scx=Hiragana}\p{scx=Katakana}\P{L}]+$/u;
/** Anything longer is a quotation, which would be gibberish to this language's listeners. */
const LONGEST_NAME = 40;

function romanise(words: string, language: Language): string {
  const isHanja = language === 'ko' && /\p{sc=Han}/u.test(words);
  if (isHanja || words.length > LONGEST_NAME || !romanisable.test(words)) return '';
  return anyAscii(words)
    .replace(/['`]/g, '')
    .replace(/(?<=[a-z])(?=[A-Z])/g, ' ');
}

/** Letters that a voice would name or spell out are written in letters that it reads, or left out. */
export function scriptRules(language: Language): Rule[] {
  const FOREIGN = String.raw`[^\P{L}\p{sc=Latin}\p{sc=Common}${ownScripts[language] ?? ''}]`;
  const FOREIGN_WORDS = String.raw`${FOREIGN}(?:[\p{M} ,.'’ー，、。・·-]{0,4}${FOREIGN})*[\p{M}ー]*`;
  const replacements = new Map(standIns[language]?.split(' ').map((pair) => [pair.charAt(0), pair.slice(1)]));

  return [
    // In brackets, it only repeats what was just said.
    rule(String.raw` ?[(（](?:[\p{L} ]{2,24}: )?["“«„]?${FOREIGN_WORDS}["”»“]?[)）]`, ([gloss]) =>
      /^ ?\(\p{sc=Greek}\)$/u.test(gloss) ? undefined : '',
    ),
    rule(String.raw`\((?:[\p{L} ]{2,24}: )?(?=..(?<![,;]))${FOREIGN_WORDS}[,;] `, '('),
    rule(`[${[...replacements.keys()].join('')}]`, ([character]) => replacements.get(character)),
    rule(FOREIGN_WORDS, ([words], { before, after }) => {
      // A Greek letter on its own is a symbol, which is said by its name.
      const said = /^[Α-Ωα-ω]$/.test(words) ? words : romanise(words, language);
      if (words === 'μ' && /^[gm]\b/.test(after)) return 'µ';
      return (/[\p{L}\d]$/u.test(before) ? ' ' : '') + said + (/^[\p{L}\d]/u.test(after) ? ' ' : '');
    }),
  ];
}

/** Run once "º" and "µ" have had their chance to be an ordinal or a unit. */
export function markedLetterRule(language: Language): Rule {
  const marked = markedLetters[language] ?? 'é';
  const known = String.raw`A-Za-zΑ-Ωα-ω${marked}${marked.toUpperCase()}${ownScripts[language] ?? ''}`;
  return rule(String.raw`[^\P{L}${known}]|[^\P{M}${known}]`, ([letter]) =>
    letter === 'ʼ' ? '’' : anyAscii(letter).replace(/[^A-Za-z]/g, ''),
  );
}
