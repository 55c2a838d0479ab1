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

export interface PacedRun {
  text: string;
  /** How many times longer than usual its sounds are held. */
  stretch: number;
}

export interface PacedSpeech {
  samples: Float32Array;
  /** The sample at which each run ends. */
  runEnds: number[];
}

/** A loaded model. */
export interface Engine {
  sampleRate: number;
  /** Mono samples between -1 and 1, at `recipe.rate`. There are none for a text with nothing to pronounce. */
  speak(text: string, recipe: VoiceRecipe): Promise<Float32Array>;
  /** Only an engine that can change its rate within one utterance has this. */
  speakPaced?: (runs: PacedRun[], recipe: VoiceRecipe) => Promise<PacedSpeech>;
  release(): Promise<void>;
}
