import type { Engine, VoiceRecipe } from './engine';

/** Adapters are imported on first use, so a process that speaks only basic voices never loads ONNX Runtime. */
export async function loadEngine({ engine, model }: VoiceRecipe): Promise<Engine> {
  switch (engine) {
    case 'piper':
      return (await import('./piper/piperEngine')).loadPiper(model);
    case 'kokoro':
      return (await import('./kokoro/kokoroEngine')).loadKokoro(model);
    case 'supertonic':
      return (await import('./supertonic/supertonicEngine')).loadSupertonic(model);
    case 'espeak':
      return (await import('./espeak/espeakEngine')).loadEspeakEngine();
  }
}
