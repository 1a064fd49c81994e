import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import type { ColorToken } from '@/constants/colors';

type FigureProps = {
  value: string;
  label: string;
  detail?: string;
  isLarge?: boolean;
  color?: ColorToken;
  align?: 'left' | 'right';
};

/** A numeral over its caption, read as one element. */
export function Figure({ value, label, detail, isLarge, color, align }: FigureProps): ReactElement {
  return (
    <View accessible aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}>
      <AppText variant={isLarge ? 'figure' : 'smallFigure'} color={color} align={align}>
        {value}
      </AppText>
      <AppText variant="caption" align={align} maxScale={1.5}>
        {label}
      </AppText>
      {detail && (
        <AppText variant="small" align={align}>
          {detail}
        </AppText>
      )}
    </View>
  );
}
