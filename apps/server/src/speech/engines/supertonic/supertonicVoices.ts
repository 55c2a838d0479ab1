import { languages } from '@earmark/contract';
import type { CatalogueVoice, Repository } from '../catalogueVoice';

const repository: Repository = {
  name: 'Supertone/supertonic-3',
  revision: '724fb5abbf5502583fb520898d45929e62f02c0b',
  archive: { name: 'supertone-oss-archive/supertonic-3', revision: 'aafc6e32416a594460b32413efc49d7fe4ce6d46' },
};

const sharedFiles = [
  'onnx/tts.json',
  'onnx/unicode_indexer.json',
  'onnx/duration_predictor.onnx',
  'onnx/text_encoder.onnx',
  'onnx/vector_estimator.onnx',
  'onnx/vocoder.onnx',
];

/** The model only numbers its speakers. These names travel well, since each one speaks every language. */
const names = {
  F1: 'Mira',
  F2: 'Lena',
  F3: 'Nora',
  F4: 'Sofia',
  F5: 'Maya',
  M1: 'Leo',
  M2: 'Omar',
  M3: 'Anton',
  M4: 'Kai',
  M5: 'Milan',
};

const unspoken = ['zh', 'is', 'no'];
const MAKERS_RATE = 1.05;

export const supertonicVoices: CatalogueVoice[] = languages
  .filter((language) => !unspoken.includes(language))
  .flatMap((language) =>
    Object.entries(names).map(([speaker, name]) => ({
      details: {
        id: `supertonic-${language}-${speaker}`,
        language,
        name,
        accent: null,
        gender: speaker.startsWith('F') ? 'female' : 'male',
        quality: 'high',
        engine: 'supertonic',
        licence: 'OpenRAIL-M',
        credit: 'Supertonic 3 by Supertone',
      },
      kind: 'supertonic',
      source: { repository, model: '.', files: [...sharedFiles, `voice_styles/${speaker}.json`] },
      speaker,
      dialect: language,
      rate: MAKERS_RATE,
    })),
  );
