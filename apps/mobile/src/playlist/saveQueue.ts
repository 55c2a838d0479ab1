import { updateShare, useQueuedSavesStore, type QueuedSave, type SaveRefusal } from '../stores';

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

export function isQueued(url: string): boolean {
  return useQueuedSavesStore.getState().saves.some((save) => save.url === url);
}

/** The saves that are not on their first attempt. */
export function heldSaves(): QueuedSave[] {
  return useQueuedSavesStore.getState().saves.filter(({ standing }) => standing !== 'new');
}

/** For the app's start: a first attempt that is still open was cut short. */
export function resumeInterruptedSaves(): void {
  for (const { url, standing } of useQueuedSavesStore.getState().saves) {
    if (standing === 'new') holdSave(url);
  }
}

/** They belong to the account that the device holds, even if they were shared after its session ended. */
export function forgetQueuedSaves(): void {
  for (const { url } of useQueuedSavesStore.getState().saves) updateShare({ url, outcome: { kind: 'discarded' } });
  changeSaves(() => []);
}
