import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { HapticPressable } from '@/components/controls/haptic-pressable';
import { Icon } from '@/components/icon';
import { ActionSheet } from '@/components/overlays/action-sheet';
import { useOverlays } from '@/components/overlays/overlay-context';
import { ICON_SIZE, MIN_TARGET_SIZE, SPACING } from '@/constants/layout';

const EXPLANATION = [
  'A round’s mental score runs from 0 to 100. It is the average of three things: your commitment out of 5, the share of holes with your routine, and the share played Locked In or Calm. Your strokes don’t count in it.',
  'Each dot is a round, and the line averages the last five. Touch or drag a chart to read a round. From 10 rounds on, you also see the change against the five before.',
].join('\n\n');

/** The caption of the headline figure, which opens its explanation. */
export function MentalScoreHeading(): ReactElement {
  const { showSheet } = useOverlays();
  return (
    <HapticPressable
      aria-label="About the mental score"
      onPress={() =>
        showSheet(<ActionSheet title="Your mental score" message={EXPLANATION} cancelLabel="Got it" />)
      }
      style={styles.heading}
    >
      <AppText variant="caption">Mental score</AppText>
      <Icon name="info" size={ICON_SIZE.sm} />
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TARGET_SIZE,
    marginBottom: -SPACING.md,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm - 2,
    zIndex: 1,
  },
});
