import type { VoiceDetails } from '@earmark/contract';

/** Plain data that tells a speech process how to produce one voice. */
export interface VoiceRecipe {
  engine: VoiceDetails['engine'];
  /**
   * Piper's .onnx file, Kokoro's or Supertonic's folder, or "espeak".
   * Voices with the same model share one loaded engine.
   */
  model: string;
  /** The model's own name for the speaker; empty when it has only one. */
  speaker: string;
  /** The language and accent, as the engine names them. */
  dialect: string;
  quality: VoiceDetails['quality'];
  /** The multiple of the model's own speed that gives an ordinary reading pace. */
  rate: number;
}

/** A loaded model. */
export interface Engine {
  sampleRate: number;
  /** Mono samples between -1 and 1, at `recipe.rate`. There are none for a text with nothing to pronounce. */
  speak(text: string, recipe: VoiceRecipe): Promise<Float32Array>;
  release(): Promise<void>;
}
