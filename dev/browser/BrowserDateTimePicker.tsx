import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { useState, type CSSProperties, type FormEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { fontFamilies, useColors } from '@/components/theme';
import type { DateTimePickerProps } from '@/types/dateTimePicker';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, timeZone, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const formatInput = (date: Date) => formatInTimeZone(date, timeZone, INPUTS[mode].pattern);
  const [text, setText] = useState(() => formatInput(value));

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    // The phone's date picker also keeps the time of day of `value`.
    const timeSuffix = mode === 'date' ? formatInTimeZone(value, timeZone, "'T'HH:mm") : '';
    onConfirm(fromZonedTime(text + timeSuffix, timeZone));
  }

  const buttonStyle = { ...controlStyle, border: 0, background: 'none', color: colors.primary };
  return (
    <Modal transparent onRequestClose={onCancel}>
      <div style={{ ...backdropStyle, background: colors.backdrop }}>
        <form style={{ ...formStyle, background: colors.surface }} onSubmit={handleSubmit}>
          <input
            required
            data-testid="date-time-input"
            style={{ ...controlStyle, gridColumn: 'span 2' }}
            type={INPUTS[mode].type}
            min={minimumDate && formatInput(minimumDate)}
            max={maximumDate && formatInput(maximumDate)}
            value={text}
            onChange={(event) => setText(event.target.value)}
          />
          <button type="button" style={buttonStyle} onClick={onCancel}>
            {t('common.cancel')}
          </button>
          <button type="submit" data-testid="date-time-confirm" style={buttonStyle}>
            {t('common.done')}
          </button>
        </form>
      </div>
    </Modal>
  );
}

const backdropStyle: CSSProperties = { flex: 1, display: 'grid', placeItems: 'center' };
const formStyle: CSSProperties = {
  display: 'grid',
  gridTemplateColumns: '1fr 1fr',
  gap: 12,
  padding: 16,
  borderRadius: 10,
};
const controlStyle: CSSProperties = {
  minHeight: 44,
  padding: '0 12px',
  fontFamily: fontFamilies.medium,
  fontSize: 16,
};
