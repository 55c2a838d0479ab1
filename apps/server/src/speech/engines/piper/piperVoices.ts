import { languageSchema, type Gender } from '@earmark/contract';
import type { CatalogueVoice, Repository } from '../catalogueVoice';

export interface PiperModel {
  /** Piper's name for it: locale, dataset and size. */
  key: `${string}-${string}-${PiperSize}`;
  licence: string;
  recordings: string;
  /** Only the copy retrained from this base may be used commercially. */
  base?: 'rdh' | 'hifi_tts_92';
  speakers: PiperSpeaker[];
}

export interface PiperSpeaker {
  name: string;
  gender: Gender;
  speaker?: string;
  accent?: string | null;
  rate?: number;
}

type PiperSize = 'x_low' | 'medium' | 'high';

const repository: Repository = { name: 'rhasspy/piper-voices' };

const accents: Record<string, string> = {
  en_US: 'American',
  en_GB: 'British',
  es_ES: 'Castilian',
  nl_BE: 'Flemish',
  nl_NL: 'Netherlands',
  pt_BR: 'Brazilian',
};

export function piperVoices({ key, licence, recordings, base, speakers }: PiperModel): CatalogueVoice[] {
  const [locale, dataset, size] = key.split('-') as [string, string, PiperSize];
  const language = languageSchema.parse(locale.slice(0, 2));
  const folder = [language, locale, dataset, size].join('/');
  const model = `${folder}/${key}.onnx`;
  const retrained = base && { card: `${folder}/MODEL_CARD`, base };
  // The card is fetched last, so that it never vouches for an older model beside it.
  const files = [model, `${model}.json`, ...(retrained ? [retrained.card] : [])];
  const onHiFiTts = base === 'hifi_tts_92';

  return speakers.map(({ name, gender, speaker = '', accent = accents[locale] ?? null, rate = 1 }) => ({
    details: {
      id: speaker ? `${key}.${speaker}` : key,
      language,
      name,
      accent,
      gender,
      quality: size === 'high' ? 'high' : 'standard',
      engine: 'piper',
      licence: onHiFiTts ? [...new Set([licence, 'CC BY 4.0'])].join(' and ') : licence,
      credit: `Piper, trained on ${recordings}${onHiFiTts ? ' and Hi-Fi TTS (Bakhturina et al.)' : ''}`,
    },
    kind: `piper-${size}`,
    source: { repository, model, files, retrained },
    speaker,
    dialect: locale,
    rate,
  }));
}
