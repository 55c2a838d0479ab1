import { accountFolder } from '../accounts/accountDeletion';
import type { AudioRow } from '../platform/schema';

type AudioIds = Pick<AudioRow, 'userId' | 'id'>;
type TakeIds = Pick<AudioRow, 'userId' | 'id' | 'take'>;

// The folders nest, so an account, an audio or one attempt at it is removed with a single call.
export const audioFolder = (audio: AudioIds): string => `${accountFolder(audio.userId)}/${audio.id}`;
export const takeFolder = (audio: TakeIds): string => `${audioFolder(audio)}/${audio.take}`;
export const wholeFile = (audio: TakeIds): string => `${takeFolder(audio)}/whole.mp3`;
export const partsFolder = (audio: TakeIds): string => `${takeFolder(audio)}/parts`;
export const partFile = (audio: TakeIds, firstSegment: number): string => `${partsFolder(audio)}/${firstSegment}.mp3`;
