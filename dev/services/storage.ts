import type {KeyValueStorage} from '@/services/storage';

/** Returns a store that holds the `localStorage` keys under `namespace`. */
export function createBrowserStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}:`;
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    removeKey: key => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
