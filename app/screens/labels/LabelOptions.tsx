import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useRowOptions } from '@/app/forms/useRowOptions';
import { FieldRow } from '@/components/FieldRow';
import { SelectField } from '@/components/SelectField';
import { LABEL_FORMATS, type LabelFormat } from '@/domain/layout/labelSheet';
import type { Row } from '@/types/api';

const CHOSEN_BOXES = 'chosen';
const OPEN_PICKER = 'picker';
const MIN_FIELD_WIDTH = 165;

type Props = {
  rows: Row[];
  /** Undefined while individual boxes are chosen. */
  rowId: string | undefined;
  labelCount: number;
  format: LabelFormat;
  disabled: boolean;
  onChangeRow(rowId: string): void;
  onPickBoxes(): void;
  onChangeFormat(format: LabelFormat): void;
};

export function LabelOptions({ rows, rowId, labelCount, format, disabled, ...handlers }: Props) {
  const { t } = useTranslation();
  const rowOptions = useRowOptions(rows);
  const chosenBoxes = { value: CHOSEN_BOXES, label: t('rows.boxCount', { count: labelCount }) };
  const fieldProps = {
    disabled,
    isLabelHidden: true,
    fill: 'background',
  } satisfies Partial<ComponentProps<typeof SelectField>>;

  function changeScope(value: string) {
    if (value === OPEN_PICKER) handlers.onPickBoxes();
    else if (value !== CHOSEN_BOXES) handlers.onChangeRow(value);
  }

  function changeFormat(key: string) {
    const chosenFormat = LABEL_FORMATS.find((candidate) => getFormatKey(candidate) === key);
    if (chosenFormat) handlers.onChangeFormat(chosenFormat);
  }

  return (
    <FieldRow minFieldWidth={MIN_FIELD_WIDTH}>
      <SelectField
        {...fieldProps}
        label={t('labels.scope')}
        isSearchable={rowOptions.isSearchable}
        options={[
          { value: OPEN_PICKER, label: t('labels.chooseBoxes') },
          ...(rowId ? [] : [chosenBoxes]),
          ...rowOptions.options,
        ]}
        value={rowId ?? CHOSEN_BOXES}
        onChange={changeScope}
      />
      <SelectField
        {...fieldProps}
        label={t('labels.format')}
        options={LABEL_FORMATS.map((option) => ({
          value: getFormatKey(option),
          label: `${t(`labels.papers.${option.paper}`)} · ${t(`labels.sizes.${option.size}`)}`,
        }))}
        value={getFormatKey(format)}
        onChange={changeFormat}
      />
    </FieldRow>
  );
}

function getFormatKey({ paper, size }: LabelFormat): string {
  return `${paper}/${size}`;
}
