import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirmedAction } from '@/app/hooks/useConfirmedAction';
import { OwnerSettingNotice } from '@/app/shell/OwnerSettingNotice';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { ScrollBody } from '@/components/ScrollBody';
import { SquareButton } from '@/components/SquareButton';
import { useStatusWrites } from '@/context/api/useStatusWrites';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { usePullToRefresh } from '@/context/usePullToRefresh';

import { SymptomSheet } from './SymptomSheet';

export function SymptomsScreen() {
  const { t } = useTranslation();
  const { farm, symptoms } = useFarm();
  const isOwner = useIsOwner();
  const pullToRefresh = usePullToRefresh();
  const { replaceSymptoms } = useStatusWrites();
  const { runConfirmedAction, isRunning } = useConfirmedAction();
  const [sheet, setSheet] = useState<{ isOpen: boolean; symptom?: string }>({ isOpen: false });

  function confirmRemoval(name: string) {
    runConfirmedAction({
      title: t('statuses.symptoms.removeTitle', { name }),
      message: t('statuses.symptoms.removeMessage'),
      confirmLabel: t('common.remove'),
      action: () => replaceSymptoms(symptoms.filter((symptom) => symptom !== name)),
      successMessage: t('statuses.symptoms.removed', { name }),
    });
  }

  function renderSymptom(symptom: string) {
    if (!isOwner) return <ListRow key={symptom} title={symptom} />;
    return (
      <ListRow
        key={symptom}
        title={symptom}
        trailing={<AppIcon name="pencil-outline" />}
        onPress={() => setSheet({ isOpen: true, symptom })}
        actions={
          <SquareButton
            variant="plain"
            icon="trash-can-outline"
            iconSize={22}
            label={t('statuses.symptoms.remove', { name: symptom })}
            disabled={isRunning}
            onPress={() => confirmRemoval(symptom)}
          />
        }
      />
    );
  }

  return (
    <StackScreenFrame
      title={t('statuses.symptoms.title')}
      subtitle={farm.name}
      footer={
        isOwner && (
          <ActionBar>
            <ActionButton
              icon="plus"
              label={t('statuses.symptoms.add')}
              onPress={() => setSheet({ isOpen: true })}
            />
          </ActionBar>
        )
      }
    >
      <ScrollBody {...pullToRefresh}>
        <OwnerSettingNotice />
        {symptoms.length === 0 ? (
          <EmptyState
            icon="stethoscope"
            title={t('statuses.symptoms.emptyTitle')}
            text={t('statuses.symptoms.intro')}
          />
        ) : (
          <AppText color="textSecondary">{t('statuses.symptoms.intro')}</AppText>
        )}
        <View>{symptoms.map(renderSymptom)}</View>
      </ScrollBody>
      <SymptomSheet
        key={sheet.symptom}
        {...sheet}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    </StackScreenFrame>
  );
}
