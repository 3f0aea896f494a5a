import type { IconName } from './AppIcon';
import { IconCircle } from './IconCircle';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Omit<ListRowProps, 'leading' | 'titleColor'> & {
  icon: IconName;
  isDestructive?: boolean;
};

export function SettingsRow({ icon, isDestructive = false, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      titleColor={isDestructive ? 'danger' : undefined}
      leading={<IconCircle icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
    />
  );
}
