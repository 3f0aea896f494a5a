import type { ConfirmOptions } from '@/components/ConfirmDialog';
import { useConfirm } from '@/components/ConfirmProvider';

import { useAction } from './useAction';
import { useFeedback } from './useFeedback';

type ConfirmedAction = ConfirmOptions & { action(): Promise<unknown>; successMessage?: string };

/** Runs an action after a confirmation, destructive by default, and reports its result in a toast. */
export function useConfirmedAction() {
  const confirm = useConfirm();
  const { runAction, isRunning } = useAction();
  const { showSuccess } = useFeedback();

  function runConfirmedAction({ action, successMessage, ...dialog }: ConfirmedAction) {
    runAction(async () => {
      if (!(await confirm({ isDestructive: true, ...dialog }))) return;
      await action();
      if (successMessage) showSuccess(successMessage);
    });
  }

  return { runConfirmedAction, isRunning };
}
