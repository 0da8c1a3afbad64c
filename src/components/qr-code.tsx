import { lazy, type ReactNode, Suspense } from 'react';
import { View } from 'react-native';

import { radii } from '@/theme';
import { paperColors, posterProportions } from '@/theme/instructor';

// Keep this the only import of the encoder: two routes that shared it would load it at start-up.
const QrCodeSvg = lazy(() => import('react-native-qrcode-svg'));

type QrCodeProps = {
  value: string;
  /** The side of the white square, including the margin that a scanner needs. */
  size: number;
  accessibilityLabel: string;
};

export function QrCode({ value, size, accessibilityLabel }: QrCodeProps): ReactNode {
  const margin = Math.round(size * posterProportions.quietZone);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={{
        width: size,
        height: size,
        padding: margin,
        borderRadius: radii.display,
        backgroundColor: paperColors.paper,
      }}
    >
      <Suspense>
        <QrCodeSvg value={value} size={size - 2 * margin} />
      </Suspense>
    </View>
  );
}
