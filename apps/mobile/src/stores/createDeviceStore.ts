import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions, type StateStorage } from 'zustand/middleware';
import { reportError } from '../services/crashReports';
import { deviceStorage } from '../services/deviceStorage';

// A full disk must not stop the app: the change holds in memory and goes out with the next write.
const storage: StateStorage = {
  getItem: (key) => deviceStorage.getItem(key),
  removeItem: (key) => deviceStorage.removeItem(key),
  setItem(key, value) {
    try {
      deviceStorage.setItem(key, value);
    } catch (error) {
      reportError(error);
    }
  },
};

/** A store that is read from the device before the first paint and written on every change. */
export function createDeviceStore<State extends object>(
  name: string,
  initial: State,
  versioning: Pick<PersistOptions<State>, 'version' | 'migrate'> = { version: 1 },
): UseBoundStore<StoreApi<State>> {
  return create<State>()(
    persist(() => initial, { name: `earmark.${name}`, storage: createJSONStorage(() => storage), ...versioning }),
  );
}
