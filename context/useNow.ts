import { useEffect, useState } from 'react';

import { useServices } from './ServicesProvider';

const TICK_INTERVAL_MS = 30_000;

/** Returns the server's time, updated twice a minute and on returning to the foreground. */
export function useNow(): Date {
  const { clock, device } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    const updateNow = () => setNow(clock.getNow());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const unsubscribe = device.lifecycle.subscribeToForeground(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, device]);

  return now;
}
