import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/app/forms/describeError';
import { useAction } from '@/app/hooks/useAction';
import { useSignOut } from '@/app/shared/account/useSignOut';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { BoxesIllustration } from '@/components/BoxesIllustration';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { InlineNotice } from '@/components/InlineNotice';
import { LoadingSkeleton } from '@/components/LoadingSkeleton';
import { ScrollBody } from '@/components/ScrollBody';
import { SquareButton } from '@/components/SquareButton';
import { useFarmList } from '@/context/api/useFarmList';
import { useAccount } from '@/context/SessionProvider';
import type { ScreenProps } from '@/types/navigation';

import { FarmCard } from './FarmCard';
import { useFarmSwitch } from './useFarmSwitch';

export function FarmPickerScreen({ navigation }: ScreenProps<'FarmPicker'>) {
  const { t } = useTranslation();
  const { user, revokedFarmName } = useAccount();
  const { farms, openFarmId, error, isReloading, reload } = useFarmList();
  const { switchFarm } = useFarmSwitch();
  const signOut = useSignOut();
  const opening = useAction();
  const pullToRefresh = useAction();
  const [chosenFarmId, setChosenFarmId] = useState<string>();

  function chooseFarm(farmId: string) {
    opening.runAction(() => {
      setChosenFarmId(farmId);
      return switchFarm(farmId);
    });
  }

  return (
    <StackScreenFrame
      title={t('farms.pickerTitle')}
      subtitle={user?.email}
      actions={
        <>
          <SquareButton
            icon="account-outline"
            label={t('common.openAccount')}
            onPress={() => navigation.navigate('Account')}
          />
          {!openFarmId && (
            <SquareButton icon="logout" label={t('account.signOut')} onPress={signOut} />
          )}
        </>
      }
      footer={
        <ActionBar>
          <ActionButton
            variant="secondary"
            label={t('farms.join')}
            onPress={() => navigation.navigate('JoinFarm')}
          />
          <ActionButton
            label={t('farms.create')}
            onPress={() => navigation.navigate('CreateFarm')}
          />
        </ActionBar>
      }
    >
      <ScrollBody
        isRefreshing={pullToRefresh.isRunning}
        onRefresh={() => pullToRefresh.runAction(() => reload({ throwOnError: true }))}
      >
        {!!revokedFarmName && (
          <InlineNotice
            tone="warning"
            title={t('farms.closedTitle', { farmName: revokedFarmName })}
            message={t('farms.closedMessage')}
          />
        )}
        {!farms && !error && <LoadingSkeleton rowCount={3} />}
        {!farms && error && (
          <ErrorState
            message={describeError(error)}
            isRetrying={isReloading}
            onRetry={() => void reload()}
          />
        )}
        {farms?.length === 0 && (
          <EmptyState
            illustration={<BoxesIllustration />}
            title={t('farms.emptyTitle')}
            text={t('farms.emptyText')}
          />
        )}
        {farms?.map((farm) => (
          <FarmCard
            key={farm.id}
            farm={farm}
            isCurrent={farm.id === openFarmId}
            isOpening={opening.isRunning && farm.id === chosenFarmId}
            onPress={() => chooseFarm(farm.id)}
          />
        ))}
      </ScrollBody>
    </StackScreenFrame>
  );
}
