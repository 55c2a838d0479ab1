import anyAscii from 'any-ascii';
import type { IpadicFeatures, Tokenizer } from 'kuromoji';

/** Pairs of a form in use today and the one in the dictionary, which keeps to the JIS characters of 1990. */
const dictionaryForms = new Map(
  `𠮟叱 剝剥 頰頬 塡填 髙高 﨑崎 𠮷吉 德徳 鷗鴎 噓嘘 搔掻 摑掴 繫繋 蠟蝋 醬醤 麴麹 顚顛 瀆涜 禱祷
   吞呑 嚙噛 囊嚢 焰焔 蟬蝉 軀躯 俠侠 俱倶 姸妍 屛屏 瘦痩 萊莱 蔣蒋 簞箪 繡繍 醱醗 屢屡 潑溌 啞唖`
    .split(/\s+/)
    .map((pair) => [pair.slice(0, -1), pair.slice(-1)]),
);

const FIRST_KANJI = 0x4e00;
const LAST_KANJI = 0x9fa5;
const TWO_ON_READINGS = /^([ア-ワ][ャュョ]?[ンーイウクキツチ]?)([ア-ワ](?<![ャュョッ])[ャュョ]?[ンーイウクキツチ]?)$/;

const guesses = new Map<string, string>();

const romanise = (kanji: string): string => ` ${anyAscii(kanji).replace(/\P{L}/gu, '')} `;

/** The tokenizer cannot take characters beyond U+FFFF, so those kanji go to it in Latin letters. */
export function withDictionaryForms(text: string): string {
  return text
    .normalize()
    .replace(/\p{sc=Han}/gu, (kanji) => dictionaryForms.get(kanji) ?? (kanji.length > 1 ? romanise(kanji) : kanji));
}

function readingInCompounds(kanji: string, tokenizer: Tokenizer<IpadicFeatures>): string | undefined {
  const votes = new Map<string, number>();
  for (let code = FIRST_KANJI; code <= LAST_KANJI; code++) {
    const partner = String.fromCharCode(code);
    for (const [place, compound] of [kanji + partner, partner + kanji].entries()) {
      if (!tokenizer.viterbi_builder.trie.contain(compound)) continue;
      const [word, ...rest] = tokenizer.tokenize(compound);
      const reading = TWO_ON_READINGS.exec(word?.pronunciation ?? '')?.[place + 1];
      if (reading && rest.length === 0) votes.set(reading, (votes.get(reading) ?? 0) + 1);
    }
  }
  return [...votes].sort(([, first], [, second]) => second - first)[0]?.[0];
}

/** For a kanji in an unknown word: its commonest reading in two-kanji words, or else its name in Latin letters. */
export function guessReading(kanji: string, tokenizer: Tokenizer<IpadicFeatures>): string {
  const guess = guesses.get(kanji) ?? readingInCompounds(kanji, tokenizer) ?? romanise(kanji);
  guesses.set(kanji, guess);
  return guess;
}
