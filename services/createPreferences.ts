import { createStore } from 'zustand/vanilla';

import type { ValueStore } from '@/storage/createValueStore';
import type { Language } from '@/types/api';

const STORAGE_KEY = 'preferences';

type Preferences = { theme: 'system' | 'light' | 'dark'; language: 'system' | Language };

/** Choices that belong to the phone, whoever is signed in. */
export function createPreferences(values: ValueStore) {
  const store = createStore<Preferences>(() => ({ theme: 'system', language: 'system' }));

  return {
    store,

    async load() {
      store.setState((await values.load<Preferences>(STORAGE_KEY)) ?? {});
    },

    async update(changes: Partial<Preferences>) {
      await values.save(STORAGE_KEY, { ...store.getState(), ...changes });
      store.setState(changes);
    },
  };
}
