import { inTurn, type Change, type Respelling } from '../../phonemes/respelling';

/** The glide from an i to the next vowel, for which our eSpeak leaves an empty phoneme. */
const glide: Change = [/(?<=(?:^|[_ ˈˌ])[iɪ]ː?)_(?=[_ ][ˈˌ]?[aeiouyæøœɐɑɒɔəɚɛɜɪʉʊʌᵻ])/g, 'ʲ'];
const tappedR: Change = [/(?<=(?:^|[_ ])_)r(?!ʲ)/g, 'ɾ'];

const changesByVoice: Record<string, Change[]> = {
  de: [[/(?<=[bfkptɡ]_|[əʃ]_d_|(?:^| )d_)ɾ/g, 'r']],
  es: [tappedR],
  it: [tappedR],
  ro: [tappedR],
  'pt-br': [
    [/æ/g, 'ɐ'],
    [/y/g, 'ɪ'],
    [/r|ɾ_ə/g, 'ɾ'],
    [/o_w/g, 'oʊ'],
    [/(?<=o\u0303_|õ_)j/g, 'ɪ\u0303'],
    [/(?:(e)ɪ|([io]))(?=_ŋ_[^ _]|_m_[pb]|_ɲ)/g, '$1$2\u0303'],
    [/ŋ(?=_[^kɡ _])/g, 'n'],
  ],
};

/** Piper models trained since 2026 learnt from a later eSpeak than ours, which writes these sounds differently. */
export function recentSpelling(espeakVoice: string): Respelling {
  return inTurn([...(changesByVoice[espeakVoice] ?? []), glide]);
}
