import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/InlineNotice';
import { useIsOwner } from '@/context/FarmProvider';
import { useIsOffline } from '@/context/SessionProvider';

/** Tells a worker that a setting is read-only, and an offline owner that it needs a connection. */
export function OwnerSettingNotice() {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const isOffline = useIsOffline();

  if (!isOwner) return <InlineNotice icon="lock-outline" message={t('shell.readOnly')} />;
  if (!isOffline) return null;
  return (
    <InlineNotice tone="warning" icon="cloud-off-outline" message={t('shell.needsConnection')} />
  );
}
