import type { ReactElement } from 'react';

import { EmotionMarks } from '@/components/rounds/emotion-marks';
import { useTheme } from '@/components/theme';
import { EMOTION_LABELS } from '@/lib/format/labels';
import { EMOTIONS, MOOD_VALUES } from '@/lib/golf/hole';
import { getPlayOrder } from '@/lib/golf/play-order';
import { findHole, type Round } from '@/lib/golf/round';
import type { MoodPoint } from '@/lib/stats/insights';

import { AverageLine } from './average-line';
import type { Axis } from './axis';
import { ChartFrame } from './chart-frame';

const MOOD_AXIS: Axis = {
  domain: [MOOD_VALUES.frustrated, MOOD_VALUES.locked_in],
  ticks: EMOTIONS.map((emotion) => ({ value: MOOD_VALUES[emotion], label: EMOTION_LABELS[emotion] })),
};

/** Each hole's emotion under the moving average, in play order. An unlogged hole breaks the line. */
export function MoodChart({ round, points }: { round: Round; points: MoodPoint[] }): ReactElement {
  const { colors } = useTheme();
  const playOrder = getPlayOrder(round);
  const data = playOrder.map((holeNumber, x) => ({
    x,
    dot: null,
    line: findHole(points, holeNumber)?.movingAverage ?? null,
  }));
  const holeTicks = playOrder
    .map((holeNumber, value) => ({ value, label: String(holeNumber) }))
    .filter(({ value }) => round.holeCount === 9 || value === 0 || value % 3 === 2);
  const spokenHoles = round.entries.map(
    (entry) => `hole ${entry.holeNumber} ${EMOTION_LABELS[entry.emotion]}`,
  );

  return (
    <ChartFrame
      data={data}
      height={132}
      xAxis={{ domain: [0, playOrder.length - 1], ticks: holeTicks }}
      yAxis={MOOD_AXIS}
      yLabels={{ width: 68, side: 'left' }}
      accessibility={{ 'aria-label': `Mood by hole: ${spokenHoles.join(', ')}.` }}
      renderCanvas={(canvas) => <AverageLine canvas={canvas} colors={colors} isAnimated />}
      renderOverlay={({ width, height, getX, getY }) => (
        <EmotionMarks
          width={width}
          height={height}
          radius={5}
          marks={round.entries.map(({ holeNumber, emotion }) => ({
            emotion,
            x: getX(playOrder.indexOf(holeNumber)),
            y: getY(MOOD_VALUES[emotion]),
          }))}
        />
      )}
    />
  );
}
