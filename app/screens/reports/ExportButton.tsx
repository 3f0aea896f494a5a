import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ActionButton } from '@/components/ActionButton';

/** Below this width the full label would move the button to a line of its own. */
const MIN_FULL_LABEL_WIDTH = 360;

type Props = { isLoading: boolean; onPress: () => void };

export function ExportButton(props: Props) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FULL_LABEL_WIDTH;

  return (
    <ActionButton
      variant="tinted"
      isCompact
      icon="export-variant"
      label={t(isNarrow ? 'reports.export.shortButton' : 'reports.export.button')}
      aria-label={t('reports.export.button')}
      {...props}
    />
  );
}
