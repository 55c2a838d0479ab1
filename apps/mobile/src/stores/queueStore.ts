import { wholeList, type ListView } from '../types/listView';
import { createDeviceStore } from './createDeviceStore';

interface Queue {
  /** The list as it was shown when the listener started from it. */
  view: ListView;
  /** Articles that jump the list, the first to play first. */
  chosenIds: string[];
  /** Where the list goes on after those. */
  listedId: string | null;
  /** Articles that were open before this one, the latest last. */
  earlierIds: string[];
}

export const emptyQueue: Queue = { view: wholeList, chosenIds: [], listedId: null, earlierIds: [] };

export const useQueueStore = createDeviceStore('queue', emptyQueue);
