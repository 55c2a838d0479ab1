/** Stands in for expo-secure-store, with its rule for keys. */
export const secrets = new Map<string, string>();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function checked(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  return key;
}

export const getItem = (key: string) => secrets.get(checked(key)) ?? null;
export const setItemAsync = async (key: string, value: string) => void secrets.set(checked(key), value);
export const deleteItemAsync = async (key: string) => void secrets.delete(checked(key));
