import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnerSettingNotice } from '@/app/shell/OwnerSettingNotice';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { SettingsSection } from '@/components/SettingsSection';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { usePullToRefresh } from '@/context/usePullToRefresh';
import { listActive } from '@/domain/farmState';
import type { CrabStatus } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { StatusCard } from './StatusCard';
import { StatusMenu } from './StatusMenu';
import { StatusOrderList } from './StatusOrderList';

export function StatusesScreen({ navigation }: ScreenProps<'Statuses'>) {
  const { t } = useTranslation();
  const { farm, statuses } = useFarm();
  const isOwner = useIsOwner();
  const pullToRefresh = usePullToRefresh();
  const [isReordering, setIsReordering] = useState(false);
  const activeStatuses = listActive(statuses);
  const archivedStatuses = statuses.filter(({ archived }) => archived);
  const canReorder = isOwner && activeStatuses.length > 1;

  const reorderAction = {
    label: t(isReordering ? 'common.done' : 'statuses.reorder'),
    onPress: () => setIsReordering(!isReordering),
  };

  function renderStatus(status: CrabStatus) {
    if (!isOwner) return <StatusCard key={status.id} status={status} />;
    return (
      <StatusCard
        key={status.id}
        status={status}
        actions={<StatusMenu status={status} />}
        onPress={() => navigation.navigate('StatusForm', { statusId: status.id })}
      />
    );
  }

  return (
    <StackScreenFrame
      title={t('statuses.title')}
      subtitle={farm.name}
      footer={
        isOwner && (
          <ActionBar>
            <ActionButton
              icon="plus"
              label={t('statuses.add')}
              onPress={() => navigation.navigate('StatusForm')}
            />
          </ActionBar>
        )
      }
    >
      <ScrollBody {...pullToRefresh}>
        <OwnerSettingNotice />
        <SectionHeader
          title={t('statuses.active')}
          action={canReorder ? reorderAction : undefined}
        />
        {canReorder && isReordering ? (
          <StatusOrderList statuses={activeStatuses} />
        ) : (
          activeStatuses.map(renderStatus)
        )}
        {archivedStatuses.length > 0 && (
          <SettingsSection title={t('common.archived')}>
            <AppText variant="caption">{t('statuses.archivedHelp')}</AppText>
          </SettingsSection>
        )}
        {archivedStatuses.map(renderStatus)}
      </ScrollBody>
    </StackScreenFrame>
  );
}
