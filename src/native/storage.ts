import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from '@/services/storage';

/** Each `id` is a separate file on the device. */
export function createStorage(id: string): KeyValueStorage {
  const mmkv = createMMKV({id});
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: key => mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
  };
}
