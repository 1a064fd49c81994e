import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { CellStrip } from '@/components/insights/cell-strip';
import { Figure } from '@/components/layout/figure';
import { Fill, Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import type { SeriesPoint } from '@/lib/stats/series';
import { ROUTINE_STREAK_PERCENT, type RoutineStreak } from '@/lib/stats/trends';

const MAX_CELL_COUNT = 20;

type RoutineStreakCardProps = {
  streak: RoutineStreak;
  routinePoints: SeriesPoint[];
};

export function RoutineStreakCard({ streak, routinePoints }: RoutineStreakCardProps): ReactElement {
  const cells = routinePoints
    .slice(-MAX_CELL_COUNT)
    .map(({ value }) => ({ isFilled: value >= ROUTINE_STREAK_PERCENT }));
  const filledCount = cells.filter((cell) => cell.isFilled).length;
  const sample = `${filledCount} of your last ${cells.length} rounds`;
  return (
    <Section title="Routine streak">
      <Row>
        <Fill>
          <Figure label="Current" value={String(streak.current)} isLarge />
        </Fill>
        <Fill>
          <Figure label="Longest" value={String(streak.longest)} isLarge />
        </Fill>
      </Row>
      <CellStrip cells={cells} color="primary" spokenSummary={`${sample} counted toward a streak.`} />
      <AppText variant="small">
        Rounds in a row with your routine on {ROUTINE_STREAK_PERCENT}% of holes or more. {sample} counted.
      </AppText>
    </Section>
  );
}
