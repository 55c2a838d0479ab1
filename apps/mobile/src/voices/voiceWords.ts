import type { Gender, Voice } from '@earmark/contract';

export const genderNames: Record<Gender, string> = { female: 'Female', male: 'Male' };

const qualityNames = { standard: 'Standard', high: 'High quality' };

/** Such as ["Female", "British", "High quality"]. */
export function voiceTraits({ gender, accent, quality, engine }: Voice): string[] {
  return [genderNames[gender], ...(accent ? [accent] : []), engine === 'espeak' ? 'Basic' : qualityNames[quality]];
}
