import { genderSchema, type Gender, type Language } from '@earmark/contract';
import type { CatalogueVoice } from '../catalogueVoice';
import { espeakDialect } from '../espeak/espeakVoices';
import { kokoroCredit, kokoroSource } from './kokoroVoices';

type Pair = Record<Gender, { name: string; speaker: string; rate: number }>;

const usual: Pair = {
  female: { name: 'Alma', speaker: 'hf_alpha', rate: 1 },
  male: { name: 'Nico', speaker: 'im_nicola', rate: 0.92 },
};

const italian: Pair = { ...usual, female: { name: 'Sara', speaker: 'if_sara', rate: 0.92 } };

const japanese: Pair = {
  female: { name: 'Hana', speaker: 'jf_alpha', rate: 0.92 },
  male: { name: 'Jun', speaker: 'jm_kumo', rate: 0.92 },
};

/** Only the languages in which Whisper follows the pair better than it follows eSpeak. */
// prettier-ignore
const pairs: Partial<Record<Language, Pair>> = {
  ar: usual, cs: usual, da: italian, de: usual, el: usual, fi: usual, hu: usual, id: usual, is: usual, ko: japanese,
  nl: italian, no: usual, pl: usual, ro: usual, ru: usual, sk: usual, sv: italian, tr: usual, uk: usual, vi: usual,
};

/** Kokoro's speakers in languages that it did not learn, read from eSpeak's transcript. */
export const accentedVoices: CatalogueVoice[] = (Object.entries(pairs) as [Language, Pair][]).flatMap(
  ([language, pair]) =>
    genderSchema.options.map((gender) => {
      const { name, speaker, rate } = pair[gender];
      return {
        details: {
          id: `accented-${language}-${gender}`,
          language,
          name,
          accent: null,
          gender,
          quality: 'standard',
          ...kokoroCredit,
        },
        kind: 'accented',
        source: kokoroSource(speaker),
        speaker,
        dialect: espeakDialect(language),
        rate,
      };
    }),
);
