import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { createThemedStyles, useTheme } from '@/components/theme';
import { RADIUS } from '@/constants/layout';

import { CYCLE_DURATION_MS } from './breathing-schedule';
import { createOutlinePath, getBallPosition, getBreathLevel, getSideLength } from './square-geometry';

const CORNER_RADIUS = 36;
const BALL_SIZE = 18;
const CANVAS_MARGIN = 4;

/** The scale of each translucent layer with empty and with full lungs. */
const LAYER_SCALES = [
  [0.56, 0.9],
  [0.5, 0.72],
  [0.44, 0.54],
];

const AnimatedPath = Animated.createAnimatedComponent(Path);

type AnimationProps = { size: number; elapsedMs: SharedValue<number> };

/** Expands with the breath. With Reduce Motion it keeps its size and brightens instead. */
function BreathLayer({ size, elapsedMs, scales }: AnimationProps & { scales: number[] }): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const layerStyle = useAnimatedStyle(() => {
    const level = getBreathLevel(elapsedMs.get());
    return {
      opacity: interpolate(level, [0, 1], [0.05, 0.1]),
      transform: [{ scale: isMotionReduced ? scales[1] : interpolate(level, [0, 1], scales) }],
    };
  });
  return <Animated.View style={[styles.layer, { width: size, height: size }, layerStyle]} />;
}

/** The outline, and a ball that draws it again during each cycle. */
function Track({ size, elapsedMs, hasBall }: AnimationProps & { hasBall: boolean }): ReactElement {
  const styles = useStyles();
  const stroke = useTheme().colors.onDeepSurface;
  const square = { halfSide: size / 2, cornerRadius: CORNER_RADIUS };
  const perimeter = 4 * getSideLength(square);
  const canvasSize = size + 2 * CANVAS_MARGIN;
  const outline = { d: createOutlinePath(square), fill: 'none', stroke };

  const trailProps = useAnimatedProps(() => {
    const cycleFraction = (elapsedMs.get() % CYCLE_DURATION_MS) / CYCLE_DURATION_MS;
    return {
      strokeDashoffset: perimeter * (1 - cycleFraction),
      // The trail fades just before it restarts with the next cycle.
      strokeOpacity: interpolate(cycleFraction, [0, 0.94, 1], [1, 1, 0]),
    };
  });
  const ballStyle = useAnimatedStyle(() => {
    const { x, y } = getBallPosition(square, elapsedMs.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <>
      <View style={styles.canvas}>
        <Svg
          width={canvasSize}
          height={canvasSize}
          viewBox={`${-canvasSize / 2} ${-canvasSize / 2} ${canvasSize} ${canvasSize}`}
        >
          <Path {...outline} strokeWidth={1.5} strokeOpacity={0.3} />
          {hasBall && (
            <AnimatedPath
              {...outline}
              strokeWidth={3}
              strokeLinecap="round"
              strokeDasharray={[perimeter, perimeter]}
              animatedProps={trailProps}
            />
          )}
        </Svg>
      </View>
      {hasBall && <Animated.View style={[styles.ball, ballStyle]} />}
    </>
  );
}

type BreathingSquareProps = PropsWithChildren<AnimationProps & { isComplete: boolean }>;

/** The breathing box, with `children` at its center. */
export function BreathingSquare({
  size,
  elapsedMs,
  isComplete,
  children,
}: BreathingSquareProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={[styles.square, { width: size, height: size }]}>
      {LAYER_SCALES.map((scales) => (
        <BreathLayer key={scales[0]} size={size} elapsedMs={elapsedMs} scales={scales} />
      ))}
      <Track size={size} elapsedMs={elapsedMs} hasBall={!isComplete && !isMotionReduced} />
      <View>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  square: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute' },
  layer: { position: 'absolute', borderRadius: CORNER_RADIUS, backgroundColor: colors.onDeepSurface },
  ball: {
    position: 'absolute',
    width: BALL_SIZE,
    height: BALL_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onDeepSurface,
  },
}));
