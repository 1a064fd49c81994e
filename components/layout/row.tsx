import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { useTheme } from '@/components/theme';
import { SPACING } from '@/constants/layout';

type RowProps = ViewProps & {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Moves the children that do not fit to another line. */
  wraps?: boolean;
};

export function Row({
  gap = SPACING.md,
  align = 'center',
  justify,
  wraps,
  style,
  ...rest
}: RowProps): ReactElement {
  const layoutStyle = { columnGap: gap, alignItems: align, justifyContent: justify };
  return <View style={[styles.row, layoutStyle, wraps && styles.wrapping, style]} {...rest} />;
}

/** Takes the remaining width of a Row. */
export function Fill({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.fill, style]} {...rest} />;
}

type ColumnsProps = { children: ReactElement[]; weights?: number[]; gap?: number };

/** Lays out `children` side by side in proportion to `weights`, or stacked when text is large. */
export function Columns({ children, weights, gap = SPACING.md }: ColumnsProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={[!isLargeText && styles.row, { gap }]}>
      {children.map((child, index) => (
        <View key={index} style={!isLargeText && [styles.fill, { flexGrow: weights?.[index] ?? 1 }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minWidth: 0 },
});
