/** Stands in for expo-sqlite and its key-value store. */
export const rows = new Map<string, string>();

export function openDatabaseSync() {
  return { execSync: () => undefined };
}

export class SQLiteStorage {
  getItemSync = (key: string) => rows.get(key) ?? null;
  setItemSync = (key: string, value: string) => void rows.set(key, value);
  removeItemSync = (key: string) => rows.delete(key);
}
