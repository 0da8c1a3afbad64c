import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorName,
  colors,
  type DisplayFontSize,
  displayFontSizes,
  fontFamilies,
  maxFontScales,
} from '@/theme';

type DisplayTextProps = Omit<TextProps, 'children'> & {
  children: string | number;
  size?: DisplayFontSize;
  color?: ColorName;
};

/** Printable ASCII, Latin-1 letters, dashes and the apostrophe: the glyphs that Doto has. */
const DOTO_TEXT = /^[\s -~À-ÿ–—’]*$/;
/** Doto's ascent plus descent. A lower line height clips the glyphs on iOS. */
const LINE_HEIGHT_RATIO = 1.2;

/** Upper-case dot-matrix text. Text that Doto cannot draw is set in Nunito. */
export function DisplayText({
  children,
  size = 'small',
  color = 'displayActive',
  style,
  ...props
}: DisplayTextProps): ReactNode {
  const fontSize = displayFontSizes[size];
  const fontFamily = DOTO_TEXT.test(String(children)) ? fontFamilies.display : fontFamilies.bold;
  const isLarge = fontSize >= displayFontSizes.large;
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={isLarge ? 1 : maxFontScales.panel}
      {...props}
      style={[
        styles.text,
        { fontFamily, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, color: colors[color] },
        style,
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { textTransform: 'uppercase', includeFontPadding: false },
});
