import { homographs } from '../../../narration/readings/homographs';
import { respelling } from '../../phonemes/respelling';

const toLetters = respelling(
  Object.fromEntries(
    'aɪ:igh aʊ:ow eɪ:ay oʊ:oh ɔɪ:oy iː:ee uː:oo ɑː:a ɔːɹ:or ɔː:aw ɜː:ur ɛəɹ:air ɪəɹ:eer æ:a ɒ:o ə:u ɚ:er ɛ:e ɪ:i ʊ:u ʌ:u dʒ:j tʃ:ch ʃ:sh θ:th ð:the ŋ:ng ɡ:g ɹ:r j:y ˈ: ˌ:'
      .split(' ')
      .map((pair) => pair.split(':') as [string, string]),
  ),
);

/**
 * Supertonic takes no phonemes, so a word is spelled as it should sound: "red", "yooz", "F.A.A". A longer word keeps
 * its spelling for its usual reading, whose stress the model knows and no respelling would show.
 */
export function spellBySound(word: string, phonemes: string): string {
  if (/^[A-Z]+(?:['’]?s)?$/.test(word)) return word.replace(/[A-Z](?=[A-Z])|^A$/g, '$&.');
  const readings = homographs.get(word.toLowerCase()) ?? homographs.get(word.toLowerCase().replace(/['’]?s$/, ''));
  const letters = toLetters(phonemes).replace(/(?<=[aeiouhwy])s$/, 'ss');
  const isLonger = /[aeiou][^aeiou]+[aeiou]/.test(letters);
  return isLonger && phonemes.startsWith(readings?.[0]?.phonemes ?? '') ? word : letters;
}
