import type { TokenStore } from '@/services/device/DeviceServices';
import type { TokenPair } from '@/types/api';

const TOKENS_KEY = 'brackish.tokens';

export const tokenStore: TokenStore = {
  async load() {
    const json = localStorage.getItem(TOKENS_KEY);
    return json === null ? null : (JSON.parse(json) as TokenPair);
  },
  save: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(TOKENS_KEY),
};
