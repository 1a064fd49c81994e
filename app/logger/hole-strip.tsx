import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { HapticPressable } from '@/components/controls/haptic-pressable';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout/row';
import { ScoreMark } from '@/components/rounds/score-mark';
import { createThemedStyles } from '@/components/theme';
import { ICON_SIZE, MIN_TARGET_SIZE, PAGE_MARGIN, RADIUS, SPACING } from '@/constants/layout';
import { joinDetails } from '@/lib/format/labels';
import { getPlayOrder } from '@/lib/golf/play-order';
import { findHole } from '@/lib/golf/round';

import { getHoleStatus, getHoleValues, type LoggerState } from './logger-state';
import { useLoggerDensity } from './use-logger-density';

type CellMark = 'empty' | 'draft' | 'attention' | 'score';

type HoleCellProps = {
  holeNumber: number;
  mark: CellMark;
  score: number;
  par: number;
  resetUsed: boolean;
  isCurrent: boolean;
  onOpenHole: (holeNumber: number) => void;
};

function getCellMark(state: LoggerState, holeNumber: number): CellMark {
  const status = getHoleStatus(state, holeNumber);
  if (status === 'failed' || status === 'invalid') return 'attention';
  if (findHole(state.round.entries, holeNumber)) return 'score';
  return status === 'untouched' ? 'empty' : 'draft';
}

// memo keeps a tap from rendering all 18 cells; the compiler does not cache the elements of a loop.
const HoleCell = memo(function HoleCell(props: HoleCellProps): ReactElement {
  const { holeNumber, mark, score, par, resetUsed, isCurrent, onOpenHole } = props;
  const styles = useStyles();
  const spokenMark = {
    empty: 'not logged',
    draft: 'draft',
    attention: 'needs attention',
    score: `score ${score}`,
  }[mark];
  return (
    <HapticPressable
      aria-label={joinDetails(`Hole ${holeNumber}`, spokenMark, resetUsed && 'Let It Go used')}
      aria-selected={isCurrent}
      onPress={() => onOpenHole(holeNumber)}
      style={[styles.cell, isCurrent && styles.currentCell]}
    >
      <Row gap={SPACING.xxs}>
        <AppText
          variant="axis"
          color={isCurrent ? 'primary' : undefined}
          style={isCurrent && styles.currentNumber}
        >
          {holeNumber}
        </AppText>
        {resetUsed && <Icon name="reset" size={10} isBold />}
      </Row>
      <View style={styles.mark}>
        {mark === 'score' && <ScoreMark score={score} par={par} />}
        {mark === 'draft' && <Icon name="edit" color="secondaryText" size={ICON_SIZE.sm - 2} />}
        {mark === 'attention' && <Icon name="alert" color="error" size={ICON_SIZE.md} />}
        {mark === 'empty' && <View style={styles.emptyDot} />}
      </View>
    </HapticPressable>
  );
});

type HoleStripProps = { state: LoggerState; onOpenHole: (holeNumber: number) => void };

/** Every hole in play order, scrolled to keep the open one centered. */
export function HoleStrip({ state, onOpenHole }: HoleStripProps): ReactElement {
  const styles = useStyles();
  const { captionGap } = useLoggerDensity();
  const scrollView = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const playOrder = getPlayOrder(state.round);
  const currentCenter = PAGE_MARGIN + (playOrder.indexOf(state.form.holeNumber) + 0.5) * MIN_TARGET_SIZE;
  const offset = Math.max(currentCenter - useSafeAreaFrame().width / 2, 0);

  useEffect(() => {
    scrollView.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      // The content has no width yet when the effect first runs.
      onContentSizeChange={() => scrollView.current?.scrollTo({ x: offset, animated: false })}
      style={styles.strip}
      contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingVertical: Math.max(captionGap, 1) }}
    >
      {playOrder.map((holeNumber) => {
        const { score, par, resetUsed } = getHoleValues(state, holeNumber);
        return (
          <HoleCell
            key={holeNumber}
            holeNumber={holeNumber}
            mark={getCellMark(state, holeNumber)}
            score={score}
            par={par}
            resetUsed={resetUsed}
            isCurrent={holeNumber === state.form.holeNumber}
            onOpenHole={onOpenHole}
          />
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.divider },
  cell: {
    width: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  currentCell: { backgroundColor: colors.primaryContainer },
  currentNumber: { fontWeight: '700' },
  mark: { height: 26, justifyContent: 'center' },
  emptyDot: { width: 3, height: 3, borderRadius: RADIUS.full, backgroundColor: colors.outline },
}));
