import { useRef } from 'react';

import { useSession } from '@/context/SessionProvider';
import type { ItemDraft } from '@/types/queue';

import { useFeedback } from './useFeedback';

/** A save takes milliseconds, so its button is still on screen for the rest of a double tap. */
const REPEAT_WINDOW_MS = 1000;

/**
 * Returns a function that queues `drafts`, shows `successMessage` and resolves to true. A repeated
 * tap queues nothing and resolves to false. It rejects when the phone cannot store the items, so
 * call it inside `useForm` or `useAction`.
 */
export function useSaveItems() {
  const session = useSession();
  const { showSuccess } = useFeedback();
  const lastSave = useRef<{ json: string; uptimeMs: number }>(undefined);

  return async function saveItems(drafts: ItemDraft[], successMessage: string): Promise<boolean> {
    const json = JSON.stringify(drafts.map(({ at, ...fields }) => fields));
    const previous = lastSave.current;
    if (previous?.json === json && performance.now() - previous.uptimeMs < REPEAT_WINDOW_MS) {
      return false;
    }

    await session.saveItems(drafts);
    lastSave.current = { json, uptimeMs: performance.now() };
    showSuccess(successMessage);
    return true;
  };
}
