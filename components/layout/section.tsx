import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { createThemedStyles } from '@/components/theme';
import { SPACING } from '@/constants/layout';

/** A captioned block under a hairline: the frame of every card. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View role="region" aria-label={title} style={useStyles().section}>
      <AppText variant="caption" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: {
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xxl,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
