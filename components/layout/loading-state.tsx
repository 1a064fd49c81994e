import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/theme';
import { PAGE_MARGIN, RADIUS, SPACING } from '@/constants/layout';

/** Outlines of cards, shown until a screen's first read completes. */
export function LoadingState(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      {[0, 1, 2].map((index) => (
        <View key={index} style={[styles.card, { opacity: 1 - 0.3 * index }]}>
          <View style={[styles.block, styles.caption]} />
          <View style={[styles.block, styles.heading]} />
          <View style={[styles.block, styles.body]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, gap: SPACING.xxxl, padding: PAGE_MARGIN, overflow: 'hidden' },
  card: { gap: SPACING.md },
  block: { borderRadius: RADIUS.sm, backgroundColor: colors.track },
  caption: { width: '30%', height: 12 },
  heading: { width: '75%', height: 24 },
  body: { height: 72 },
}));
