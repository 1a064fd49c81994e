import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { Row } from '@/components/layout/row';
import { createThemedStyles } from '@/components/theme';
import { ICON_SIZE, PAGE_MARGIN, RADIUS, SPACING } from '@/constants/layout';
import { joinDetails } from '@/lib/format/labels';
import { isFrustrated } from '@/lib/golf/hole';
import { getAdjacentHole } from '@/lib/golf/play-order';

import { getResetTarget, type LoggerState } from './logger-state';
import { useLoggerDensity } from './use-logger-density';

type LoggerFooterProps = PropsWithChildren<{
  state: LoggerState;
  onOpenHole: (holeNumber: number) => void;
  onOpenReset: (holeNumber: number) => void;
}>;

/** The previous arrow and Let It Go, followed by `children`, the next button. */
export function LoggerFooter({ state, onOpenHole, onOpenReset, children }: LoggerFooterProps): ReactElement {
  const styles = useStyles();
  const { controlHeight, gap } = useLoggerDensity();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, gap + SPACING.xxs);
  const previousHole = getAdjacentHole(state.round, state.form.holeNumber, -1);
  const resetTarget = getResetTarget(state);
  const isForPreviousHole = resetTarget.holeNumber === previousHole;
  return (
    <Row
      gap={SPACING.sm}
      align="stretch"
      style={[styles.footer, { paddingTop: gap + SPACING.xxs, paddingBottom }]}
    >
      <IconButton
        icon="back"
        label="Previous hole"
        size={ICON_SIZE.md}
        disabled={previousHole === null}
        onPress={() => previousHole !== null && onOpenHole(previousHole)}
        style={[styles.previousButton, { width: controlHeight }]}
      />
      <Button
        label={joinDetails('Let It Go', isForPreviousHole && `Hole ${previousHole}`)}
        icon={isForPreviousHole ? undefined : resetTarget.resetUsed ? 'check' : 'reset'}
        isSmall={isForPreviousHole}
        maxScale={1.3}
        variant={isFrustrated(resetTarget) && !resetTarget.resetUsed ? 'highlighted' : 'outlined'}
        onPress={() => onOpenReset(resetTarget.holeNumber)}
        style={[styles.resetButton, { minHeight: controlHeight }]}
      />
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { paddingHorizontal: PAGE_MARGIN, backgroundColor: colors.surface },
  previousButton: { borderRadius: RADIUS.md, borderWidth: 1, borderColor: colors.outline },
  resetButton: { flex: 1, paddingHorizontal: SPACING.xs, paddingVertical: 0 },
}));
