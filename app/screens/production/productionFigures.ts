import { NO_FIGURE } from '@/app/screens/reports/formatFigure';
import { formatNumber } from '@/locales/formatNumber';
import { i18n } from '@/locales/i18n';
import type { ProductionFigures } from '@/types/api';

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

/** Formats one figure with its unit. Ratios are shown to one decimal place; weights are exact. */
export function formatProductionFigure(figures: ProductionFigures, name: FigureName): string {
  const figure = figures[name];
  if (figure === undefined) return NO_FIGURE;

  const exactText = formatNumber(figure);
  const roundedText = formatNumber(Math.round(figure * 10) / 10);
  switch (name) {
    case 'survivalPercent':
      return i18n.t('production.percent', { value: roundedText });
    case 'meanDaysOnFarm':
      return roundedText;
    case 'meanWeightGainG':
      return i18n.t('shell.grams', { value: roundedText });
    case 'harvestedKg':
    case 'feedKg':
      return i18n.t('production.kilograms', { value: exactText });
    default:
      return exactText;
  }
}
