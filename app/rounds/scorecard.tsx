import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { HapticPressable } from '@/components/controls/haptic-pressable';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout/row';
import { createThemedStyles } from '@/components/theme';
import { ICON_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { EMOTION_LABELS, formatRoutine, joinDetails } from '@/lib/format/labels';
import { formatCount } from '@/lib/format/numbers';
import type { HoleEntry } from '@/lib/golf/hole';
import { getPlayOrder } from '@/lib/golf/play-order';
import { findHole, type RoundDetail } from '@/lib/golf/round';
import { computeTotals } from '@/lib/stats/totals';

import { Numeral, RESET_ROW, SCORECARD_ROWS } from './scorecard-rows';

function describeEntry(entry: HoleEntry | undefined): string {
  if (!entry) return 'not logged';
  return [
    `par ${entry.par}`,
    `score ${entry.score}`,
    formatCount(entry.putts, 'putt'),
    `commitment ${entry.commitment}`,
    formatRoutine(entry),
    EMOTION_LABELS[entry.emotion],
    ...(entry.resetUsed ? ['Let It Go used'] : []),
  ].join(', ');
}

/** One column of cells, with a hairline between them. */
function Cells({ contents, isLabel }: { contents: ReactNode[]; isLabel?: boolean }): ReactElement[] {
  const styles = useStyles();
  return contents.map((content, index) => (
    <View key={index} style={[styles.cell, isLabel && styles.labelCell, index > 0 && styles.ruled]}>
      {content}
    </View>
  ));
}

type ScorecardProps = { round: RoundDetail; onEditHole: (holeNumber: number) => void };

function Nine({ round, holeNumbers, onEditHole }: ScorecardProps & { holeNumbers: number[] }): ReactElement {
  const styles = useStyles();
  const entries = round.entries.filter((entry) => holeNumbers.includes(entry.holeNumber));
  const rows = entries.some((entry) => entry.resetUsed) ? [...SCORECARD_ROWS, RESET_ROW] : SCORECARD_ROWS;
  const totals = computeTotals(entries);
  const totalTitle = holeNumbers[0] === 1 ? 'Out' : 'In';
  const totalTexts = rows.map((row) => (entries.length > 0 && row.formatTotal?.(totals)) || '');
  const spokenTotals = rows.map((row, index) => totalTexts[index] && `${row.label} ${totalTexts[index]}`);
  const labels = ['Hole', ...rows.map((row) => row.label)];

  return (
    <Row gap={0} style={styles.card}>
      <View aria-hidden style={styles.labelColumn}>
        <Cells
          isLabel
          contents={labels.map((label) => (
            <AppText key={label} variant="tableCaption">
              {label}
            </AppText>
          ))}
        />
      </View>
      {holeNumbers.map((holeNumber) => {
        const entry = findHole(entries, holeNumber);
        const hasDraft = findHole(round.drafts, holeNumber) !== undefined;
        const heading = hasDraft ? (
          <Icon name="edit" color="error" size={ICON_SIZE.sm - 2} />
        ) : (
          <Numeral value={holeNumber} isMuted />
        );
        return (
          <HapticPressable
            key={holeNumber}
            aria-label={joinDetails(
              `Edit hole ${holeNumber}`,
              describeEntry(entry),
              hasDraft && 'unfinished edit',
            )}
            onPress={() => onEditHole(holeNumber)}
            style={styles.holeColumn}
          >
            <Cells contents={[heading, ...rows.map((row) => (entry ? row.renderEntry(entry) : null))]} />
          </HapticPressable>
        );
      })}
      <View accessible aria-label={joinDetails(totalTitle, ...spokenTotals)} style={styles.totalColumn}>
        <Cells
          contents={[totalTitle, ...totalTexts].map((text, index) => (
            <Numeral key={index} value={text} isMuted={index === 0} />
          ))}
        />
      </View>
    </Row>
  );
}

/** One card per nine, in play order. A hole's whole column is its tap target. */
export function Scorecard({ round, onEditHole }: ScorecardProps): ReactElement {
  const styles = useStyles();
  const playOrder = getPlayOrder(round);
  const nines = [playOrder.slice(0, 9), playOrder.slice(9)].filter((nine) => nine.length > 0);
  return (
    <View style={styles.scorecard}>
      {nines.map((holeNumbers) => (
        <Nine
          key={holeNumbers[0]}
          round={round}
          holeNumbers={holeNumbers}

          onEditHole={onEditHole}
        />
      ))}
      <AppText variant="small" align="center">
        Tap a hole to edit it.{round.drafts.length > 0 && ' A pencil marks an unfinished edit.'}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scorecard: { gap: SPACING.md, marginBottom: SPACING.xl },
  card: {
    marginHorizontal: -SPACING.sm,
    paddingLeft: SPACING.sm + 2,
    paddingRight: SPACING.sm - 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  labelColumn: { width: 54 },
  holeColumn: { flex: 1 },
  totalColumn: { width: 32 },
  cell: { height: 31, alignItems: 'center', justifyContent: 'center' },
  labelCell: { alignItems: 'flex-start' },
  ruled: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
