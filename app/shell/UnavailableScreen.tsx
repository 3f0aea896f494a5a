import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ScrollBody } from '@/components/ScrollBody';

import { StackScreenFrame } from './StackScreenFrame';

type Props = { screenTitle: string; title: string; text?: string };

/** Replaces a screen whose row, box, crab or parameter no longer exists. */
export function UnavailableScreen({ screenTitle, title, text }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreenFrame title={screenTitle}>
      <ScrollBody>
        <EmptyState
          icon="cube-off-outline"
          tone="neutral"
          title={title}
          text={text}
          action={{ label: t('box.goBack'), onPress: navigation.goBack }}
        />
      </ScrollBody>
    </StackScreenFrame>
  );
}
