import { create } from 'zustand';
import type { SaveRefusal } from './queuedSavesStore';

export type SaveOutcome =
  | { kind: 'saved' | 'duplicate'; articleId: string }
  | { kind: 'queued' | 'signedOut' | 'discarded' }
  | { kind: 'refused'; refusal: SaveRefusal };

export interface Share {
  url?: string;
  outcome: SaveOutcome | { kind: 'saving' | 'noLink' };
}

/** The share whose confirmation is on screen. It stays while the card fades out. */
export const useShareStore = create<{ share?: Share; visible: boolean }>(() => ({ visible: false }));

export function showShare(share: Share): void {
  useShareStore.setState({ share, visible: true });
}

/** Brings the card up to date if it is about this address, without opening it. */
export function updateShare(share: Share): void {
  if (useShareStore.getState().share?.url === share.url) useShareStore.setState({ share });
}

export function dismissShare(): void {
  useShareStore.setState({ visible: false });
}
