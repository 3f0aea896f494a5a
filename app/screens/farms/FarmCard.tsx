import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { useColors } from '@/components/theme';
import { joinParts } from '@/locales/joinParts';
import type { Farm } from '@/types/api';

type Props = { farm: Farm; isCurrent: boolean; isOpening: boolean; onPress(): void };

export function FarmCard({ farm, isCurrent, isOpening, onPress }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const details = [t(`farms.roles.${farm.role}`), isCurrent && t('farms.current')];

  return (
    <ListRow
      variant="card"
      title={farm.name}
      subtitle={joinParts(details)}
      leading={
        <IconCircle
          icon={isCurrent ? 'check' : 'warehouse'}
          tone={isCurrent ? 'success' : 'primary'}
          size={44}
        />
      }
      trailing={
        isOpening && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      }
      hasChevron={!isOpening}
      onPress={onPress}
      style={isCurrent && { borderColor: colors.successVivid }}
    />
  );
}
