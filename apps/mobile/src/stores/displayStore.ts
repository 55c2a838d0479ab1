import type { ListSort } from '../types/listView';
import { createDeviceStore } from './createDeviceStore';

interface Display {
  sort: ListSort;
  /** The size of Read text, on top of the device's own text size. */
  textScale: number;
}

/** Settings that suit one device, and so are not sent to the account. */
export const useDisplayStore = createDeviceStore<Display>('display', { sort: 'newest', textScale: 1 });
