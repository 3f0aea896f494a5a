import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';

/** The state of the sheet that an option's row opens. */
export type OptionSheetProps = { isOpen: boolean; onOpenChange(isOpen: boolean): void };

type Props = { icon: IconName; label: string; value: string; onPress(): void };

/** Shows a value that applies to every entry, and opens its editor. */
export function OptionRow({ icon, label, value, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <ListRow
      variant="card"
      title={value}
      subtitle={label}
      aria-label={`${label}: ${value}`}
      leading={<IconCircle icon={icon} tone="primary" />}
      trailing={
        <AppText variant="label" color="primary">
          {t('rounds.change')}
        </AppText>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
