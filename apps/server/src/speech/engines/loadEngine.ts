import type { Engine, VoiceRecipe } from './engine';

/** Adapters are imported on first use, so a process that speaks only basic voices never loads ONNX Runtime. */
export async function loadEngine({ engine, model }: VoiceRecipe): Promise<Engine> {
  switch (engine) {
    case 'piper':
      return (await import('./piper/piperEngine')).loadPiper(model);
    default:
      return (await import('./espeakEngine')).loadEspeakEngine();
  }
}
