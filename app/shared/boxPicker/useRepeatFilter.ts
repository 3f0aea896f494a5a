import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** How long a code has to be out of view before it counts as a new scan. */
const REPEAT_WINDOW_MS = 2000;

/**
 * Returns a predicate that accepts only the first report of a code, since the camera repeats every
 * code for as long as it is in view. Time spent on another screen does not count as out of view.
 */
export function useRepeatFilter() {
  const lastPayload = useRef('');
  const uptimeMsByPayload = useRef(new Map<string, number>());

  useFocusEffect(
    useCallback(() => {
      uptimeMsByPayload.current.set(lastPayload.current, performance.now());
    }, []),
  );

  return function isNewScan(payload: string): boolean {
    const previousUptimeMs = uptimeMsByPayload.current.get(payload) ?? -Infinity;
    lastPayload.current = payload;
    uptimeMsByPayload.current.set(payload, performance.now());
    return performance.now() - previousUptimeMs > REPEAT_WINDOW_MS;
  };
}
