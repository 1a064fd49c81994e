import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Fill, Row } from '@/components/layout/row';
import { createThemedStyles, useTheme } from '@/components/theme';
import type { ColorToken } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';

import { computeBarExtents, type BarExtent } from './bar-scale';

const BAR_HEIGHT = 8;

export type BarRow = { label: string; detail: string; value: number; valueText: string; color: ColorToken };

type BarProps = { extent: BarExtent; zero?: number; color: ColorToken; trackColor?: ColorToken };

export function Bar({ extent, zero = 0, color, trackColor = 'track' }: BarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <View
        style={[
          styles.bar,
          {
            left: `${100 * extent.start}%`,
            width: `${100 * extent.length}%`,
            backgroundColor: colors[color],
          },
        ]}
      />
      {(zero > 0 || extent.length === 0) && <View style={[styles.zeroLine, { left: `${100 * zero}%` }]} />}
    </View>
  );
}

type ComparisonBarsProps = { rows: BarRow[]; fullScale?: number; trackColor?: ColorToken };

export function ComparisonBars({ rows, fullScale, trackColor }: ComparisonBarsProps): ReactElement {
  const styles = useStyles();
  const { zero, bars } = computeBarExtents(
    rows.map((row) => row.value),
    fullScale,
  );
  return (
    <View style={styles.rows}>
      {rows.map(({ label, detail, valueText, color }, index) => (
        <View key={label} accessible aria-label={`${label}, ${detail}: ${valueText}`} style={styles.row}>
          <Row align="flex-end">
            <Fill>
              <AppText>
                {label} <AppText variant="small">· {detail}</AppText>
              </AppText>
            </Fill>
            <AppText variant="numeral">{valueText}</AppText>
          </Row>
          <Bar extent={bars[index]} zero={zero} color={color} trackColor={trackColor} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rows: { gap: SPACING.md, marginTop: SPACING.xs },
  row: { gap: SPACING.xs },
  track: { height: BAR_HEIGHT, borderRadius: RADIUS.full },
  bar: { position: 'absolute', height: BAR_HEIGHT, borderRadius: RADIUS.full },
  zeroLine: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.secondaryText,
  },
}));
