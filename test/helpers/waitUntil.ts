import type { StoreApi } from 'zustand/vanilla';

/** Resolves once the store's state satisfies `predicate`. */
export function waitUntil<State>(store: StoreApi<State>, predicate: (state: State) => boolean) {
  return new Promise<void>((resolve) => {
    const checkState = () => {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}
