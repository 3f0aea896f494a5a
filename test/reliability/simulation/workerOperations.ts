import type { Random } from '@/dev/demo/createRandom';
import { applyCorrection, readCorrection } from '@/domain/queue/itemCorrection';
import { isRejected } from '@/domain/queue/queueItems';

import type { Phone } from '../support/Phone';
import type { Ledger } from './assertLedgerMatchesDatabase';
import { buildRandomDrafts } from './buildRandomDrafts';
import { pickEntry } from './pickEntry';

/** Short enough that some undo attempts come too late. */
const MAX_UNDO_WINDOW_MS = 10;

export type OperationContext = { random: Random; ledger: Ledger; countEvent(name: string): void };

// Each operation changes the ledger only after the app has reported success.

export async function saveEntry(phone: Phone, context: OperationContext, undoWindowMs?: number) {
  const { session } = phone;
  const drafts = buildRandomDrafts(context.random, phone.farmState);
  const items = await session.saveItems(drafts, { undoWindowMs });
  for (const item of items) {
    context.ledger.set(item.payload.id, { item, userId: session.userId });
    context.countEvent(`saved.${item.kind}`);
  }
  return items;
}

export async function saveAndUndoEntry(phone: Phone, context: OperationContext) {
  const items = await saveEntry(phone, context, context.random.getNumber(0, MAX_UNDO_WINDOW_MS));
  const itemIds = items.map((item) => item.payload.id);
  const isUndone = await phone.session.undoItems(itemIds);
  if (isUndone) for (const itemId of itemIds) context.ledger.delete(itemId);
  context.countEvent(isUndone ? 'action.undo' : 'action.lateUndo');
}

/** Corrects, resends or dismisses an entry under "Not saved". */
export async function resolveRejection(
  phone: Phone,
  { random, ledger, countEvent }: OperationContext,
) {
  const { session } = phone;
  const item = pickEntry(random, phone.queueItems.filter(isRejected));
  if (!item) return;

  const action = random.pickOne(['correct', 'correct', 'resend', 'dismiss']);
  if (action === 'resend') {
    await session.resendItems([item]);
  } else if (action === 'dismiss') {
    await session.dismissItems([item.payload.id]);
    ledger.delete(item.payload.id);
  } else {
    const emptyBoxes = [...phone.farmState.boxesById.values()].filter((box) => !box.crab);
    const correction = readCorrection(item);
    const corrected = applyCorrection(item, {
      ...correction,
      at: new Date().toISOString(),
      targetBoxId: pickEntry(random, emptyBoxes)?.id,
      value: correction.value && random.getInteger(5, 9),
    });
    await session.correctItem(item, corrected);
    ledger.set(item.payload.id, { item: { ...item, ...corrected }, userId: session.userId });
  }
  countEvent(`action.${action}`);
}
