import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { StartRoundButton } from '@/app/round-actions/start-round-button';
import { EmptyState } from '@/components/layout/empty-state';
import { useTheme } from '@/components/theme';

const PROGRESS_MESSAGES = ['None finished yet.', 'One down, two to go.', 'Two down, one to go.'];
const DOTS = [
  { x: 10, y: 92 },
  { x: 140, y: 58 },
  { x: 270, y: 16 },
];

function ProgressIllustration({ roundCount }: { roundCount: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={280} height={108}>
      {DOTS.slice(1).map(({ x, y }, index) => {
        const start = DOTS[index];
        const middleX = (start.x + x) / 2;
        const stroke =
          index + 1 < roundCount
            ? { stroke: colors.primary, strokeWidth: 2.25 }
            : { stroke: colors.outline, strokeWidth: 1.25, strokeDasharray: '3 5' };
        return (
          <Path
            key={x}
            d={`M${start.x} ${start.y}C${middleX} ${start.y} ${middleX} ${y} ${x} ${y}`}
            fill="none"
            {...stroke}
          />
        );
      })}
      {DOTS.map(({ x, y }, index) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={7}
          fill={index < roundCount ? colors.primary : colors.background}
          stroke={index < roundCount ? colors.primary : colors.outline}
          strokeWidth={1.25}
        />
      ))}
    </Svg>
  );
}

/** Shown under three completed rounds. */
export function TrendsProgress({ completedRoundCount }: { completedRoundCount: number }): ReactElement {
  return (
    <EmptyState
      illustration={<ProgressIllustration roundCount={completedRoundCount} />}
      title="Play 3 rounds to see trends."
      message={`${PROGRESS_MESSAGES[completedRoundCount]} Then you will see how your commitment, routine and scoring move together.`}
    >
      <StartRoundButton variant="outlined" />
    </EmptyState>
  );
}
