import type { ConfirmOptions } from '@/components/ConfirmDialog';
import { useConfirm } from '@/components/ConfirmProvider';

import { useAction } from './useAction';
import { useFeedback } from './useFeedback';

type ConfirmedAction = ConfirmOptions & { action(): Promise<unknown>; successMessage: string };

/** Runs a final action after a confirmation, and reports its result with a toast. */
export function useConfirmedAction() {
  const confirm = useConfirm();
  const { runAction, isRunning } = useAction();
  const { showSuccess } = useFeedback();

  function runConfirmedAction({ action, successMessage, ...dialog }: ConfirmedAction) {
    runAction(async () => {
      if (!(await confirm({ isDestructive: true, ...dialog }))) return;
      await action();
      showSuccess(successMessage);
    });
  }

  return { runConfirmedAction, isRunning };
}
