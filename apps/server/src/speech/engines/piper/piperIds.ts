import { readChinese } from '../../phonemes/chinese';
import { toIpa } from '../../phonemes/ipa';
import type { PiperConfig } from './piperConfig';
import { recentSpelling } from './recentSpelling';

const START = '^';
const PAD = '_';
const END = '$';

function espeakSounds(text: string, { espeak, piper_version }: PiperConfig): Promise<string> {
  const isRecent = (piper_version ?? '').localeCompare('1.5', 'en', { numeric: true }) >= 0;
  return toIpa(text, espeak.voice, isRecent ? recentSpelling(espeak.voice) : undefined);
}

function splitSymbols(sounds: string, config: PiperConfig): string[] {
  const clusters = (config.vowel_clusters ?? []).map((cluster) => cluster.join('')).sort((a, b) => b.length - a.length);
  return sounds.normalize('NFD').match(new RegExp([...clusters, '.'].join('|'), 'gu')) ?? [];
}

/** The model's symbols for a text, in the groups that it expects a pad after. */
async function symbolGroups(text: string, config: PiperConfig): Promise<string[][]> {
  if (config.phoneme_type === 'pinyin') {
    return (await readChinese(text)).flatMap((word) =>
      word.syllables
        ? word.syllables.map(({ initial, final, tone }) => [initial || 'Ø', final, String(tone)])
        : Array.from(word.text.toLowerCase().replace(/[\d^_$]/g, ''), (character) => [character]),
    );
  }
  const sounds =
    config.phoneme_type === 'text' ? text.toLowerCase().replace(/[\^_$]/g, '') : await espeakSounds(text, config);
  return splitSymbols(sounds, config).map((symbol) => [symbol]);
}

/** The input of a Piper model, or nothing when the text has nothing to pronounce. */
export async function piperIds(text: string, config: PiperConfig): Promise<number[]> {
  const ids = config.phoneme_id_map;
  const groups = (await symbolGroups(text, config)).filter((group) => group.every((symbol) => symbol in ids));
  if (!/\p{L}/u.test(groups.join())) return [];
  const opening = config.phoneme_type === 'pinyin' ? [START] : [START, PAD];
  return [...opening, ...groups.flatMap((group) => [...group, PAD]), END].flatMap((symbol) => ids[symbol] ?? []);
}
