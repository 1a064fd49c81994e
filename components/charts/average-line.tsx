import type { ReactElement } from 'react';
import { Area, Line } from 'victory-native';

import type { Palette } from '@/constants/colors';

import type { ChartCanvas } from './chart-frame';

const TRANSITION = { type: 'timing', duration: 300 } as const;

type AverageLineProps = { canvas: ChartCanvas; colors: Palette; strokeWidth?: number; isAnimated?: boolean };

/** The smoothed `line` values of a chart, over a tinted area. */
export function AverageLine({
  canvas,
  colors,
  strokeWidth = 2.25,
  isAnimated,
}: AverageLineProps): ReactElement {
  const curve = {
    points: canvas.points.line,
    curveType: 'monotoneX',
    animate: isAnimated ? TRANSITION : undefined,
  } as const;
  return (
    <>
      <Area {...curve} y0={canvas.chartBounds.bottom} color={colors.chartPoint} opacity={0.14} />
      <Line
        {...curve}
        color={colors.primary}
        strokeWidth={strokeWidth}
        strokeCap="round"
        strokeJoin="round"
      />
    </>
  );
}
