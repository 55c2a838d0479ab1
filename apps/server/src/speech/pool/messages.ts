import type { VoiceRecipe } from '../engines/engine';
import type { Phrase } from '../recording/phrases';
import type { Clip } from '../sound/clip';

/** A process that is asked for one more model drops the one it used least recently. */
export const MODELS_PER_PROCESS = 3;

export interface SpeechRequest extends Phrase {
  recipe: VoiceRecipe;
}

export interface Spoken extends Clip {
  /** The time it took on one core, without loading the model. */
  busySec: number;
}

export type Command =
  | { type: 'speak'; id: number; request: SpeechRequest }
  | { type: 'cancel'; id: number }
  | { type: 'unload'; model: string };

export type Outcome = { spoken: Spoken } | { failure: string };

export interface Reply {
  id: number;
  outcome: Outcome;
  loadedModels: string[];
  memoryBytes: number;
}
