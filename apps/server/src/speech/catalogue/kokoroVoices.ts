import type { Language } from '@earmark/contract';
import type { CatalogueVoice, Repository } from './catalogueVoice';

export const kokoroRepository: Repository = { name: 'onnx-community/Kokoro-82M-v1.0-ONNX' };

/** A speaker's code begins with one of these letters, then f or m. */
const origins = {
  a: { language: 'en', dialect: 'en-us', accent: 'American' },
  b: { language: 'en', dialect: 'en', accent: 'British' },
  e: { language: 'es', dialect: 'es', accent: null },
  f: { language: 'fr', dialect: 'fr', accent: null },
  h: { language: 'hi', dialect: 'hi', accent: null },
  i: { language: 'it', dialect: 'it', accent: null },
  j: { language: 'ja', dialect: 'ja', accent: null },
  p: { language: 'pt', dialect: 'pt-br', accent: 'Brazilian' },
  z: { language: 'zh', dialect: 'zh', accent: null },
} satisfies Record<string, { language: Language; dialect: string; accent: string | null }>;

/** The most natural speakers of a language come first. English rates are measured to give 160 words a minute. */
const rates = {
  af_heart: 0.95,
  af_bella: 0.99,
  bf_emma: 0.9,
  am_michael: 1.07,
  am_fenrir: 0.94,
  am_puck: 0.92,
  af_aoede: 0.94,
  af_kore: 0.98,
  af_sarah: 0.97,
  bm_george: 1.12,
  bm_fable: 0.93,
  bf_isabella: 0.9,
  af_alloy: 0.95,
  af_nova: 0.91,
  af_nicole: 1.4,
  af_sky: 0.93,
  bm_lewis: 1.03,
  af_jessica: 0.82,
  af_river: 0.81,
  am_echo: 0.95,
  am_eric: 0.81,
  am_liam: 0.85,
  am_onyx: 0.92,
  bf_alice: 0.96,
  bf_lily: 0.93,
  bm_daniel: 0.89,
  am_santa: 1.01,
  am_adam: 0.91,
  ef_dora: 1,
  em_alex: 1,
  em_santa: 1,
  ff_siwis: 1,
  hf_alpha: 1,
  hf_beta: 1,
  hm_omega: 1,
  hm_psi: 1,
  if_sara: 1,
  im_nicola: 1,
  jf_alpha: 1,
  jf_gongitsune: 1,
  jf_tebukuro: 1,
  jf_nezumi: 1,
  jm_kumo: 1,
  pf_dora: 1,
  pm_alex: 1,
  pm_santa: 1,
  zf_xiaoxiao: 1,
  zf_xiaoyi: 1,
  zf_xiaobei: 1,
  zf_xiaoni: 1,
  zm_yunyang: 1,
  zm_yunjian: 1,
  zm_yunxi: 1,
  zm_yunxia: 1,
};

export const kokoroVoices: CatalogueVoice[] = Object.entries(rates).map(([speaker, rate]) => {
  const { language, dialect, accent } = origins[speaker.charAt(0) as keyof typeof origins];
  return {
    details: {
      id: `kokoro-${speaker}`,
      language,
      name: speaker.charAt(3).toUpperCase() + speaker.slice(4),
      accent,
      gender: speaker.charAt(1) === 'f' ? 'female' : 'male',
      quality: 'high',
      engine: 'kokoro',
      licence: 'Apache-2.0',
      credit: 'Kokoro by hexgrad',
    },
    kind: 'kokoro',
    source: {
      repository: kokoroRepository,
      model: '.',
      files: ['tokenizer.json', `voices/${speaker}.bin`, 'onnx/model.onnx'],
    },
    speaker,
    dialect,
    rate,
  };
});
