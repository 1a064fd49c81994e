import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '@/components/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  /** Names the input for screen readers. */
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hasError,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme, textScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fontSize = TYPOGRAPHY.input.fontSize * Math.min(textScale, TYPOGRAPHY.input.maxScale);
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.error]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        autoCorrect={false}
        keyboardAppearance={scheme}
        allowFontScaling={false}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.chartPoint}
        {...inputProps}
        style={[styles.input, { fontSize }]}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.sm + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  error: { borderColor: colors.error, backgroundColor: colors.errorContainer },
  leading: { paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE + SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    color: colors.text,
    // The frame shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
