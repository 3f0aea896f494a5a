import { useTranslation } from 'react-i18next';

import type { IconName } from './AppIcon';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

type ErrorStateProps = {
  message: string;
  onRetry: () => void;
  title?: string;
  icon?: IconName;
  isRetrying?: boolean;
};

export function ErrorState({
  message,
  onRetry,
  title,
  icon = 'cloud-alert-outline',
  isRetrying,
}: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={title ?? t('common.loadFailed')}
      text={message}
      action={{
        label: t('common.tryAgain'),
        icon: 'refresh',
        onPress: onRetry,
        isLoading: isRetrying,
      }}
    />
  );
}
