import type { Voice } from '@earmark/contract';

export interface VoiceGroups {
  top: Voice[];
  byAccent: { accent: string; voices: Voice[] }[];
}

const TOP_PREMIUM = 4;
const MOST_UNGROUPED = 12;

const openAndBestFirst = (a: Voice, b: Voice): number =>
  Number(a.locked) - Number(b.locked) || Number(b.quality === 'high') - Number(a.quality === 'high');

/**
 * Arranges a language's voices, which the server sends best first. The standard pair, the best of the others and the
 * listener's own come on top, and the rest by accent.
 */
export function groupVoices(voices: Voice[], ownIds: string[]): VoiceGroups {
  const best = voices.filter(({ premium }) => premium).slice(0, TOP_PREMIUM);
  const isTop = (voice: Voice): boolean =>
    voices.length <= MOST_UNGROUPED || !voice.premium || best.includes(voice) || ownIds.includes(voice.id);
  const rest = voices.filter((voice) => !isTop(voice));
  return {
    top: voices.filter(isTop).sort(openAndBestFirst),
    byAccent: Array.from(new Set(rest.map(({ accent }) => accent)), (accent) => ({
      accent: accent ?? 'More voices',
      voices: rest.filter((voice) => voice.accent === accent),
    })),
  };
}
