import type { PropsWithChildren, ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { TYPOGRAPHY, type TextVariant } from '@/constants/typography';

import { useTheme } from './theme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
  /** Overrides the variant's limit on enlargement, for text in a box of fixed size. */
  maxScale?: number;
};

const SECONDARY_VARIANTS: TextVariant[] = ['small', 'axis', 'caption', 'tableCaption'];

export function AppText({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'text',
  align,
  maxScale,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, textScale } = useTheme();
  const { maxScale: variantMaxScale, ...font } = TYPOGRAPHY[variant];
  // The system text size is applied here, because Android's maxFontSizeMultiplier does not limit lineHeight.
  const scale = Math.min(textScale, maxScale ?? variantMaxScale);
  const textStyle = {
    ...font,
    fontSize: font.fontSize * scale,
    lineHeight: font.lineHeight * scale,
    color: colors[color],
    textAlign: align,
  };
  return <Text allowFontScaling={false} style={[textStyle, style]} {...textProps} />;
}

/** Recolors part of an AppText. */
export function TextSpan({ color, children }: PropsWithChildren<{ color: ColorToken }>): ReactElement {
  return <Text style={{ color: useTheme().colors[color] }}>{children}</Text>;
}
