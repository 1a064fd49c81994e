import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { useTheme } from '@/components/theme';

const HEIGHT = 200;
const GREEN_PATH = 'M-74 -4C-72 -22 -36 -24 2 -22C44 -20 76 -12 75 2C74 18 34 24 -6 22C-44 20 -76 14 -74 -4Z';
const CONTOUR_SCALES = [1.45, 1.9, 2.35, 2.85, 3.4];

/** A putting green inside its contour lines, as wide as the screen. */
export function GreenIllustration(): ReactElement {
  const { colors } = useTheme();
  const { width } = useSafeAreaFrame();
  return (
    <Svg width={width} height={HEIGHT}>
      <G transform={`translate(${0.56 * width} 112)`} fill="none" stroke={colors.chartPoint}>
        {CONTOUR_SCALES.map((scale, index) => (
          <Path
            key={scale}
            d={GREEN_PATH}
            transform={`rotate(${-0.9 * index}) scale(${scale})`}
            strokeWidth={1 / scale}
            opacity={0.8 - 0.15 * index}
          />
        ))}
        <Path d={GREEN_PATH} fill={colors.primaryContainer} />
        <Path d={GREEN_PATH} transform="scale(0.55)" strokeWidth={1.5} opacity={0.3} />
        <Ellipse rx={6} ry={2.5} fill={colors.primary} stroke="none" />
        <Path d="M0 -92L34 -80L0 -67Z" fill={colors.error} stroke="none" />
        <Path d="M0 0V-92" stroke={colors.primary} strokeWidth={2} strokeLinecap="round" />
        <Circle cx={-38} cy={7} r={4} fill={colors.surface} stroke={colors.primary} strokeWidth={1.25} />
      </G>
    </Svg>
  );
}
