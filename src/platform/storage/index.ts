import * as z from 'zod/mini';
import type { Stored } from '../../domain/schemas';
import { keyValueStore } from './store';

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

const ABSENT = { status: 'absent' } as const;
const UNREADABLE = { status: 'unreadable' } as const;
const envelopeSchema = z.object({ version: z.number(), value: z.unknown() });

/** A value stored as `{"version": n, "value": …}` and checked against its schema when read. */
export function defineRecord<T>({ key, version, schema }: RecordFormat<T>): StoredRecord<T> {
  let last: { text: string; stored: Stored<T> } | undefined;

  function parse(text: string): Stored<T> {
    try {
      const envelope = envelopeSchema.parse(JSON.parse(text));
      if (envelope.version !== version) return UNREADABLE;
      return { status: 'present', value: schema.parse(envelope.value) };
    } catch {
      return UNREADABLE;
    }
  }

  return {
    key,
    read() {
      const text = keyValueStore.mmkv.getString(key);
      if (text === undefined) return ABSENT;
      // Unchanged text gives the same object, so reading again renders nothing.
      if (last?.text !== text) last = { text, stored: parse(text) };
      return last.stored;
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
