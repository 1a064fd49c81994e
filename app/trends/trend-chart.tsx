import { useState, type ReactElement } from 'react';
import { Scatter } from 'victory-native';

import { AverageLine } from '@/components/charts/average-line';
import { computeValueAxis } from '@/components/charts/axis';
import { ChartFrame, type ChartCanvas } from '@/components/charts/chart-frame';
import { useTheme } from '@/components/theme';
import { formatDate } from '@/lib/format/dates';
import type { Round } from '@/lib/golf/round';
import { useHaptics, useToday } from '@/lib/services/contexts';
import type { SeriesPoint } from '@/lib/stats/series';

import { ChartCursor } from './chart-cursor';
import { computeDateAxis } from './date-axis';
import { RoundReadout } from './round-readout';
import type { SeriesDefinition } from './series-definitions';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Marks shrink as rounds accumulate, so that a long history stays legible. */
function getMarkSizes(pointCount: number): { dotRadius: number; strokeWidth: number } {
  if (pointCount <= 12) return { dotRadius: 3.5, strokeWidth: 2.25 };
  if (pointCount <= 60) return { dotRadius: 2.6, strokeWidth: 2.25 };
  return pointCount <= 250 ? { dotRadius: 1.6, strokeWidth: 1.5 } : { dotRadius: 0.8, strokeWidth: 0.75 };
}

type TrendChartProps = {
  /** Two or more points, each with its round. */
  points: (SeriesPoint & { round: Round })[];
  definition: SeriesDefinition;
  /** The headline chart is taller and starts with its latest round selected. */
  isHeadline: boolean;
};

/** A dot per round under the rolling average, and a read-out of the selected round. */
export function TrendChart({ points, definition, isHeadline }: TrendChartProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const triggerHaptic = useHaptics();
  const [selectedRoundId, setSelectedRoundId] = useState<string | null>(null);

  const { title, formatValue, readoutLabel, scale } = definition;
  const lastIndex = points.length - 1;
  const values = points.map((point) => point.value);
  const data = points.map(({ value, rollingAverage }, x) => ({ x, dot: value, line: rollingAverage }));
  const xAxis = computeDateAxis(points.map((point) => point.round.date));
  const yAxis = computeValueAxis([...values, ...points.map((point) => point.rollingAverage)], scale);
  const summary =
    `${title} over ${points.length} rounds, from ${formatDate(points[0].round.date, today)} to ` +
    `${formatDate(points[lastIndex].round.date, today)}. The rolling average went from ` +
    `${formatValue(points[0].rollingAverage)} to ${formatValue(points[lastIndex].rollingAverage)}.`;

  const { dotRadius, strokeWidth } = getMarkSizes(points.length);
  const renderCanvas = (canvas: ChartCanvas): ReactElement => (
    <>
      <Scatter points={canvas.points.dot} radius={dotRadius} color={colors.chartPoint} />
      <AverageLine canvas={canvas} colors={colors} strokeWidth={strokeWidth} />
    </>
  );

  const touchedIndex = points.findIndex((point) => point.roundId === selectedRoundId);
  const selectedIndex = touchedIndex >= 0 ? touchedIndex : isHeadline ? lastIndex : null;
  const selected = selectedIndex === null ? null : points[selectedIndex];

  function selectIndex(index: number): void {
    if (index === touchedIndex || index < 0 || index > lastIndex) return;
    triggerHaptic('selection');
    setSelectedRoundId(points[index].roundId);
  }

  return (
    <>
      <ChartFrame
        data={data}
        height={isHeadline ? 156 : 108}
        xAxis={xAxis}
        yAxis={yAxis}
        accessibility={{
          'aria-label': summary,
          // iOS maps accessibilityRole "adjustable" to its trait, but not the equivalent role "slider".
          accessibilityRole: 'adjustable',
          'aria-valuetext': selected
            ? `${formatDate(selected.round.date, today)}: ${formatValue(selected.value)}`
            : undefined,
          accessibilityActions: ADJUST_ACTIONS,
          onAccessibilityAction: ({ nativeEvent }) =>
            selectIndex(
              selectedIndex === null
                ? lastIndex
                : selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
            ),
        }}
        renderCanvas={renderCanvas}
        renderOverlay={(plot) => (
          <ChartCursor
            plot={plot}
            values={values}
            selectedIndex={selectedIndex}
            onSelectIndex={selectIndex}
          />
        )}
      />
      {selected && (
        <RoundReadout
          round={selected.round}
          valueText={readoutLabel && `${readoutLabel} ${formatValue(selected.value)}`}
        />
      )}
    </>
  );
}
