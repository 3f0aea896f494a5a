import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateTimePicker } from '@/components/DateTimePickerProvider';
import { PeriodPicker } from '@/components/PeriodPicker';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useFarm } from '@/context/FarmProvider';
import { useFarmDay } from '@/context/useFarmDay';
import { getNoon, toFarmDate } from '@/domain/farmTime';
import { hasNextPeriod, shiftPeriodDate, type PeriodSelection } from '@/domain/reportPeriod';
import type { ReportPeriod } from '@/types/api';

import { usePeriodFormatter } from './usePeriodFormatter';

type Props = {
  periods: ReportPeriod[];
  selection: PeriodSelection;
  onChange: (changes: Partial<PeriodSelection>) => void;
};

/** The choice of a period's length, and the strip that steps through periods or picks a date. */
export function PeriodControls({ periods, selection, onChange }: Props) {
  const { t } = useTranslation();
  const { timezone } = useFarm().farm;
  const { formatTitle, formatShortTitle } = usePeriodFormatter();
  const { Picker } = useDateTimePicker();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { now, today } = useFarmDay();
  const previousDate = shiftPeriodDate(selection, -1);
  const nextDate = shiftPeriodDate(selection, 1);

  function selectDate(date: string) {
    setIsPickerOpen(false);
    onChange({ date: date < today ? date : today });
  }

  return (
    <View>
      <SegmentedControl
        label={t('reports.period')}
        options={periods.map((period) => ({
          value: period,
          label: t(`reports.periods.${period}`),
        }))}
        value={selection.period}
        onChange={(period) => onChange({ period })}
      />
      <PeriodPicker
        previousLabel={formatShortTitle({ ...selection, date: previousDate })}
        currentLabel={formatTitle(selection)}
        nextLabel={formatShortTitle({ ...selection, date: nextDate })}
        onPrevious={() => selectDate(previousDate)}
        onNext={() => selectDate(nextDate)}
        isNextDisabled={!hasNextPeriod(selection, today)}
        onPressCurrent={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Picker
          mode="date"
          value={selection.date < today ? getNoon(selection.date, timezone) : now}
          timeZone={timezone}
          maximumDate={now}
          onConfirm={(picked) => selectDate(toFarmDate(picked, timezone))}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
