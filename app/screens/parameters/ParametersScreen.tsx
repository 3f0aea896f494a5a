import { useTranslation } from 'react-i18next';

import { OwnerSettingNotice } from '@/app/shell/OwnerSettingNotice';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { ScrollBody } from '@/components/ScrollBody';
import { useWaterSettings } from '@/context/api/useWaterSettings';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { usePullToRefresh } from '@/context/usePullToRefresh';
import { formatTarget } from '@/locales/formatReading';
import { joinParts } from '@/locales/joinParts';
import type { WaterParameter } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { ArchivableList } from './ArchivableList';

export function ParametersScreen({ navigation }: ScreenProps<'Parameters'>) {
  const { t } = useTranslation();
  const { parameters } = useFarm();
  const isOwner = useIsOwner();
  const { saveParameter } = useWaterSettings();
  const refreshProps = usePullToRefresh();

  function saveListedParameter({
    id,
    warningLow,
    warningHigh,
    hasReadings,
    ...input
  }: WaterParameter) {
    return saveParameter(input, id);
  }

  return (
    <StackScreenFrame
      title={t('parameters.title')}
      subtitle={t('parameters.subtitle')}
      footer={
        isOwner && (
          <ActionBar>
            <ActionButton
              icon="plus"
              label={t('parameters.add')}
              onPress={() => navigation.navigate('ParameterForm')}
            />
          </ActionBar>
        )
      }
    >
      <ScrollBody {...refreshProps}>
        <OwnerSettingNotice />
        <ArchivableList
          entities={parameters}
          getSubtitle={(parameter) => joinParts([parameter.unit, formatTarget(parameter)])}
          onPress={({ id }) => navigation.navigate('ParameterForm', { parameterId: id })}
          onSave={saveListedParameter}
        />
      </ScrollBody>
    </StackScreenFrame>
  );
}
