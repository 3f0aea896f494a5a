import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** How long a code has to be out of view before it counts as a new scan. */
const REPEAT_WINDOW_MS = 2000;

/**
 * Returns a predicate that accepts only the first report of a code, since the camera repeats it
 * for as long as it is in view. Time spent on another screen does not count as out of view.
 */
export function useRepeatFilter() {
  const lastScan = useRef({ payload: '', uptimeMs: 0 });

  useFocusEffect(
    useCallback(() => {
      lastScan.current.uptimeMs = performance.now();
    }, []),
  );

  return function isNewScan(payload: string): boolean {
    const previous = lastScan.current;
    lastScan.current = { payload, uptimeMs: performance.now() };
    return payload !== previous.payload || performance.now() - previous.uptimeMs > REPEAT_WINDOW_MS;
  };
}
