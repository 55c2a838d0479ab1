import type { TextPlace } from '@earmark/contract';

export interface SpokenRun {
  /** As it should be said: numbers, money and abbreviations are already words. */
  text: string;
  emphasised: boolean;
  /** American IPA, for a run that is one English word whose spelling does not settle its sound. */
  phonemes?: string;
}

/** What a voice says in one breath. An overlong sentence is several utterances that share a place. */
export interface Utterance {
  place: TextPlace;
  /** Joined with nothing between them, the runs are the whole utterance. */
  runs: SpokenRun[];
  /** The SSML break that follows; 0 leaves the ordinary gap between sentences or clauses. */
  breakMs: number;
}
