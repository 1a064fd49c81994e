import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { useTheme } from '@/components/theme';
import { RADIUS } from '@/constants/layout';
import { getToPar } from '@/lib/golf/hole';

const SMALL_SIZE = 25;
const LARGE_SIZE = 38;
const RING_GAP = 2.5;

type ScoreMarkProps = { score: number; par: number; isLarge?: boolean };

/** A score as on a paper card: circled under par, squared over par, and doubled for two or more. */
export function ScoreMark({ score, par, isLarge }: ScoreMarkProps): ReactElement {
  const { colors } = useTheme();
  const toPar = getToPar({ score, par });
  const size = isLarge ? LARGE_SIZE : SMALL_SIZE;
  const ringStyle =
    toPar < 0
      ? { borderRadius: RADIUS.full, borderColor: colors.primary }
      : { borderRadius: 2, borderColor: colors.outline };
  const ringSizes = [size, size - 2 * RING_GAP].slice(0, Math.abs(toPar));
  return (
    <View style={[styles.mark, { width: size, height: size }]}>
      {ringSizes.map((ringSize) => (
        <View key={ringSize} style={[styles.ring, ringStyle, { width: ringSize, height: ringSize }]} />
      ))}
      <AppText variant={isLarge ? 'smallFigure' : 'smallNumeral'} maxScale={1.1}>
        {score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderWidth: 1 },
});
