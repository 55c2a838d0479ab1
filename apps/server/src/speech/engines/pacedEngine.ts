import type { Engine, VoiceRecipe } from './engine';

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

/** An engine that can change its rate within one utterance. */
export interface PacedEngine extends Engine {
  speakPaced(runs: PacedRun[], recipe: VoiceRecipe): Promise<PacedSpeech>;
}
