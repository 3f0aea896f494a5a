import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivitySheet } from '@/app/shared/crabForms/ActivitySheet';
import { ACTIVITY_ICONS } from '@/app/shared/history/activityIcons';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { ColorDot } from '@/components/ColorDot';
import { ListRow } from '@/components/ListRow';
import { ScrollBody } from '@/components/ScrollBody';
import { SCREEN_PADDING } from '@/components/theme';
import { ToneBadge } from '@/components/ToneBadge';
import { useBottomInset } from '@/components/useBottomInset';
import { useDailySummary } from '@/context/DailySummaryProvider';
import { useFarm } from '@/context/FarmProvider';
import { useFormatter } from '@/context/useFormatter';
import { isBoxAlert } from '@/domain/dailyWork/listAlerts';
import { getTimeLimitMs, type TimedBox } from '@/domain/dailyWork/summarizeCrabs';
import { findById } from '@/domain/farmState';
import type { Box } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { AllClearState } from './AllClearState';
import { describeAlert, formatBoxTime } from './describeAlert';

/** The boxes behind one alert, the most urgent first. A box leaves the list once it is handled. */
export function AlertBoxesScreen({ navigation, route }: ScreenProps<'AlertBoxes'>) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { rows } = useFarm();
  const { alerts, now } = useDailySummary();
  const paddingBottom = useBottomInset() + SCREEN_PADDING;
  // Fixed when the sheet opens, so that a crab that becomes due meanwhile is not recorded unseen.
  const [checkedBoxes, setCheckedBoxes] = useState<Box[]>();
  const alert = alerts.filter(isBoxAlert).find(({ id }) => id === route.params.alertId);

  // It stays mounted when another phone clears the alert, so that a typed note is kept.
  const checkSheet = (
    <ActivitySheet
      boxes={checkedBoxes ?? []}
      type={checkedBoxes && 'moult_check'}
      onClose={() => setCheckedBoxes(undefined)}
    />
  );

  if (!alert) {
    return (
      <StackScreenFrame title={t('today.needsAttention')}>
        <ScrollBody>
          <AllClearState text={t('today.noBoxesText')} />
        </ScrollBody>
        {checkSheet}
      </StackScreenFrame>
    );
  }

  const { kind, status, boxes } = alert;
  const subtitle =
    kind === 'notAlive'
      ? t('today.notAliveHint')
      : t(`statuses.limitSummary.${status.timeLimitBasis}`, {
          duration: formatter.formatDuration(getTimeLimitMs(status)),
        });

  function renderBox({ box, timeMs }: TimedBox) {
    const rowName = findById(rows, box.rowId)?.name;
    return (
      <ListRow
        title={box.code}
        subtitle={t('box.location', { rowName, position: box.position })}
        leading={<ColorDot color={status.colour} />}
        badge={
          <ToneBadge
            label={formatBoxTime(kind, timeMs, now, formatter)}
            tone={kind === 'timeLimit' && timeMs <= now.getTime() ? 'danger' : 'warning'}
          />
        }
        onPress={() => navigation.navigate('BoxDetail', { boxId: box.id })}
      />
    );
  }

  const footer = kind === 'timeLimit' && status.timeLimitBasis === 'last_check' && (
    <ActionBar>
      <ActionButton
        icon={ACTIVITY_ICONS.moult_check}
        label={t('rounds.moult_check.submit', { count: boxes.length })}
        onPress={() => setCheckedBoxes(boxes.map(({ box }) => box))}
      />
    </ActionBar>
  );

  return (
    <StackScreenFrame
      title={describeAlert(alert, now, formatter).title}
      subtitle={subtitle}
      footer={footer}
    >
      <FlashList
        data={boxes}
        keyExtractor={({ box }) => box.id}
        renderItem={({ item }) => renderBox(item)}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
      />
      {checkSheet}
    </StackScreenFrame>
  );
}
