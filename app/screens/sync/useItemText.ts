import { describeItem } from '@/app/shared/history/describeEntry';
import { useAccount } from '@/context/SessionProvider';
import { useZonedFormatter } from '@/context/useFormatter';
import { joinParts } from '@/locales/joinParts';
import type { QueueItem } from '@/types/queue';

/** Describes a queue item with its box and time, and with its farm when that is not open. */
export function useItemText(item: QueueItem) {
  const { labels } = item;
  const { formatDateTime } = useZonedFormatter(labels.timezone);
  const isOtherFarm = useAccount().openFarmId !== item.farmId;
  const description = describeItem(item);

  return {
    ...description,
    title: joinParts([labels.boxCode, description.title]),
    subtitle: joinParts([
      formatDateTime(item.payload.at),
      description.detail,
      isOtherFarm ? labels.farmName : undefined,
    ]),
  };
}
