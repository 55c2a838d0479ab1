import { readChinese } from '../../phonemes/chinese';
import { loadEspeak } from '../../phonemes/espeak';
import { readJapanese } from '../../phonemes/japanese';
import type { Engine } from '../engine';
import { joinSamples } from '../joinSamples';

const OWN_WORDS_PER_MINUTE = 175;

/** eSpeak cannot read kanji, and gives a Chinese character one reading whatever the word. */
async function readable(text: string, dialect: string): Promise<string> {
  if (dialect === 'ja') return (await readJapanese(text)).join(' ');
  if (dialect !== 'cmn-latn-pinyin') return text;
  const words = await readChinese(text);
  return words
    .map(
      (word) => word.syllables?.map(({ initial, final, tone }) => ` ${initial}${final}${tone} `).join('') ?? word.text,
    )
    .join('');
}

export async function loadEspeakEngine(): Promise<Engine> {
  const espeak = await loadEspeak();
  return {
    sampleRate: 22_050,
    async speak(text, { dialect, speaker, rate }) {
      const pieces = espeak.synthesize(
        await readable(text, dialect),
        `${dialect}+${speaker}`,
        OWN_WORDS_PER_MINUTE * rate,
      );
      const samples = joinSamples(pieces).map((sample) => sample / 0x8000);
      return samples.some(Boolean) ? samples : new Float32Array();
    },
    release: () => Promise.resolve(),
  };
}
