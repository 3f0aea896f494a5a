import * as SecureStore from 'expo-secure-store';

import type { TokenPair } from '@/types/api';

import type { TokenStore } from './DeviceServices';

// One entry holds both tokens, so an interrupted save cannot leave a mismatched pair.
const TOKENS_KEY = 'tokens';

// A refresh that completes just after the screen locks must still be able to save its tokens.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  async load() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as TokenPair);
  },
  save: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
