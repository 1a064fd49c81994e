import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/controls/icon-button';
import { MIN_TARGET_SIZE, PAGE_MARGIN, SPACING } from '@/constants/layout';

import { Fill, Row } from './row';
import { useGoBack } from './use-go-back';

export function TabHeader({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row style={styles.tabHeader}>
      <Fill>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      </Fill>
      <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </Row>
  );
}

export function StackHeader({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  const goBack = useGoBack();
  return (
    <Row gap={0} style={styles.stackHeader}>
      <IconButton icon="back" label="Back" onPress={goBack} />
      <Fill>
        <AppText variant="label" role="heading" align="center" numberOfLines={1} maxScale={1.5}>
          {title}
        </AppText>
      </Fill>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { paddingLeft: PAGE_MARGIN, paddingRight: SPACING.sm + 2, paddingVertical: SPACING.sm },
  stackHeader: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  action: { minWidth: MIN_TARGET_SIZE },
});
