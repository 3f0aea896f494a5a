import type { LatestReading, ReadingItem } from '@/types/api';
import type { Item } from '@/types/queue';

import { isAtOrAfter } from './farmTime';

const MAX_EARLIER_READING_COUNT = 9;

export function applyReadingItem(
  latestReadings: LatestReading[],
  item: Extract<Item, { kind: 'reading' | 'readingVoid' }>,
): LatestReading[] {
  return item.kind === 'reading'
    ? addReading(latestReadings, item.payload)
    : removeReading(latestReadings, item.payload.readingId);
}

function addReading(latestReadings: LatestReading[], reading: ReadingItem): LatestReading[] {
  const { id, systemId, parameterId, value, at } = reading;
  const current = latestReadings.find(
    (latest) => latest.systemId === systemId && latest.parameterId === parameterId,
  );
  if (current?.id === id || !isAtOrAfter(at, current?.at)) return latestReadings;

  const earlierReadings = current
    ? [{ value: current.value, at: current.at }, ...current.earlierReadings]
    : [];
  return [
    ...latestReadings.filter((latest) => latest !== current),
    {
      id,
      systemId,
      parameterId,
      value,
      at,
      earlierReadings: earlierReadings.slice(0, MAX_EARLIER_READING_COUNT),
    },
  ];
}

/** The preceding value takes over. Its id stays unknown until the next snapshot. */
function removeReading(latestReadings: LatestReading[], readingId: string): LatestReading[] {
  return latestReadings.flatMap((latest) => {
    if (latest.id !== readingId) return latest;
    const [previous, ...earlierReadings] = latest.earlierReadings;
    return previous ? { ...latest, ...previous, id: '', earlierReadings } : [];
  });
}
