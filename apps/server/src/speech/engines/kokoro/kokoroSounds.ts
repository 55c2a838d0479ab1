import { readChinese } from '../../phonemes/chinese';
import { transcribeClauses } from '../../phonemes/clauses';
import { loadEspeak } from '../../phonemes/espeak';
import { readJapanese } from '../../phonemes/japanese';
import { kanaSounds } from './kana';
import { toKokoroAlphabet } from './kokoroAlphabet';
import { syllableSounds } from './pinyin';

async function throughEspeak(words: string, voice: string): Promise<string> {
  return toKokoroAlphabet((await loadEspeak()).transcribe(words, voice), voice);
}

/** Names and terms in Latin letters within Chinese or Japanese are said in English. */
function foreignSounds(word: string): Promise<string> {
  return /[a-z\d]/i.test(word) ? throughEspeak(word, 'en-us') : Promise.resolve('');
}

async function soundsByWord(clause: string, dialect: string): Promise<Promise<string>[]> {
  switch (dialect) {
    case 'zh':
      return (await readChinese(clause)).map(
        async ({ text, syllables }) => syllables?.map(syllableSounds).join('') ?? foreignSounds(text),
      );
    case 'ja':
      return (await readJapanese(clause)).map(async (word) =>
        /[ァ-ー]/.test(word) ? kanaSounds(word) : foreignSounds(word),
      );
    default:
      return [throughEspeak(clause, dialect)];
  }
}

/** A text in Kokoro's own phonetic alphabet. The dialect is `zh`, `ja` or an eSpeak voice. */
export function kokoroSounds(text: string, dialect: string): Promise<string> {
  return transcribeClauses(text, async (clause) => {
    const words = await Promise.all(await soundsByWord(clause, dialect));
    return words.filter(Boolean).join(' ');
  });
}
