import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from './types';

const STORE_ID = 'records';
/** MMKV keeps each value in localStorage under this prefix. */
const KEY_PREFIX = `${STORE_ID}\\`;

function isLocalStorageDenied(): boolean {
  try {
    localStorage.getItem(STORE_ID);
    return false;
  } catch {
    return true;
  }
}

export const keyValueStore: KeyValueStore = {
  mmkv: createMMKV({ id: STORE_ID }),
  isMemoryOnly: isLocalStorageDenied(),
  onOutsideChange(listener) {
    const onStorage = ({ key }: StorageEvent) => {
      if (key === null) listener(null);
      else if (key.startsWith(KEY_PREFIX)) listener(key.slice(KEY_PREFIX.length));
    };
    // A page in the back-forward cache hears no storage events.
    const onPageShow = ({ persisted }: PageTransitionEvent) => {
      if (persisted) listener(null);
    };
    window.addEventListener('storage', onStorage);
    window.addEventListener('pageshow', onPageShow);
    return () => {
      window.removeEventListener('storage', onStorage);
      window.removeEventListener('pageshow', onPageShow);
    };
  },
};
