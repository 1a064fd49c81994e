import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { EmotionStrip } from '@/components/rounds/emotion-marks';
import { ScoreMark } from '@/components/rounds/score-mark';
import { ICON_SIZE } from '@/constants/layout';
import { formatNumber } from '@/lib/format/numbers';
import type { HoleEntry } from '@/lib/golf/hole';
import type { Totals } from '@/lib/stats/totals';

type ScorecardRow = {
  label: string;
  renderEntry: (entry: HoleEntry) => ReactElement | false;
  /** Receives the logged holes of one nine, of which there is at least one. */
  formatTotal?: (totals: Totals) => string;
};

export function Numeral({ value, isMuted }: { value: string | number; isMuted?: boolean }): ReactElement {
  return (
    <AppText variant="smallNumeral" color={isMuted ? 'secondaryText' : 'text'} maxScale={1.1}>
      {value}
    </AppText>
  );
}

/** The rows below the hole numbers. */
export const SCORECARD_ROWS: ScorecardRow[] = [
  {
    label: 'Par',
    renderEntry: (entry) => <Numeral value={entry.par} />,
    formatTotal: (totals) => String(totals.score - totals.toPar),
  },
  {
    label: 'Score',
    renderEntry: (entry) => <ScoreMark score={entry.score} par={entry.par} />,
    formatTotal: (totals) => String(totals.score),
  },
  {
    label: 'Putts',
    renderEntry: (entry) => <Numeral value={entry.putts} />,
    formatTotal: (totals) => String(totals.putts),
  },
  {
    label: 'Commit',
    renderEntry: (entry) => <Numeral value={entry.commitment} />,
    formatTotal: (totals) => formatNumber(totals.commitmentSum / totals.loggedHoleCount, 1),
  },
  {
    label: 'Routine',
    renderEntry: (entry) =>
      entry.routineDone ? (
        <Icon name="check" color="text" size={ICON_SIZE.sm} />
      ) : (
        <Numeral value="–" isMuted />
      ),
    formatTotal: (totals) => String(totals.routineCount),
  },
  { label: 'Mood', renderEntry: (entry) => <EmotionStrip holes={[entry]} cellSize={14} /> },
];

/** Shown only for a nine in which the breathing reset was used. */
export const RESET_ROW: ScorecardRow = {
  label: 'Let It Go',
  renderEntry: (entry) => entry.resetUsed && <Icon name="reset" size={ICON_SIZE.sm} />,
};
