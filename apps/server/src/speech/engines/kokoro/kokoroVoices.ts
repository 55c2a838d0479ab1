import type { Language } from '@earmark/contract';
import type { CatalogueVoice, ModelSource, Repository } from '../catalogueVoice';
import { styleFiles } from './kokoroStyles';

export const kokoroRepository: Repository = {
  name: 'onnx-community/Kokoro-82M-v1.0-ONNX',
  revision: '1939ad2a8e416c0acfeecc08a694d14ef25f2231',
};

export const kokoroCredit = { engine: 'kokoro', licence: 'Apache-2.0', credit: 'Kokoro by hexgrad' } as const;

export function kokoroSource(speaker: string): ModelSource {
  return {
    repository: kokoroRepository,
    model: '.',
    files: ['tokenizer.json', ...styleFiles(speaker), 'onnx/model.onnx'],
  };
}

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
  af_heart: 0.83,
  af_bella: 0.88,
  bf_emma: 0.82,
  am_michael: 0.98,
  am_fenrir: 0.9,
  am_puck: 0.89,
  af_aoede: 0.84,
  af_kore: 0.89,
  af_sarah: 0.81,
  bm_george: 1.06,
  bm_fable: 0.94,
  bf_isabella: 0.83,
  af_alloy: 0.84,
  af_nova: 0.8,
  af_nicole: 1.14,
  af_sky: 0.82,
  bm_lewis: 0.96,
  af_jessica: 0.77,
  af_river: 0.78,
  am_echo: 0.84,
  am_eric: 0.77,
  am_liam: 0.8,
  am_onyx: 0.84,
  bf_alice: 0.92,
  bf_lily: 0.88,
  bm_daniel: 0.86,
  am_santa: 1.01,
  am_adam: 0.8,
  ef_dora: 0.92,
  em_alex: 0.92,
  em_santa: 0.92,
  ff_siwis: 0.92,
  fm_luc: 1,
  fm_hugo: 1,
  hf_alpha: 1,
  hf_beta: 1,
  hm_omega: 1,
  hm_psi: 1,
  if_sara: 0.92,
  im_nicola: 1,
  jf_alpha: 1,
  jf_gongitsune: 1,
  jf_tebukuro: 1,
  jf_nezumi: 1,
  jm_kumo: 1,
  pf_dora: 0.92,
  pm_alex: 0.92,
  pm_santa: 0.92,
  zf_xiaoxiao: 1,
  zf_xiaoyi: 1,
  zf_xiaobei: 1,
  zf_xiaoni: 1,
  zm_yunyang: 1,
  zm_yunjian: 1,
  zm_yunxi: 1,
  zm_yunxia: 1,
};

/** Published as male, but it speaks at about 300 Hz. */
const HIGH_PITCHED = 'zm_yunxia';

const mixtures: Record<string, string> = {
  // Alone, these standard male voices are too near the female ones in pitch.
  em_alex: 'em_alex+im_nicola',
  pm_alex: 'pm_alex+im_nicola',
  // Kokoro has no Frenchman. These make its Frenchwoman's sounds at a man's pitch.
  fm_luc: 'ff_siwis/im_nicola',
  fm_hugo: 'ff_siwis/hm_omega',
};

export const kokoroVoices: CatalogueVoice[] = Object.entries(rates).map(([code, rate]) => {
  const { language, dialect, accent } = origins[code.charAt(0) as keyof typeof origins];
  const speaker = mixtures[code] ?? code;
  return {
    details: {
      id: `kokoro-${code}`,
      language,
      name: code.charAt(3).toUpperCase() + code.slice(4),
      accent,
      gender: code.charAt(1) === 'f' || code === HIGH_PITCHED ? 'female' : 'male',
      quality: 'high',
      ...kokoroCredit,
    },
    kind: 'kokoro',
    source: kokoroSource(speaker),
    speaker,
    dialect,
    rate,
  };
});
