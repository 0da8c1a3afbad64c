import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, colors, maxFontScales, type TextVariant, typography } from '@/theme';

type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

const SECONDARY_VARIANTS: readonly TextVariant[] = ['secondary', 'caption', 'section'];

export function AppText({
  variant = 'body',
  color,
  isCentered,
  style,
  ...props
}: AppTextProps): ReactNode {
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales.sheet}
      {...props}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
