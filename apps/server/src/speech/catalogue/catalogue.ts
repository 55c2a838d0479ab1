import type { CatalogueVoice } from './catalogueVoice';
import { espeakVoices } from './espeakVoices';
import { kokoroVoices } from './kokoroVoices';
import { piperModels } from './piperModels';
import { piperVoices } from './piperVoices';
import { supertonicVoices } from './supertonicVoices';

/** Every voice that Earmark knows, the most natural first. */
export const catalogue: CatalogueVoice[] = [
  ...kokoroVoices,
  ...supertonicVoices,
  ...piperModels.flatMap(piperVoices),
  ...espeakVoices,
];
