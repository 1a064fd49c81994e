import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { PLOT_PADDING, type PlotArea } from '@/components/charts/plot-area';
import { createThemedStyles } from '@/components/theme';
import { RADIUS } from '@/constants/layout';

const MARKER_SIZE = 12;

/** The distance in points at which a drag is assigned to the chart or to the scroll view. */
const DRAG_THRESHOLD = 8;

type ChartCursorProps = {
  plot: PlotArea;
  values: number[];
  selectedIndex: number | null;
  onSelectIndex: (index: number) => void;
};

/** Marks the selected round, and selects the nearest one on a tap or a horizontal drag. */
export function ChartCursor({ plot, values, selectedIndex, onSelectIndex }: ChartCursorProps): ReactElement {
  const styles = useStyles();

  function selectNearest({ x }: { x: number }): void {
    const fraction = (x - PLOT_PADDING) / (plot.width - 2 * PLOT_PADDING);
    onSelectIndex(Math.round(Math.min(Math.max(fraction, 0), 1) * (values.length - 1)));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(selectNearest)
    .onUpdate(selectNearest);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .maxDuration(5000)
    .onStart(selectNearest);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {selectedIndex !== null && (
          <View style={[styles.line, { left: plot.getX(selectedIndex) - 0.5 }]}>
            <View style={[styles.marker, { top: plot.getY(values[selectedIndex]) - MARKER_SIZE / 2 }]} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    alignItems: 'center',
    backgroundColor: colors.text,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
}));
