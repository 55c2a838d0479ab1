import type { ErrorCode, SaveSource } from '@earmark/contract';
import { createDeviceStore } from './createDeviceStore';

export interface SaveRefusal {
  code: ErrorCode;
  message: string;
}

export interface QueuedSave {
  url: string;
  source: SaveSource;
  /** A `new` one is on its first attempt, and an `unclaimed` one was shared while nobody was signed in. */
  standing: 'new' | 'unclaimed' | 'held';
  refusal?: SaveRefusal;
}

/** Addresses that the server has not accepted yet, oldest first. */
export const useQueuedSavesStore = createDeviceStore<{ saves: QueuedSave[] }>('queuedSaves', { saves: [] });
