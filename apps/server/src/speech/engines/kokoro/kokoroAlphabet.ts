import { respelling, type Respelling } from '../../phonemes/respelling';
import { adaptToKokoro } from './kokoroAccents';

/** Kokoro writes each diphthong and affricate as one symbol. */
// prettier-ignore
const joined = {
  aɪ: 'I', aʊ: 'W', eɪ: 'A', oʊ: 'O', əʊ: 'Q', ɔɪ: 'Y',
  dz: 'ʣ', dʒ: 'ʤ', dʑ: 'ʥ', ss: 'S', ts: 'ʦ', tʃ: 'ʧ', tɕ: 'ʨ',
};

/** For each letter of the IPA that Kokoro lacks, the nearest that it has. A foreign name can bring any of them. */
// prettier-ignore
const nearest = {
  ʉ: 'y', ʏ: 'y', ɵ: 'ʊ', ɘ: 'ə', ɞ: 'œ', ɶ: 'œ', ε: 'ɛ', ɝ: 'ɜɹ', ᵿ: 'ʊ',
  g: 'ɡ', ɢ: 'ɡ', ɠ: 'ɡ', ʛ: 'ɡ', ɓ: 'b', ɗ: 'd', ʄ: 'ɟ', ʡ: 'ʔ',
  ɱ: 'm', ʙ: 'b', ʀ: 'ʁ', ⱱ: 'v', ɺ: 'ɾ', ɫ: 'l', ɭ: 'l', ɬ: 'l', ɮ: 'l', ʟ: 'l',
  ʐ: 'ʒ', ʑ: 'ʒ', ɧ: 'ʃ', ħ: 'h', ɦ: 'h', ʜ: 'h', ʕ: 'ɐ', ʢ: 'ɐ', ʍ: 'w', Φ: 'ɸ',
  ʘ: 'p', ǀ: 't', ǃ: 'k', ǂ: 'k', ǁ: 'k',
  l̩: 'əl', m̩: 'əm', n̩: 'ən', r̩: 'ər', r̝: 'rʒ', r̝̊: 'rʃ', ʷ: 'w', ⁿ: 'n', ᵐ: 'm', ᵑ: 'ŋ', ʱ: 'ʰ',
};

/**
 * What only shades the sound before it: dental, unsyllabic, voiceless, raised, lowered and the like.
 * eSpeak also leaves some of its own signs, which Kokoro would take for punctuation.
 */
const shades = /[\u031d\u031e\u0325\u0329\u032a\u032f\u030a\u0308\u033a\u033b\u0361]|[ˤˠʼ_#.?"^`-]/gu;

/** Its English has fewer sounds than eSpeak's. */
const english = { əl: 'ᵊl', n̩: 'ᵊn', ɚ: 'əɹ', e: 'A', o: 'ɔ', r: 'ɹ', x: 'k', ç: 'k', ɾ: 'T', ʔ: 't', ʲ: '' };

const alphabet = (own: Record<string, string> = {}): Respelling => respelling({ ...joined, ...nearest, ...own });

const common = alphabet();
const byDialect: Record<string, Respelling> = {
  'en-us': alphabet({ ...english, ɜː: 'ɜɹ', ɜː_ɹ: 'ɜɹ', ɚ_ɹ: 'əɹ', ɪə: 'iə', ː: '' }),
  en: alphabet({ ...english, eə: 'ɛː', iə: 'ɪə' }),
};

/** eSpeak's transcript, with "_" between its phonemes, in the symbols that Kokoro knows. */
export function toKokoroAlphabet(transcript: string, dialect: string): string {
  return (byDialect[dialect] ?? common)(adaptToKokoro(transcript, dialect)).replace(shades, '');
}
