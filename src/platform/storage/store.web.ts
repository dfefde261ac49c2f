import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from './types';

const STORE_ID = 'records';
/** MMKV keeps each value in localStorage under this prefix. */
const KEY_PREFIX = `${STORE_ID}\\`;

export const keyValueStore: KeyValueStore = {
  mmkv: createMMKV({ id: STORE_ID }),
  onOutsideChange(listener) {
    const onStorage = ({ key }: StorageEvent) => {
      if (key === null) listener(null);
      else if (key.startsWith(KEY_PREFIX)) listener(key.slice(KEY_PREFIX.length));
    };
    window.addEventListener('storage', onStorage);
    return () => {
      window.removeEventListener('storage', onStorage);
    };
  },
};
