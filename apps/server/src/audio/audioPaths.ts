import { accountFolder } from '../accounts/accountDeletion';
import type { AudioRow, SentenceRow } from '../platform/schema';

type AudioIds = Pick<AudioRow, 'userId' | 'id'>;

// The folders nest, so an account, an audio or its loose sentences are removed with a single call.
export const audioFolder = (audio: AudioIds): string => `${accountFolder(audio.userId)}/${audio.id}`;
export const wholeFile = (audio: AudioIds): string => `${audioFolder(audio)}/whole.mp3`;
export const sentencesFolder = (audio: AudioIds): string => `${audioFolder(audio)}/sentences`;

/** Named after its run too, so that a worker that was given up for dead cannot overwrite its successor's. */
export function sentenceFile(audio: AudioIds, { sentence, runId }: Pick<SentenceRow, 'sentence' | 'runId'>): string {
  return `${sentencesFolder(audio)}/${sentence}-${runId}.mp3`;
}
