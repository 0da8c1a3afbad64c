import { lazy, type ReactNode, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme';
import { qrCodeColors } from '@/theme/scanner';

// Keep this the only import of the encoder: two routes that shared it would load it at start-up.
const QrCodeSvg = lazy(() => import('react-native-qrcode-svg'));

/** The blank margin that a scanner needs, as a share of the pattern's width. */
const QUIET_ZONE_RATIO = 1 / 8;

type QrCodeProps = {
  value: string;
  /** The side of the white square, including its margin. */
  size: number;
  accessibilityLabel: string;
};

export function QrCode({ value, size, accessibilityLabel }: QrCodeProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.square, { width: size, height: size }]}
    >
      <Suspense>
        <QrCodeSvg
          testID="qr-code"
          value={value}
          size={size}
          quietZone={size * QUIET_ZONE_RATIO}
          color={qrCodeColors.module}
          backgroundColor={qrCodeColors.background}
        />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    overflow: 'hidden',
    borderRadius: radii.display,
    backgroundColor: qrCodeColors.background,
  },
});
