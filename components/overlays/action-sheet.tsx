import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button, type ButtonVariant } from '@/components/controls/button';
import { SPACING } from '@/constants/layout';

import { useOverlays } from './overlay-context';

export type SheetAction = { label: string; variant?: ButtonVariant; onPress: () => unknown };

type ActionSheetProps = PropsWithChildren<{
  title: string;
  message?: string;
  actions?: SheetAction[];
  cancelLabel?: string;
}>;

/** The content of a sheet: a title, a message, `children`, then the actions and a cancel button. */
export function ActionSheet({
  title,
  message,
  actions = [],
  cancelLabel = 'Cancel',
  children,
}: ActionSheetProps): ReactElement {
  const { hideSheet, runSheetAction } = useOverlays();
  return (
    <>
      <View style={styles.text}>
        <AppText variant="smallFigure" role="heading">
          {title}
        </AppText>
        {message && <AppText color="secondaryText">{message}</AppText>}
      </View>
      {children}
      {actions.map(({ label, variant, onPress }) => (
        <Button key={label} label={label} variant={variant} onPress={() => runSheetAction(onPress)} />
      ))}
      <Button label={cancelLabel} variant="outlined" onPress={hideSheet} />
    </>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.sm - 2, marginBottom: SPACING.sm - 2 } });
