import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '@/components/layout/screen';
import { createThemedStyles } from '@/components/theme';
import { MIN_TARGET_SIZE, PAGE_MARGIN, RADIUS, SPACING } from '@/constants/layout';

type BottomSheetProps = PropsWithChildren<{ toast: ReactNode; onClose: () => void }>;

export function BottomSheet({ toast, onClose, children }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.dismissArea} />
        {toast}
        <View onAccessibilityEscape={onClose} style={styles.panel}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1, minHeight: MIN_TARGET_SIZE },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm + 2, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.xxl },
}));
