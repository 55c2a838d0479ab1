import { openDatabaseSync } from 'expo-sqlite';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { StateStorage } from 'zustand/middleware';

const DATABASE = 'earmark.db';

// Writes then survive a kill without waiting for the disk, so they are cheap enough for a dragged slider.
openDatabaseSync(DATABASE).execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
const table = new SQLiteStorage(DATABASE);

export const deviceStorage: StateStorage = {
  getItem: (key) => table.getItemSync(key),
  setItem: (key, value) => table.setItemSync(key, value),
  removeItem: (key) => table.removeItemSync(key),
};
