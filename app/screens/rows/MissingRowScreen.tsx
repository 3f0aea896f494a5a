import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { EmptyState } from '@/components/EmptyState';
import { ScrollBody } from '@/components/ScrollBody';

/** Replaces a screen whose row was deleted while it was open. */
export function MissingRowScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StackScreenFrame title={t('rows.title')}>
      <ScrollBody>
        <EmptyState
          icon="view-grid-outline"
          title={t('rows.deletedTitle')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      </ScrollBody>
    </StackScreenFrame>
  );
}
