import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TabScreenFrame } from '@/app/shell/TabScreenFrame';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import { ScrollBody } from '@/components/ScrollBody';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { useNow } from '@/context/useNow';
import { usePullToRefresh } from '@/context/usePullToRefresh';
import { listParameterStates, listSystemStates } from '@/domain/water/waterState';
import type { TabParams } from '@/types/navigation';

import { AmmoniaCard } from './AmmoniaCard';
import { NoParametersState } from './NoParametersState';
import { ParameterCard } from './ParameterCard';

type Props = BottomTabScreenProps<TabParams, 'Water'>;

export function WaterDashboardScreen({ route, navigation: tabNavigation }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useFarm();
  const isOwner = useIsOwner();
  const now = useNow();
  const refreshProps = usePullToRefresh();

  const allSystemStates = listSystemStates(state, now);
  const selected = allSystemStates.find(({ system }) => system.id === route.params?.systemId);
  const systemId = selected?.system.id;
  const systemStates = selected ? [selected] : allSystemStates;
  const parameterStates = listParameterStates(state.parameters, systemStates);

  if (parameterStates.length === 0) {
    return (
      <TabScreenFrame>
        <ScrollBody {...refreshProps}>
          <NoParametersState />
        </ScrollBody>
      </TabScreenFrame>
    );
  }

  return (
    <TabScreenFrame
      footer={
        <ActionBar>
          <ActionButton
            icon="plus"
            label={t('water.addReading')}
            onPress={() => navigation.navigate('AddReading', { systemId })}
          />
        </ActionBar>
      }
    >
      <ScrollBody {...refreshProps}>
        <ChipRow>
          <FilterChip
            label={t('water.wholeFarm')}
            isSelected={!selected}
            onPress={() => tabNavigation.setParams({ systemId: undefined })}
          />
          {allSystemStates.map(({ system }) => (
            <FilterChip
              key={system.id}
              label={system.name}
              isSelected={system.id === systemId}
              onPress={() => tabNavigation.setParams({ systemId: system.id })}
            />
          ))}
        </ChipRow>
        {parameterStates.map((parameterState) => (
          <ParameterCard
            key={parameterState.parameter.id}
            state={parameterState}
            showsSystem={!selected}
            now={now}
            onPress={() =>
              navigation.navigate('Readings', {
                parameterId: parameterState.parameter.id,
                systemId,
              })
            }
          />
        ))}
        {systemStates.map((systemState) => (
          <AmmoniaCard
            key={systemState.system.id}
            systemState={systemState}
            explainsAbsence={systemStates.length === 1}
          />
        ))}
        {isOwner && (
          <ActionButton
            variant="link"
            icon="tune-variant"
            label={t('water.dashboard.editParameters')}
            onPress={() => navigation.navigate('Parameters')}
          />
        )}
      </ScrollBody>
    </TabScreenFrame>
  );
}
