import { respelling } from './respelling';

/** Where a British reading differs in more than the vowels and the silent r, which eSpeak's accents see to. */
const toBritish = respelling({
  dˈuː: 'djˈuː',
  nˈuː: 'njˈuː',
  zˈuː: 'zjˈuː',
  bəfˈeɪ: 'bˈʊfeɪ',
  kˈɒntɹæst: 'kˈɒntɹɑːst',
  kəntɹˈæst: 'kəntɹˈɑːst',
  mˈoʊbəl: 'mˈoʊbaɪl',
  pɹˈɒɡɹɛs: 'pɹˈoʊɡɹɛs',
  pɹˈoʊduːs: 'pɹˈɒdjuːs',
  ɹˈɛkɚd: 'ɹˈɛkɔːɹd',
  ˈɔːltɚnət: 'ɔːltˈɜːnət',
});

const toEspeakAlphabet = respelling({
  ˈ: "'",
  ˌ: ',',
  ː: ':',
  ɑːɹ: 'A@',
  ɔːɹ: 'O@',
  ɛəɹ: 'e@',
  ɪəɹ: 'i@3',
  æ: 'a',
  ɑ: 'A',
  ɒ: '0',
  ɔ: 'O',
  ə: '@',
  ɚ: '3',
  ɛ: 'E',
  ɜ: '3',
  ɪ: 'I',
  ʊ: 'U',
  ʌ: 'V',
  ð: 'D',
  ɡ: 'g',
  ŋ: 'N',
  ɹ: 'r',
  ʃ: 'S',
  θ: 'T',
  ʒ: 'Z',
});

/** Narration's American IPA as the command that has one of eSpeak's English voices say it in its own accent. */
export function phonemeCommand(phonemes: string, voice: string): string {
  return `[[${toEspeakAlphabet(voice.startsWith('en-us') ? phonemes : toBritish(phonemes))}]]`;
}
