import { useRef, useState } from 'react';

import { useFeedback } from './useFeedback';

/** Runs a button's asynchronous action: one at a time, with a toast if it fails. */
export function useAction() {
  const { showFailure } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  const isLocked = useRef(false);

  function runAction(action: () => Promise<unknown>) {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    void action()
      .catch(showFailure)
      .finally(() => {
        isLocked.current = false;
        setIsRunning(false);
      });
  }

  return { runAction, isRunning };
}
