import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';

import { QrCode } from '@/components/qr-code';
import { createCheckInLink, getClassSchedule } from '@/domain/check-in';
import type { ClubClass } from '@/domain/club-class';
import { formatDate, formatSessionTitle } from '@/domain/format';
import { useClassTime } from '@/screens/check-in/use-class-time';
import { colors, fontFamilies, spacing } from '@/theme';
import { paperColors, posterProportions } from '@/theme/instructor';

const PALETTES = {
  screen: { text: colors.text, secondary: colors.secondaryText, code: colors.accent },
  paper: { text: paperColors.ink, secondary: paperColors.ink, code: paperColors.ink },
};

type ClassPosterProps = {
  clubClass: ClubClass;
  medium: keyof typeof PALETTES;
  /** Everything else is sized in proportion to it. */
  qrSize: number;
  /** Puts the text beside the QR code instead of below it. */
  isLandscape?: boolean;
};

export function ClassPoster({
  clubClass,
  medium,
  qrSize,
  isLandscape,
}: ClassPosterProps): ReactNode {
  const { id: code, clubName } = clubClass;
  const date = formatDate(getClassSchedule(clubClass).date, 'EEEE d MMMM');
  const time = useClassTime(clubClass);
  const palette = PALETTES[medium];

  function getTextStyle(size: 'code' | 'title' | 'text', color: string): TextStyle[] {
    const fontSize = qrSize * posterProportions[size];
    return [styles[size], { fontSize, color, textAlign: isLandscape ? 'left' : 'center' }];
  }

  return (
    <View
      style={[
        styles.poster,
        isLandscape && styles.landscape,
        { gap: qrSize * posterProportions.gap },
      ]}
    >
      <QrCode value={createCheckInLink(code)} size={qrSize} accessibilityLabel="Class QR code" />
      <View style={styles.details}>
        <Text style={getTextStyle('text', palette.secondary)}>{clubName}</Text>
        <Text role="heading" style={getTextStyle('title', palette.text)}>
          {formatSessionTitle(clubClass)}
        </Text>
        <Text style={getTextStyle('text', palette.text)}>{`${date}, ${time}`}</Text>
        <Text selectable style={getTextStyle('code', palette.code)}>
          {code}
        </Text>
        <Text style={getTextStyle('text', palette.secondary)}>
          {'Open Matside and press Check in.\nScan the square or enter the code.'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  landscape: { flexDirection: 'row', paddingHorizontal: spacing.xxl },
  details: { flexShrink: 1, maxWidth: '100%' },
  text: { fontFamily: fontFamilies.bold },
  title: { fontFamily: fontFamilies.extraBold },
  code: { marginVertical: spacing.lg, fontFamily: fontFamilies.monospace },
});
