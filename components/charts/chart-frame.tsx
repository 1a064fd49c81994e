import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { CartesianChart, type CartesianChartRenderArg } from 'victory-native';

import { AppText } from '@/components/app-text';
import { createThemedStyles } from '@/components/theme';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';

import type { Axis, AxisTick } from './axis';
import { createPlotArea, PLOT_PADDING, type PlotArea } from './plot-area';

const X_LABEL_WIDTH = 140;
const X_AXIS_HEIGHT = 20;
const Y_LABEL_HEIGHT = 20;
const Y_KEYS: ('dot' | 'line')[] = ['dot', 'line'];

export type ChartDatum = { x: number; dot: number | null; line: number | null };
export type ChartCanvas = CartesianChartRenderArg<ChartDatum, 'dot' | 'line'>;

type ChartFrameProps = {
  data: ChartDatum[];
  height: number;
  xAxis: Axis;
  yAxis: Axis;
  /** The width of the y labels, and whether they precede the plot. */
  yLabels?: { width: number; side: 'left' | 'right' };
  accessibility: AccessibilityProps & { 'aria-label': string };
  renderCanvas: (canvas: ChartCanvas) => ReactNode;
  /** Native views above the canvas. */
  renderOverlay?: (plot: PlotArea) => ReactNode;
};

function XLabel({ tick, plot }: { tick: AxisTick; plot: PlotArea }): ReactElement {
  const styles = useStyles();
  const x = plot.getX(tick.value);
  // A long label at either end is aligned with the edge, where centering would clip it.
  const isLong = tick.label.length > 2;
  const isFirst = isLong && x <= PLOT_PADDING;
  const isLast = isLong && x >= plot.width - PLOT_PADDING;
  const centeredLeft = isLast ? plot.width - X_LABEL_WIDTH : x - X_LABEL_WIDTH / 2;
  return (
    <AppText
      variant="axis"
      align={isFirst ? 'left' : isLast ? 'right' : 'center'}
      style={[styles.xLabel, { top: plot.height + SPACING.xs, left: isFirst ? 0 : centeredLeft }]}
    >
      {tick.label}
    </AppText>
  );
}

/**
 * The grid, labels and victory-native canvas of every cartesian chart, at the width of the page. The
 * labels are native text, so they use the system font and follow its size.
 */
export function ChartFrame(props: ChartFrameProps): ReactElement {
  const { data, height, xAxis, yAxis, accessibility, renderCanvas, renderOverlay } = props;
  const yLabels = props.yLabels ?? { width: 36, side: 'right' };
  const styles = useStyles();
  const width = useSafeAreaFrame().width - 2 * PAGE_MARGIN - yLabels.width;
  const plot = createPlotArea(width, height, xAxis.domain, yAxis.domain);
  // A canvas is slow to create, so it mounts in a background render after the screen has painted.
  const isCanvasMounted = useDeferredValue(true, false);
  const isLeft = yLabels.side === 'left';

  return (
    <View
      accessible
      accessibilityRole="image"
      {...accessibility}
      style={{ height: height + X_AXIS_HEIGHT, marginTop: SPACING.xs }}
    >
      {yAxis.ticks.map(({ value, label }) => (
        <View key={value} style={[styles.gridRow, isLeft && styles.reversed, { top: plot.getY(value) }]}>
          <View style={styles.gridLine} />
          <AppText variant="axis" align={yLabels.side} style={{ width: yLabels.width }}>
            {label}
          </AppText>
        </View>
      ))}
      <View style={{ width, height, marginLeft: isLeft ? yLabels.width : 0 }}>
        <View style={[StyleSheet.absoluteFill, styles.canvas]}>
          {isCanvasMounted && (
            <CartesianChart
              data={data}
              xKey="x"
              yKeys={Y_KEYS}
              domain={{ x: xAxis.domain, y: yAxis.domain }}
              padding={PLOT_PADDING}
              explicitSize={{ width, height }}
              yAxis={[{ tickCount: 0, lineWidth: 0 }]}
              // Children are clipped to the domain, which would cut the marks on its edge in half.
              renderOutside={renderCanvas}
            >
              {() => null}
            </CartesianChart>
          )}
        </View>
        {xAxis.ticks.map((tick) => (
          <XLabel key={tick.value} tick={tick} plot={plot} />
        ))}
        {renderOverlay?.(plot)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gridRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: Y_LABEL_HEIGHT,
    marginTop: -Y_LABEL_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  reversed: { flexDirection: 'row-reverse' },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.divider },
  canvas: { pointerEvents: 'none' },
  xLabel: { position: 'absolute', width: X_LABEL_WIDTH },
}));
