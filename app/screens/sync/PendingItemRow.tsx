import { AppIcon } from '@/components/AppIcon';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import type { QueueItem } from '@/types/queue';

import { useItemText } from './useItemText';

export function PendingItemRow({ item }: { item: QueueItem }) {
  const { title, subtitle, icon, tone } = useItemText(item);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconCircle icon={icon} tone={tone} />}
      trailing={<AppIcon name="cloud-upload-outline" size={20} />}
    />
  );
}
