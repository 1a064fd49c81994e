import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { Fill, Row } from '@/components/layout/row';
import { useTheme } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { capitalize } from '@/lib/format/labels';
import { MISS_DIRECTIONS, type MissDirection, type MissPattern } from '@/lib/stats/insights';

const INNER_RADIUS = 16;
const OUTER_RADIUS = 66;
const SIZE = 2 * OUTER_RADIUS + 4;
const HALF_SECTOR_DEGREES = 41;
const DIRECTION_DEGREES: Record<MissDirection, number> = { right: 0, short: 90, left: 180, long: 270 };

function createSectorPath(direction: MissDirection, radius: number): string {
  const formatPoint = (pointRadius: number, side: 1 | -1): string => {
    const radians = ((DIRECTION_DEGREES[direction] + side * HALF_SECTOR_DEGREES) * Math.PI) / 180;
    return `${(pointRadius * Math.cos(radians)).toFixed(2)} ${(pointRadius * Math.sin(radians)).toFixed(2)}`;
  };
  return (
    `M${formatPoint(radius, -1)}A${radius} ${radius} 0 0 1 ${formatPoint(radius, 1)}` +
    `L${formatPoint(INNER_RADIUS, 1)}A${INNER_RADIUS} ${INNER_RADIUS} 0 0 0 ${formatPoint(INNER_RADIUS, -1)}Z`
  );
}

/** Misses around the target as seen from above; the depth of a sector is proportional to its count. */
export function MissChart({ pattern: { counts, topDirections } }: { pattern: MissPattern }): ReactElement {
  const { colors } = useTheme();
  const radiusPerMiss = (OUTER_RADIUS - INNER_RADIUS) / counts[topDirections[0]];
  const formatLabel = (direction: MissDirection): string => `${capitalize(direction)} ${counts[direction]}`;
  const renderLabel = (direction: MissDirection, align: 'left' | 'center' | 'right'): ReactElement => {
    const isTop = topDirections.includes(direction);
    return (
      <AppText
        variant="small"
        align={align}
        color={isTop ? 'text' : undefined}
        style={isTop && styles.topLabel}
      >
        {formatLabel(direction)}
      </AppText>
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Misses: ${MISS_DIRECTIONS.map(formatLabel).join(', ')}.`}
      style={styles.chart}
    >
      {renderLabel('long', 'center')}
      <Row>
        <Fill>{renderLabel('left', 'right')}</Fill>
        <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
          <Circle r={OUTER_RADIUS} fill="none" stroke={colors.divider} />
          <Circle r={(INNER_RADIUS + OUTER_RADIUS) / 2} fill="none" stroke={colors.divider} />
          {MISS_DIRECTIONS.filter((direction) => counts[direction] > 0).map((direction) => (
            <Path
              key={direction}
              d={createSectorPath(direction, INNER_RADIUS + counts[direction] * radiusPerMiss)}
              fill={topDirections.includes(direction) ? colors.primary : colors.primaryContainer}
              stroke={topDirections.includes(direction) ? colors.primary : colors.chartPoint}
              strokeLinejoin="round"
            />
          ))}
          <Circle r={4} fill={colors.primary} />
        </Svg>
        <Fill>{renderLabel('right', 'left')}</Fill>
      </Row>
      {renderLabel('short', 'center')}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs, marginVertical: SPACING.xs },
  topLabel: { fontWeight: '600' },
});
