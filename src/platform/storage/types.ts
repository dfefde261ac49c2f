import type { MMKV } from 'react-native-mmkv';
import type { Unsubscribe } from '../types';

export interface KeyValueStore {
  readonly mmkv: Pick<MMKV, 'getString' | 'set' | 'remove' | 'getAllKeys' | 'trim'>;
  /** A browser that denies storage: MMKV then forgets everything on reload. */
  readonly isMemoryOnly?: boolean;
  /** Writes by another tab. The key is null when anything may have changed. */
  onOutsideChange(listener: (key: string | null) => void): Unsubscribe;
}
