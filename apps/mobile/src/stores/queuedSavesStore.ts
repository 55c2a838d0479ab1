import type { ErrorCode, SaveSource } from '@earmark/contract';
import { createDeviceStore } from './createDeviceStore';
import { accountCleared } from './events';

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

function changeSaves(change: (saves: QueuedSave[]) => QueuedSave[]): void {
  useQueuedSavesStore.setState(({ saves }) => ({ saves: change(saves) }));
}

export function queueSave(save: QueuedSave): void {
  changeSaves((saves) => [...saves.filter(({ url }) => url !== save.url), save]);
}

export function holdSave(url: string, refusal?: SaveRefusal): void {
  changeSaves((saves) => saves.map((save) => (save.url === url ? { ...save, standing: 'held', refusal } : save)));
}

export function unqueueSave(url: string): void {
  changeSaves((saves) => saves.filter((save) => save.url !== url));
}

accountCleared.listen(() => changeSaves((saves) => saves.filter(({ standing }) => standing === 'unclaimed')));
