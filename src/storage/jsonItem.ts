import * as v from 'valibot';

import type { KeyValueStore } from '@/services';

interface LoadedItem<Value> {
  /** Null when the item is absent or corrupt. */
  value: Value | null;
  isCorrupt: boolean;
}

interface JsonItem<Value> {
  /** Rejects only when the store itself fails. */
  load: (store: KeyValueStore) => Promise<LoadedItem<Value>>;
  save: (store: KeyValueStore, value: Value) => Promise<void>;
  remove: (store: KeyValueStore) => Promise<void>;
}

/** Describes one JSON value in a key-value store, validated against `schema` on every read. */
export function defineJsonItem<Value>(
  key: string,
  schema: v.GenericSchema<Value>,
): JsonItem<Value> {
  return {
    load: async (store) => {
      const text = await store.getItem(key);
      if (text === null) return { value: null, isCorrupt: false };
      try {
        return { value: v.parse(schema, JSON.parse(text)), isCorrupt: false };
      } catch {
        return { value: null, isCorrupt: true };
      }
    },
    save: (store, value) => store.setItem(key, JSON.stringify(value)),
    remove: (store) => store.removeItem(key),
  };
}
