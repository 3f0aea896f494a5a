import { isAtOrAfter } from '@/domain/farmTime';
import type { LatestReading, ReadingItem, TrendPoint } from '@/types/api';
import type { Item } from '@/types/queue';

const MAX_EARLIER_READING_COUNT = 9;

export function applyReadingItem(
  latestReadings: LatestReading[],
  item: Extract<Item, { kind: 'reading' | 'readingVoid' }>,
): LatestReading[] {
  return item.kind === 'reading'
    ? addReading(latestReadings, item.payload)
    : removeReading(latestReadings, item);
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

/** The preceding value replaces a voided latest one. Its id is unknown until the next snapshot. */
function removeReading(
  latestReadings: LatestReading[],
  { payload, voidedReading }: Extract<Item, { kind: 'readingVoid' }>,
): LatestReading[] {
  return latestReadings.flatMap((latest) => {
    const isVoided = ({ at, value }: TrendPoint) =>
      voidedReading?.systemId === latest.systemId &&
      voidedReading.parameterId === latest.parameterId &&
      voidedReading.value === value &&
      Date.parse(voidedReading.at) === Date.parse(at);

    if (latest.id ? latest.id === payload.readingId : isVoided(latest)) {
      const [previous, ...earlierReadings] = latest.earlierReadings;
      return previous ? { ...latest, ...previous, id: '', earlierReadings } : [];
    }
    return {
      ...latest,
      earlierReadings: latest.earlierReadings.filter((point) => !isVoided(point)),
    };
  });
}
