import { fontFamilies, useColors } from './theme';

export const CHART_FONT_SIZE = 12;

/** Returns the `theme` prop of a react-native-chart-kit chart. */
export function useChartTheme() {
  const colors = useColors();
  return {
    background: colors.background,
    plotBackground: colors.background,
    grid: colors.border,
    axis: colors.controlBorder,
    text: colors.text,
    mutedText: colors.textSecondary,
    typography: { fontFamily: fontFamilies.medium, axisLabelSize: CHART_FONT_SIZE },
    tooltip: {
      background: colors.selected,
      border: colors.selected,
      text: colors.onBrand,
      mutedText: colors.onBrand,
      fontSize: CHART_FONT_SIZE,
      labelFontSize: CHART_FONT_SIZE,
    },
  };
}
