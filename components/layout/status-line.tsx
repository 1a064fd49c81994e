import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { TextButton } from '@/components/controls/text-button';
import { Icon, type IconName } from '@/components/icon';
import type { ColorToken } from '@/constants/colors';
import { ICON_SIZE, MIN_TARGET_SIZE, SPACING } from '@/constants/layout';

import { Fill, Row } from './row';

type StatusLineProps = {
  message: string;
  icon?: IconName;
  color?: ColorToken;
  action?: { label: string; spokenLabel?: string; onPress: () => unknown };
};

/** One line of feedback. Its height is constant, so a change of message moves nothing. */
export function StatusLine({
  message,
  icon,
  color = 'secondaryText',
  action,
}: StatusLineProps): ReactElement {
  return (
    <Row gap={SPACING.sm - 2} style={styles.line}>
      {icon && <Icon name={icon} color={color} size={ICON_SIZE.sm} />}
      <Fill>
        <AppText variant="small" color={color}>
          {message}
        </AppText>
      </Fill>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { minHeight: MIN_TARGET_SIZE } });
