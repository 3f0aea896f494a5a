import { formatNumber } from '@/locales/formatNumber';
import { i18n } from '@/locales/i18n';
import type { ProductionFigures } from '@/types/api';

import { NO_FIGURE } from '../formatFigure';

export type FigureName = keyof ProductionFigures;

export const COUNT_FIGURES: FigureName[] = [
  'stockedCount',
  'harvestedCount',
  'diedCount',
  'survivalPercent',
];

export const GROWTH_FIGURES: FigureName[] = [
  'harvestedKg',
  'feedKg',
  'meanDaysOnFarm',
  'meanWeightGainG',
];

/** Formats one figure with its unit. It never rounds: the server has. */
export function formatProductionFigure(figures: ProductionFigures, name: FigureName): string {
  const figure = figures[name];
  if (figure === undefined) return NO_FIGURE;

  const value = formatNumber(figure);
  switch (name) {
    case 'survivalPercent':
      return i18n.t('production.percent', { value });

    case 'meanWeightGainG':
      return i18n.t('shell.grams', { value });
    case 'harvestedKg':
    case 'feedKg':
      return i18n.t('production.kilograms', { value });
    default:
      return value;
  }
}
