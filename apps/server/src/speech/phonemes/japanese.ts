import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import type { IpadicFeatures, Tokenizer } from 'kuromoji';
import { readCount } from './japaneseCounting';
import { guessReading, withDictionaryForms } from './rareKanji';

let loading: Promise<Tokenizer<IpadicFeatures>> | undefined;

/** Takes about a second and 300 MB, so only a process that speaks Japanese does it. */
async function loadDictionary(): Promise<Tokenizer<IpadicFeatures>> {
  const { default: kuromoji } = await import('kuromoji');
  const dicPath = join(dirname(createRequire(import.meta.url).resolve('kuromoji/package.json')), 'dict');
  const builder = kuromoji.builder({ dicPath });
  return promisify(builder.build.bind(builder))();
}

function pronounce({ pronunciation, surface_form }: IpadicFeatures, tokenizer: Tokenizer<IpadicFeatures>): string {
  return (pronunciation ?? surface_form)
    .replace(/[ぁ-ゖ]/g, (hiragana) => String.fromCharCode(hiragana.charCodeAt(0) + 0x60))
    .replace(/\p{Script=Han}/gu, (kanji) => guessReading(kanji, tokenizer))
    .replaceAll('・', ' ')
    .replaceAll('ヲ', 'オ');
}

const isNumeral = (token?: IpadicFeatures): boolean => token?.pos_detail_1 === '数';

/** Endings, and what follows a numeral as part of a count, are said as one word with what precedes them. */
function continuesWord(token: IpadicFeatures, previous: IpadicFeatures): boolean {
  if (isNumeral(previous)) return isNumeral(token) || token.pos_detail_2 === '助数詞';
  const isEnding = token.pos === '助動詞' || token.pos_detail_1 === '接続助詞' || token.pos_detail_1 === '接尾';
  return isEnding && previous.conjugated_form !== '*';
}

/** The words of a Japanese text in katakana, as they are pronounced. Other scripts and punctuation are kept. */
export async function readJapanese(text: string): Promise<string[]> {
  const tokenizer = await (loading ??= loadDictionary());
  const words: IpadicFeatures[][] = [];
  const legible = withDictionaryForms(text).replace(/[\p{Cc}\p{Cs}\u{10000}-\u{10ffff}]/gu, ' ');
  for (const token of tokenizer.tokenize(legible)) {
    const word = words.at(-1);
    const previous = word?.at(-1);
    if (word && previous && continuesWord(token, previous)) word.push(token);
    else words.push([token]);
  }
  return words.flatMap((word, index) => {
    const parts = word.map((token) => ({ written: token.surface_form, spoken: pronounce(token, tokenizer) }));
    if (isNumeral(word[0])) return readCount(parts, words[index - 1]?.at(-1)?.surface_form ?? '');
    const reading = parts.map(({ spoken }) => spoken).join('');
    // A romanised kanji must be a word of its own, since voices skip Latin letters among kana.
    return reading.split(' ').filter(Boolean);
  });
}
