import { readChinese } from '../../phonemes/chinese';
import { transcribeClauses } from '../../phonemes/clauses';
import { loadEspeak } from '../../phonemes/espeak';
import { readJapanese } from '../../phonemes/japanese';
import { respelling, type Respelling } from '../../phonemes/respelling';
import { kanaSounds } from './kana';
import { syllableSounds } from './pinyin';

/** Kokoro writes each diphthong and affricate as one symbol. */
const joined = { aɪ: 'I', aʊ: 'W', eɪ: 'A', oʊ: 'O', əʊ: 'Q', ɔɪ: 'Y', dz: 'ʣ', dʒ: 'ʤ', ss: 'S', ts: 'ʦ', tʃ: 'ʧ' };

/** Its English has fewer sounds than eSpeak's. */
const english = {
  ...joined,
  əl: 'ᵊl',
  n̩: 'ᵊn',
  ɚ: 'əɹ',
  e: 'A',
  o: 'ɔ',
  r: 'ɹ',
  x: 'k',
  ç: 'k',
  ɬ: 'l',
  ɾ: 'T',
  ʔ: 't',
  ʲ: '',
};

const respellOthers = respelling(joined);
const respellings: Record<string, Respelling> = {
  'en-us': respelling({ ...english, ɜː: 'ɜɹ', ɜː_ɹ: 'ɜɹ', ɚ_ɹ: 'əɹ', ɪə: 'iə', ː: '' }),
  en: respelling({ ...english, eə: 'ɛː', iə: 'ɪə' }),
};

async function throughEspeak(words: string, voice: string): Promise<string> {
  const respell = respellings[voice] ?? respellOthers;
  return respell((await loadEspeak()).transcribe(words, voice)).replace(/[_-]/g, '');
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
