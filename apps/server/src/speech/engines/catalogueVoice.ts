import type { VoiceDetails } from '@earmark/contract';
import type { VoiceRecipe } from './engine';

/** A repository of the model hub. Its files are kept in a folder of the same name. */
export interface Repository {
  name: string;
  /** Where its maker has also published it. */
  archive?: string;
}

/** What a voice needs from a repository, as paths within it. */
export interface ModelSource {
  repository: Repository;
  /** The file or folder that the engine loads. */
  model: string;
  files: string[];
  /** For a voice whose older copies may not be used commercially: its card, and the base that the card must name. */
  retrained?: { card: string; base: string };
}

/** In order of fitness as a free voice, which should sound natural and cost little to run. */
export const voiceKinds = ['piper-medium', 'supertonic', 'kokoro', 'piper-high', 'piper-x_low', 'espeak'] as const;

export interface CatalogueVoice extends Pick<VoiceRecipe, 'speaker' | 'dialect' | 'rate'> {
  details: Omit<VoiceDetails, 'premium'>;
  kind: (typeof voiceKinds)[number];
  /** eSpeak's voices need no files. */
  source?: ModelSource;
}
