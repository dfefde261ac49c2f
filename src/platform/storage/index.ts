import * as z from 'zod/mini';
import { keyValueStore } from './store';

export type Stored<T> =
  | { status: 'present'; value: T }
  | { status: 'absent' }
  /** Damaged, or written by a newer release. */
  | { status: 'unreadable' };

export interface StoredRecord<T> {
  readonly key: string;
  read(): Stored<T>;
  /** Throws when the store is full or refuses. */
  write(value: T): void;
  remove(): void;
}

interface RecordFormat<T> {
  key: string;
  version: number;
  schema: z.ZodMiniType<T>;
}

const envelopeSchema = z.object({ version: z.number(), value: z.unknown() });

/** A value stored as `{"version": n, "value": …}` and checked against its schema on every read. */
export function defineRecord<T>({ key, version, schema }: RecordFormat<T>): StoredRecord<T> {
  return {
    key,
    read() {
      try {
        const text = keyValueStore.mmkv.getString(key);
        if (text === undefined) return { status: 'absent' };
        const envelope = envelopeSchema.parse(JSON.parse(text));
        if (envelope.version !== version) return { status: 'unreadable' };
        return { status: 'present', value: schema.parse(envelope.value) };
      } catch {
        return { status: 'unreadable' };
      }
    },
    write(value) {
      keyValueStore.mmkv.set(key, JSON.stringify({ version, value }));
    },
    remove() {
      keyValueStore.mmkv.remove(key);
    },
  };
}

export function valueOr<T, Fallback>(stored: Stored<T>, fallback: Fallback): T | Fallback {
  return stored.status === 'present' ? stored.value : fallback;
}

export { keyValueStore };
