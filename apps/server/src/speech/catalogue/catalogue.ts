import type { CatalogueVoice } from '../engines/catalogueVoice';
import { espeakVoices } from '../engines/espeak/espeakVoices';
import { accentedVoices } from '../engines/kokoro/accentedVoices';
import { kokoroVoices } from '../engines/kokoro/kokoroVoices';
import { piperModels } from '../engines/piper/piperModels';
import { piperVoices } from '../engines/piper/piperVoices';
import { supertonicVoices } from '../engines/supertonic/supertonicVoices';

/** Every voice that Earmark knows, the most natural first. */
export const catalogue: CatalogueVoice[] = [
  ...kokoroVoices,
  ...supertonicVoices,
  ...piperModels.flatMap(piperVoices),
  ...accentedVoices,
  ...espeakVoices,
];
