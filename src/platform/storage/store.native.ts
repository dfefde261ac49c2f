import { createMMKV } from 'react-native-mmkv';
import { Handover } from '../../../modules/handover';
import type { KeyValueStore } from './types';

const path = decodeURIComponent(Handover.privateFolder().replace('file://', ''));

export const keyValueStore: KeyValueStore = {
  // By default a failed checksum empties the store, which would read as "not locked".
  mmkv: createMMKV({ id: 'records', path, recoveryStrategy: 'recover-on-error' }),
  // One process writes it.
  onOutsideChange: () => () => null,
};
