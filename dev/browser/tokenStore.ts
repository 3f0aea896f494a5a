import type { TokenStore } from '@/services/device/DeviceServices';
import type { TokenPair } from '@/types/api';

import { INITIAL_TOKENS_KEY, TOKENS_KEY } from './storageKeys';

export const tokenStore: TokenStore = {
  async load() {
    const initialJson = localStorage.getItem(INITIAL_TOKENS_KEY);
    if (initialJson !== null) {
      localStorage.setItem(TOKENS_KEY, initialJson);
      localStorage.removeItem(INITIAL_TOKENS_KEY);
    }
    const json = localStorage.getItem(TOKENS_KEY);
    return json === null ? null : (JSON.parse(json) as TokenPair);
  },
  save: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(TOKENS_KEY),
};
