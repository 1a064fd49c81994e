import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/app-text';
import { HapticPressable } from '@/components/controls/haptic-pressable';
import { RoundRow } from '@/components/rounds/round-row';
import { createThemedStyles } from '@/components/theme';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { Round } from '@/lib/golf/round';

type SwipeableRoundRowProps = { round: Round; onDelete: (round: Round) => void };

export function SwipeableRoundRow({ round, onDelete }: SwipeableRoundRowProps): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);
  const navigation = useNavigation();

  // FlashList recycles this component for other rounds, which must not inherit an open action.
  useLayoutEffect(() => {
    if (!isSwiped.current) return;
    swipeable.current?.reset();
    // reset leaves the library's tap gesture enabled, which would cancel presses on the row; close disables it.
    swipeable.current?.close();
    isSwiped.current = false;
  }, [round.id]);

  function openRound(): void {
    if (!isSwiped.current) navigation.navigate('RoundDetail', { roundId: round.id });
  }

  function requestDelete(): void {
    swipeable.current?.close();
    onDelete(round);
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={() => (
        // Screen readers use the row's own delete action instead.
        <HapticPressable aria-hidden tabIndex={-1} onPress={requestDelete} style={styles.deleteButton}>
          <AppText variant="label" color="onPrimary" maxScale={1.4}>
            Delete
          </AppText>
        </HapticPressable>
      )}
    >
      <View style={styles.cover}>
        <View style={styles.row}>
          <RoundRow round={round} onPress={openRound} onDelete={requestDelete} />
        </View>
      </View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { paddingHorizontal: PAGE_MARGIN, backgroundColor: colors.background },
  row: { paddingVertical: SPACING.sm, borderBottomWidth: 1, borderBottomColor: colors.divider },
  deleteButton: { justifyContent: 'center', paddingHorizontal: SPACING.xl, backgroundColor: colors.error },
}));
