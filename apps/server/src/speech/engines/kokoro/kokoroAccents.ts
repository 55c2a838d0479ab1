import { inTurn, type Change } from '../../phonemes/respelling';

const VOWELS = 'aeiouyæøœɐɑɒɔəɛɪʉʊʌ';
const VOWEL = `[${VOWELS}]`;
const CONSONANT = `[^${VOWELS}_ ˈˌ]+`;
const WORD_START = '(?<=^| )';
const WORD_END = '(?=_*(?: |$))';

const all = (pattern: string): RegExp => new RegExp(pattern, 'gu');

/** Kokoro takes a secondary stress for the start of another word. */
const oneStress: Change = [/ˌ/g, ''];

// prettier-ignore
const changesByDialect: Record<string, Change[]> = {
  ar: [
    [/ʕ/g, 'ʔ_a'],
    // Short vowels are not written, and "a" is the likeliest in a run of consonants.
    [all(`${WORD_START}(${CONSONANT})_(?=${CONSONANT})`), '$1_a_'],
    [all(`(?<=_)(${CONSONANT}_${CONSONANT})_(?=${CONSONANT})`), '$1_a_'],
    [all(`(?<=_${CONSONANT})_(?=${CONSONANT}${WORD_END})`), '_a_'],
    [all(`a_(?=[ˈˌ]?${VOWEL})`), ''],
    // From English, Kokoro has learnt to say a glottal stop as "t".
    [/ʔ/g, ''], [/q/g, 'k'],
  ],
  // Kokoro's "c" and "ɟ" are Hindi's, as in "church" and "judge".
  cs: [[/ɟ/g, 'dʲ'], [/c/g, 'tʲ'], [/r\u031d\u030a/g, 'ʃ'], [/r\u031d/g, 'ɾʒ'], [/oʊ/g, 'ou'], oneStress],
  da: [[/[ʔ?]/g, ''], [/ʋ/g, 'v'], [/ʌ_?ʌ/g, 'ʌ'], [/(?<!ˈ)ʌ/g, 'ɐ'], [/ɒ_?ɒ/g, 'ɔː'], [/ɒ/g, 'ɔ'], oneStress],
  el: [[/c/g, 'k'], [/ç/g, 'x'], oneStress],
  hu: [[/ɑ/g, 'ɔ'], [/ɟː?/g, 'dj'], [/cː?/g, 'tj'], oneStress],
  is: [
    [/ɟ/g, 'ɡj'], [/c/g, 'kj'], [/ɾ_?r/g, 'r'], [/ʋ/g, 'v'], [/(?<=[eoa][ɪʊ])ː/g, ''],
    [/h_d/g, 'h_t'], [/h_ɡ/g, 'h_k'], [/h_b/g, 'h_p'], oneStress,
  ],
  // Spelt like the Japanese that its speakers learnt, which has no stress.
  ko: [[/q/g, 'ɡ'], [/ɐ/g, 'a'], [/tʃ/g, 'tɕ'], [/(?<=[ptkɕ])_?h/g, 'ʰ'], [/[ˈˌ]/g, '']],
  // eSpeak gives unstressed vowels their full length and colour.
  nb: [
    [all(`(?<=${VOWEL}[^ ]*_)a${WORD_END}`), 'ə'], [all(`ː(?<=ˈ${VOWEL}+ː?_[^ ]*${VOWEL}ː)`), ''],
    [all(`${WORD_START}uː_ɡ${WORD_END}`), 'ɔ'], [all(`${WORD_START}uː_m${WORD_END}`), 'ɔ_m'], oneStress,
  ],
  nl: [[/ɣ/g, 'x'], [/ɵ/g, 'œ'], oneStress],
  sk: [[/ʎ/g, 'l'], [/dʲ/g, 'dj'], oneStress],
  sv: [[/ʉː?/g, 'yː']],
  uk: [[/β/g, 'v'], [/ʎ/g, 'lʲ'], [/iː/g, 'i'], [/ɪ/g, 'ɨ'], [/ts_?j/g, 'tsʲ']],
  // The tones, which eSpeak writes as digits and "ɜ", are left out: given as Mandarin's, they did more harm than good.
  vi: [[/ˌ/g, 'ˈ'], [/c/g, 'k'], [/e-/g, 'a'], [/y/g, 'ɨ'], [/əː/g, 'ɤ'], [/t(?![\u032aʃ])/g, 'tʰ'], [all(`\\d|(?<=[${VOWELS}ɨɤː])ɜ`), '']],
};

/** Adapts eSpeak's transcript of a language that Kokoro did not learn to the way that Kokoro reads. */
export function adaptToKokoro(transcript: string, dialect: string): string {
  return inTurn(changesByDialect[dialect] ?? [])(transcript);
}
