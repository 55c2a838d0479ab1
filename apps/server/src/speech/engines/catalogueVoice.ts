import type { VoiceDetails } from '@earmark/contract';
import type { VoiceRecipe } from './engine';

/** A repository of the model hub. Its files are kept in a folder of the same name. */
export interface Repository {
  name: string;
  /** The commit in which its pinned files are looked for, before its main branch. */
  revision: string;
  /** Where its maker has also published it. */
  archive?: Repository;
}

/** What a voice needs from a repository, as paths within it. */
export interface ModelSource {
  repository: Repository;
  /** The file or folder that the engine loads. */
  model: string;
  files: string[];
}

/** In order of fitness as a free voice, which should sound natural and cost little to run. */
export const voiceKinds = ['piper', 'supertonic', 'kokoro', 'piper-reserve', 'accented', 'espeak'] as const;

export interface CatalogueVoice extends Pick<VoiceRecipe, 'speaker' | 'dialect' | 'rate'> {
  details: Omit<VoiceDetails, 'premium'>;
  kind: (typeof voiceKinds)[number];
  /** eSpeak's voices need no files. */
  source?: ModelSource;
}
