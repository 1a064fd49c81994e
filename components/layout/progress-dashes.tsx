import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/theme';
import { RADIUS, SPACING } from '@/constants/layout';

import { Row } from './row';

/** One dash per step on `deepSurface`, solid when the step is true. Adjacent text states the progress. */
export function ProgressDashes({ steps }: { steps: boolean[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden gap={SPACING.xs}>
      {steps.map((isReached, index) => (
        <View key={index} style={[styles.dash, !isReached && styles.pending]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dash: { flex: 1, height: 4, borderRadius: RADIUS.full, backgroundColor: colors.onDeepSurface },
  pending: { opacity: 0.25 },
}));
