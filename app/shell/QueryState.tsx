import { useTranslation } from 'react-i18next';

import { describeError } from '@/app/forms/describeError';
import { ErrorState } from '@/components/ErrorState';
import { InlineNotice } from '@/components/InlineNotice';
import { LoadingSkeleton } from '@/components/LoadingSkeleton';
import type { FarmQueryStatus } from '@/context/api/useFarmQuery';
import { useIsOffline } from '@/context/SessionProvider';
import { useFormatter } from '@/context/useFormatter';

type Props = { query: FarmQueryStatus; hasData: boolean };

/** Shows a query's skeleton, its error, or the mark of a stale copy. Render the data below it. */
export function QueryState({ query, hasData }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const isOffline = useIsOffline();

  if (query.error) {
    return (
      <ErrorState
        title={isOffline ? t('shell.offlineTitle') : undefined}
        icon={isOffline ? 'cloud-off-outline' : undefined}
        message={describeError(query.error)}
        onRetry={query.reload}
        isRetrying={query.isReloading}
      />
    );
  }
  if (!hasData) return <LoadingSkeleton />;
  if (!query.staleCopyLoadedAt) return null;
  return (
    <InlineNotice
      icon="history"
      message={t('shell.staleCopy', { time: formatDateTime(query.staleCopyLoadedAt) })}
      action={{ label: t('common.tryAgain'), onPress: query.reload }}
    />
  );
}
