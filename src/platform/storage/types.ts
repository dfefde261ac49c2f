import type { MMKV } from 'react-native-mmkv';
import type { Unsubscribe } from '../types';

export interface KeyValueStore {
  readonly mmkv: Pick<MMKV, 'getString' | 'set' | 'remove' | 'getAllKeys' | 'trim'>;
  /** Writes by another tab. The key is null when everything was cleared. */
  onOutsideChange(listener: (key: string | null) => void): Unsubscribe;
}
