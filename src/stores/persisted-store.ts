import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStore, type Store } from './create-store';
import type { Salvaged } from './salvage';

/** Raise it with a migration whenever a table's form changes. See docs/architecture.md. */
export const FORMAT_VERSION = 1;

export type PersistedStore<T> = Store<T> & {
  load(): Promise<void>;
  /** Writes the current value again, after a failure. */
  save(): Promise<void>;
};

/** The stores whose latest change is not on the device. */
export const unsavedStores = createStore<Pick<PersistedStore<unknown>, 'save'>[]>([]);

type Table<T> = { key: string; initial: T; salvage: (data: unknown) => Salvaged<T> };

/** One table of user data, stored as `{ version, data }` under one key. */
export function createPersistedStore<T>({ key, initial, salvage }: Table<T>): PersistedStore<T> {
  const memory = createStore(initial);
  /** Stored text that was not understood in full, until a copy of it is safe. */
  let unread: string | null = null;
  let isLoaded = false;

  async function load(): Promise<void> {
    const text = await AsyncStorage.getItem(key);
    const { value, isWhole } = text === null ? { value: initial, isWhole: true } : read(text);
    unread = isWhole ? null : text;
    isLoaded = true;
    memory.set(value);
  }

  function read(text: string): Salvaged<T> {
    const stored = parseStored(text);
    if (stored?.data === undefined) return { value: initial, isWhole: false };
    const { value, isWhole } = salvage(stored.data);
    return { value, isWhole: isWhole && stored.version === FORMAT_VERSION };
  }

  async function save(): Promise<void> {
    const others = (): ReturnType<typeof unsavedStores.get> =>
      unsavedStores.get().filter((other) => other !== store);
    try {
      if (!isLoaded) throw new Error(`${key} was changed before it was read`);
      if (unread !== null) {
        await AsyncStorage.setItem(`${key}.unread.${Date.now()}`, unread);
        unread = null;
      }
      await AsyncStorage.setItem(
        key,
        JSON.stringify({ version: FORMAT_VERSION, data: memory.get() }),
      );
      if (unsavedStores.get().includes(store)) unsavedStores.set(others());
    } catch (error) {
      console.warn(error);
      if (!unsavedStores.get().includes(store)) unsavedStores.set([...others(), store]);
    }
  }

  const store: PersistedStore<T> = {
    ...memory,
    load,
    save,
    set(value) {
      memory.set(value);
      void save();
    },
  };
  return store;
}

function parseStored(text: string): { version?: unknown; data?: unknown } | null {
  try {
    return JSON.parse(text);
  } catch {
    // The caller keeps a copy of the text.
    return null;
  }
}
