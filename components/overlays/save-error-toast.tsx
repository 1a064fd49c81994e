import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { TextButton } from '@/components/controls/text-button';
import { Icon } from '@/components/icon';
import { Fill, Row } from '@/components/layout/row';
import { createThemedStyles } from '@/components/theme';
import { RADIUS, SPACING } from '@/constants/layout';

const MESSAGE = "Couldn't save – try again";
const TOAST_DURATION_MS = 8000;

/** Clears a footer button or the tab bar. */
const FOOTER_CLEARANCE = 58;

type SaveErrorToastProps = { saveError: { retry: () => unknown }; isFloating: boolean; onHide: () => void };

export function SaveErrorToast({ saveError, isFloating, onHide }: SaveErrorToastProps): ReactElement {
  const styles = useStyles();
  const bottom = Math.max(useSafeAreaInsets().bottom, SPACING.xs) + FOOTER_CLEARANCE;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(MESSAGE);
    const timeoutId = setTimeout(onHide, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [saveError, onHide]);

  function retryWrite(): void {
    onHide();
    saveError.retry();
  }

  return (
    <Row role="alert" style={[styles.toast, isFloating && [styles.floating, { bottom }]]}>
      <Icon name="alert" color="background" />
      <Fill>
        <AppText color="background">{MESSAGE}</AppText>
      </Fill>
      <TextButton label="Retry" color="background" onPress={retryWrite} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.text,
  },
  floating: { position: 'absolute', left: 0, right: 0, marginBottom: 0 },
}));
