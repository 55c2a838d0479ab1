import type { CatalogueVoice } from './catalogueVoice';
import { espeakVoices } from './espeakVoices';
import { piperModels } from './piperModels';
import { piperVoices } from './piperVoices';

/** Every voice that Earmark knows, the most natural first. */
export const catalogue: CatalogueVoice[] = [...piperModels.flatMap(piperVoices), ...espeakVoices];
