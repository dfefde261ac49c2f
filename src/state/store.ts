import { atom, createStore, type Atom } from 'jotai';
import type { Stored } from '../domain/schemas';
import { t } from '../i18n';
import type { StoredRecord } from '../platform/storage';
import { toast } from '../platform/toast';

export let store = createStore();

/** A launch starts from what is stored and nothing else. */
export function openStore(): void {
  store = createStore();
}

/** False, after telling the owner, when the device has no room for it. */
export function save<T>(record: Pick<StoredRecord<T>, 'write'>, value: T): boolean {
  try {
    record.write(value);
    return true;
  } catch {
    toast(t('toast.storageFull', { returnObjects: true }));
    return false;
  }
}

export interface LiveRecord<T> {
  readonly key: string;
  readonly atom: Atom<Stored<T>>;
  /** Reads storage again, since another tab may have written. */
  refresh(): Stored<T>;
  save(value: T): boolean;
  remove(): void;
}

/** An atom that only ever holds what storage holds, so nothing shows before it is stored. */
export function live<T>(record: StoredRecord<T>): LiveRecord<T> {
  const revisionAtom = atom(0);
  const storedAtom = atom((get) => {
    get(revisionAtom);
    return record.read();
  });
  const refresh = () => {
    store.set(revisionAtom, (revision) => revision + 1);
    return store.get(storedAtom);
  };
  return {
    key: record.key,
    atom: storedAtom,
    refresh,
    save(value) {
      const isSaved = save(record, value);
      if (isSaved) refresh();
      return isSaved;
    },
    remove() {
      record.remove();
      refresh();
    },
  };
}
