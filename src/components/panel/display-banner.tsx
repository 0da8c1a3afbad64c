import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Touchable } from '../touchable';
import { DisplayText } from './display-text';

type DisplayBannerProps = {
  title: string;
  value?: string;
  subtitle: string;
  detail?: string;
  /** Draws an outline in place of the lit block. */
  isOutlined?: boolean;
  accessibilityLabel: string;
  onPress: () => void;
};

/** The pressable block at the foot of a `DotMatrixDisplay`. */
export function DisplayBanner({
  title,
  value,
  subtitle,
  detail,
  isOutlined,
  accessibilityLabel,
  onPress,
}: DisplayBannerProps): ReactNode {
  const color = isOutlined ? 'displayActive' : 'onAccent';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.banner, isOutlined && styles.outlined]}
    >
      <View style={styles.row}>
        <DisplayText size="medium" color={color} adjustsFontSizeToFit style={styles.start}>
          {title}
        </DisplayText>
        {value ? (
          <DisplayText size="medium" color={color}>
            {value}
          </DisplayText>
        ) : null}
      </View>
      <View style={styles.row}>
        <DisplayText color={color} adjustsFontSizeToFit style={styles.start}>
          {subtitle}
        </DisplayText>
        {detail ? <DisplayText color={color}>{detail}</DisplayText> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.xxs,
    margin: spacing.md,
    marginTop: 0,
    padding: spacing.md,
    borderRadius: radii.field,
    borderWidth: sizes.hairline,
    borderColor: colors.displayActive,
    backgroundColor: colors.displayActive,
  },
  outlined: {
    borderStyle: 'dashed',
    borderColor: colors.displaySecondary,
    backgroundColor: colors.transparent,
  },
  row: { flexDirection: 'row', gap: spacing.xs },
  start: { flex: 1 },
});
