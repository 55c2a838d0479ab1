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

/** Each speaker's rate, with the most natural speakers of a language first. */
const rates = {
  af_heart: 1,
  af_bella: 1,
  bf_emma: 1,
  am_michael: 1,
  am_fenrir: 1,
  am_puck: 1,
  af_aoede: 1,
  af_kore: 1,
  af_sarah: 1,
  bm_george: 1,
  bm_fable: 1,
  bf_isabella: 1,
  af_alloy: 1,
  af_nova: 1,
  af_nicole: 1,
  af_sky: 1,
  bm_lewis: 1,
  af_jessica: 1,
  af_river: 1,
  am_echo: 1,
  am_eric: 1,
  am_liam: 1,
  am_onyx: 1,
  bf_alice: 1,
  bf_lily: 1,
  bm_daniel: 1,
  am_santa: 1,
  am_adam: 1,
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
