import { fromZonedTime } from 'date-fns-tz';
import { useField } from 'formik';

import { DateTimeField } from '@/components/DateTimeField';
import { useFarm } from '@/context/FarmProvider';
import { useFormatter } from '@/context/useFormatter';
import { getNoon, toFarmDate } from '@/domain/farmTime';

type Props = { name: string; label: string };

/**
 * A Formik field for a `YYYY-MM-DD` day in the farm's time zone, up to today. An empty value means
 * today, so a form that stays open past midnight does not save the previous day.
 */
export function FormDateField({ name, label }: Props) {
  const { timezone } = useFarm().farm;
  const { getToday, formatRelativeDate } = useFormatter();
  const [field, meta, helpers] = useField<string>(name);
  const date = field.value || getToday();

  function changeDate(instant: Date) {
    void helpers.setTouched(true, false);
    void helpers.setValue(toFarmDate(instant, timezone));
  }

  return (
    <DateTimeField
      label={label}
      mode="date"
      timeZone={timezone}
      value={getNoon(date, timezone)}
      maximumDate={fromZonedTime(`${getToday()}T23:59`, timezone)}
      text={formatRelativeDate(date)}
      error={meta.touched ? meta.error : undefined}
      onChange={changeDate}
    />
  );
}
