import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/layout/row';
import { useTheme } from '@/components/theme';
import type { ColorToken } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

type CellStripProps = {
  cells: { isFilled: boolean; text?: string }[];
  color: ColorToken;
  spokenSummary: string;
};

/** A line of holes or rounds in which the filled cells show streaks. */
export function CellStrip({ cells, color, spokenSummary }: CellStripProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row accessible role="img" aria-label={spokenSummary} gap={SPACING.xs - 1} style={styles.strip}>
      {cells.map(({ isFilled, text }, index) => (
        <View key={index} style={[styles.cell, { backgroundColor: colors[isFilled ? color : 'track'] }]}>
          {text && (
            <AppText variant="axis" color={isFilled ? 'onPrimary' : 'secondaryText'} maxScale={1}>
              {text}
            </AppText>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: SPACING.xs },
  cell: {
    flex: 1,
    maxWidth: 40,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
  },
});
