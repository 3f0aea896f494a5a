import type { LineChartDotRenderProps } from 'react-native-chart-kit/v2';
import { Circle, Line } from 'react-native-svg';

import type { ReportBucket } from '@/types/api';

type MarkStyle = {
  rangeColor: string;
  meanColor: string;
  outOfRangeColor: string;
  outlineColor: string;
  meanRadius: number;
};

/**
 * Returns a `renderDot` that draws a min-max bar and a mean dot for each bucket. The chart gives
 * a dot only its own position, so the `max` series must precede the `min` series.
 */
export function createMarkRenderer(buckets: ReportBucket[], style: MarkStyle) {
  const maxYByIndex = new Map<number, number>();

  return function renderMark(dot: LineChartDotRenderProps<ReportBucket>) {
    const { seriesKey, dataIndex, x, y } = dot;
    if (seriesKey === 'max') {
      maxYByIndex.set(dataIndex, y);
      return null;
    }
    if (seriesKey === 'min') {
      const bar = { x1: x, x2: x, y1: maxYByIndex.get(dataIndex), y2: y };
      return <Line {...bar} stroke={style.rangeColor} strokeWidth={6} strokeLinecap="round" />;
    }
    return buckets[dataIndex]?.outOfRangeCount ? (
      <Circle cx={x} cy={y} r={4.5} fill={style.outOfRangeColor} stroke={style.outlineColor} />
    ) : (
      <Circle cx={x} cy={y} r={style.meanRadius} fill={style.meanColor} />
    );
  };
}
