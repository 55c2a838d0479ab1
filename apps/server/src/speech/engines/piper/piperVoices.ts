import { languageSchema, type Gender } from '@earmark/contract';
import type { CatalogueVoice, Repository } from '../catalogueVoice';

export interface PiperModel {
  /** Piper's name for it: locale, dataset and size. */
  key: `${string}-${string}-${PiperSize}`;
  licence: string;
  recordings: string;
  /** The model that it was tuned from. */
  base?: 'rdh' | 'hifi_tts_92';
  /** A free voice only where no other engine has one. */
  reserve?: true;
  speakers: PiperSpeaker[];
}

export interface PiperSpeaker {
  name: string;
  gender: Gender;
  speaker?: string;
  accent?: string | null;
  region?: string;
  rate?: number;
}

type PiperSize = 'medium' | 'high';
type Extras = Omit<PiperSpeaker, 'name' | 'gender'>;

export const female = (name: string, extras?: Extras): PiperSpeaker => ({ name, gender: 'female', ...extras });
export const male = (name: string, extras?: Extras): PiperSpeaker => ({ name, gender: 'male', ...extras });

const repository: Repository = { name: 'rhasspy/piper-voices', revision: '787e2bde51f316fdd6727dbe37b765f37c766413' };

const accents: Record<string, string> = {
  en_US: 'American',
  en_GB: 'British',
  es_ES: 'Castilian',
  nl_BE: 'Flemish',
  nl_NL: 'Netherlands',
  pt_BR: 'Brazilian',
  pt_PT: 'European',
};

export function piperVoices({ key, licence, recordings, base, reserve, speakers }: PiperModel): CatalogueVoice[] {
  const [locale, dataset, size] = key.split('-') as [string, string, PiperSize];
  const language = languageSchema.parse(locale.slice(0, 2));
  const model = [language, locale, dataset, size, `${key}.onnx`].join('/');
  const plainKey = key.normalize('NFD').replace(/\p{M}/gu, '');
  const onHiFiTts = base === 'hifi_tts_92';

  return speakers.map(({ name, gender, speaker = '', accent = accents[locale] ?? null, region, rate = 1 }) => ({
    details: {
      id: speaker ? `${plainKey}.${speaker}` : plainKey,
      language,
      name,
      accent,
      region,
      gender,
      quality: size === 'high' ? 'high' : 'standard',
      engine: 'piper',
      licence: onHiFiTts ? [...new Set([licence, 'CC BY 4.0'])].join(' and ') : licence,
      credit: `Piper, trained on ${recordings}${onHiFiTts ? ' and Hi-Fi TTS (Bakhturina et al.)' : ''}`,
    },
    kind: reserve ? 'piper-reserve' : 'piper',
    source: { repository, model, files: [`${model}.json`, model] },
    speaker,
    dialect: locale,
    rate,
  }));
}
