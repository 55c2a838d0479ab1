import { fluencyOf, type VoiceDetails } from '@earmark/contract';
import { voiceKinds, type CatalogueVoice } from '../engines/catalogueVoice';

/** The voices to offer: a standard one for each language and gender, then the other native ones as premium. */
export function offerVoices(obtainable: CatalogueVoice[]): VoiceDetails[] {
  const places = new Map<string, CatalogueVoice>();
  for (const voice of obtainable.toSorted((a, b) => voiceKinds.indexOf(a.kind) - voiceKinds.indexOf(b.kind))) {
    const place = `${voice.details.language} ${voice.details.gender}`;
    if (!places.has(place)) places.set(place, voice);
  }
  const standard = new Set(places.values());
  const premium = obtainable.filter((voice) => !standard.has(voice) && fluencyOf(voice.details.id) === 'native');
  return [
    ...Array.from(standard, ({ details }) => ({ ...details, quality: 'standard' as const, premium: false })),
    ...premium.map(({ details }) => ({ ...details, premium: true })),
  ];
}
