import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/components/theme';

/** A blank scorecard with its first marks and a pencil. */
export function ScorecardIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={240} height={150}>
      <G transform="rotate(-4 120 75)" fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Rect x={20} y={20} width={190} height={110} rx={12} fill={colors.surface} stroke={colors.outline} />
        <Path d="M20 56H210M20 93H210M58 20V130M96 20V130M134 20V130M172 20V130" stroke={colors.divider} />
        <Path
          d="M33 38H45M71 38H83M109 38H121M147 38H159M185 38H197"
          stroke={colors.outline}
          strokeWidth={2}
        />
        <Circle cx={39} cy={74.5} r={10} stroke={colors.primary} strokeWidth={1.5} />
        <Rect x={67} y={64.5} width={20} height={20} rx={2} stroke={colors.outline} strokeWidth={1.5} />
        <Path d="M39 104L46 111L39 118L32 111Z" fill={colors.primary} />
        <Circle cx={77} cy={111} r={5} fill={colors.chartPoint} />
        <G transform="translate(118 78) rotate(-28)" stroke={colors.primary} strokeWidth={1.5}>
          <Path d="M0 0L18 -6H112V6H18Z" fill={colors.primaryContainer} />
          <Path d="M18 -6V6M0 0L6 -2V2Z" fill={colors.primary} />
        </G>
      </G>
    </Svg>
  );
}
