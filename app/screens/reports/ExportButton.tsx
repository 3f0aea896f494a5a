import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';

type Props = { isLoading: boolean; onPress: () => void };

export function ExportButton(props: Props) {
  const { t } = useTranslation();
  return (
    <ActionButton
      variant="tinted"
      isCompact
      icon="export-variant"
      label={t('reports.export.button')}
      {...props}
    />
  );
}
