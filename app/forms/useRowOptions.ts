import { useTranslation } from 'react-i18next';

import type { Row } from '@/types/api';

const MAX_UNSEARCHABLE_ROW_COUNT = 12;

/** Returns the props of a `SelectField` that chooses one of `rows`. */
export function useRowOptions(rows: Row[]) {
  const { t } = useTranslation();
  return {
    options: rows.map(({ id, name }) => ({ value: id, label: t('layout.rowTitle', { name }) })),
    isSearchable: rows.length > MAX_UNSEARCHABLE_ROW_COUNT,
  };
}
