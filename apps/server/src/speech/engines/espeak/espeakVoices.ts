import { genderSchema, languages, type Language } from '@earmark/contract';
import type { CatalogueVoice } from '../catalogueVoice';

const dialects: Partial<Record<Language, string>> = { en: 'en-us', no: 'nb', pt: 'pt-br', zh: 'cmn-latn-pinyin' };
const rates: Partial<Record<Language, number>> = { en: 0.83, zh: 1.05 };
const variants = { female: 'f3', male: 'm3' };

export const espeakDialect = (language: Language): string => dialects[language] ?? language;

export const espeakVoices: CatalogueVoice[] = languages.flatMap((language) =>
  genderSchema.options.map((gender) => ({
    details: {
      id: `espeak-${language}-${gender}`,
      language,
      name: `Basic ${gender}`,
      accent: null,
      gender,
      quality: 'standard',
      engine: 'espeak',
      licence: 'GPL-3.0',
      credit: 'eSpeak NG',
    },
    kind: 'espeak',
    speaker: variants[gender],
    dialect: espeakDialect(language),
    rate: rates[language] ?? 0.93,
  })),
);
