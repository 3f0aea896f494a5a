import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { describeError } from '@/app/forms/describeError';
import { InlineNotice } from '@/components/InlineNotice';
import { classifyFailure } from '@/context/classifyFailure';
import { useIsOffline, useSession } from '@/context/SessionProvider';

/** Says why pending items are not being sent. */
export function SyncFailureNotice({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { error } = useStore(useSession().syncStore);
  const isOffline = useIsOffline();
  if (!error && !isOffline) return null;

  const { code } = classifyFailure(error);
  let message = describeError(error);
  if (!error || code === 'network') message = t('sync.offlineNotice');
  if (code === 'storage') message = t('sync.storageNotice');
  return <InlineNotice tone="warning" icon="cloud-off-outline" message={message} style={style} />;
}
