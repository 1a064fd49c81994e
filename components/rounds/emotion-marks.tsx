import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/components/theme';
import type { ColorToken } from '@/constants/colors';
import { EMOTIONS, type Emotion } from '@/lib/golf/hole';

const EMOTION_COLORS: Record<Emotion, ColorToken> = {
  locked_in: 'primary',
  calm: 'chartPoint',
  neutral: 'outline',
  frustrated: 'error',
};

const createCirclePath = (radius: number): string =>
  `m${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

/** Relative path data from the center of a mark: a diamond, a dot, a ring and a triangle. */
const SHAPE_BUILDERS: Record<Emotion, (radius: number) => string> = {
  locked_in: (radius) => `m0 ${-radius}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}z`,
  calm: (radius) => createCirclePath(0.75 * radius),
  neutral: (radius) => createCirclePath(0.68 * radius),
  frustrated: (radius) =>
    `m${-0.9 * radius} ${-0.75 * radius}h${1.8 * radius}l${-0.9 * radius} ${1.6 * radius}z`,
};

export type EmotionMark = { emotion: Emotion; x: number; y: number };

type EmotionMarksProps = { marks: EmotionMark[]; radius: number; width: number; height: number };

/** Draws any number of marks with at most four paths, which keeps long lists of rounds fast. */
export function EmotionMarks({ marks, radius, width, height }: EmotionMarksProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height}>
      {EMOTIONS.map((emotion) => {
        const shape = SHAPE_BUILDERS[emotion](radius);
        const path = marks
          .map((mark) => (mark.emotion === emotion ? `M${mark.x} ${mark.y}${shape}` : ''))
          .join('');
        const color = colors[EMOTION_COLORS[emotion]];
        const paint =
          emotion === 'neutral' ? { fill: 'none', stroke: color, strokeWidth: 1.1 } : { fill: color };
        return path === '' ? null : <Path key={emotion} d={path} {...paint} />;
      })}
    </Svg>
  );
}

type EmotionStripProps = { holes: { emotion: Emotion }[]; cellSize?: number };

/** One mark per hole, in a line. */
export function EmotionStrip({ holes, cellSize = 12 }: EmotionStripProps): ReactElement {
  const marks = holes.map(({ emotion }, index) => ({
    emotion,
    x: (index + 0.5) * cellSize,
    y: cellSize / 2,
  }));
  return (
    <View aria-hidden>
      <EmotionMarks
        marks={marks}
        radius={0.42 * cellSize}
        width={holes.length * cellSize}
        height={cellSize}
      />
    </View>
  );
}
