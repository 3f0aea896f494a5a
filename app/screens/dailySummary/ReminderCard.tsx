import { useTranslation } from 'react-i18next';

import { useAction } from '@/app/hooks/useAction';
import { InlineNotice } from '@/components/InlineNotice';
import { useDailySummary } from '@/context/DailySummaryProvider';
import { useFarm } from '@/context/FarmProvider';
import { listActive } from '@/domain/farmState';

/** Offers reminders for as long as they are off and a status has a time limit. */
export function ReminderCard() {
  const { t } = useTranslation();
  const { runAction } = useAction();
  const { state, request } = useDailySummary().notificationPermission;
  const hasTimeLimit = listActive(useFarm().statuses).some((status) => status.timeLimitMinutes);
  if (!hasTimeLimit || state === undefined || state === 'granted') return null;

  return (
    <InlineNotice
      tone="primary"
      icon="bell-ring-outline"
      message={t('today.reminders.offer')}
      action={{
        label: t(state === 'blocked' ? 'today.reminders.openSettings' : 'today.reminders.allow'),
        onPress: () => runAction(request),
      }}
    />
  );
}
