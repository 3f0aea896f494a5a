import { useTranslation } from 'react-i18next';

import { StatGrid, type Stat } from '@/components/StatGrid';
import type { ProductionFigures } from '@/types/api';

import {
  COUNT_FIGURES,
  formatProductionFigure,
  GROWTH_FIGURES,
  type FigureName,
} from './productionFigures';

export function FigureGrids({ figures }: { figures: ProductionFigures }) {
  const { t } = useTranslation();
  const buildStat = (name: FigureName): Stat => ({
    label: t(`production.figures.${name}`),
    value: formatProductionFigure(figures, name),
    color: name === 'diedCount' && figures.diedCount > 0 ? 'danger' : undefined,
  });

  return (
    <>
      <StatGrid stats={COUNT_FIGURES.map(buildStat)} />
      <StatGrid stats={GROWTH_FIGURES.map(buildStat)} columnCount={2} />
    </>
  );
}
