import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { formatCount, formatTaps } from '@/domain/format';
import type { TapRecord } from '@/domain/records/round';
import { useLargeText } from '@/hooks/use-large-text';
import { maxFontScales, spacing } from '@/theme';

/** The characters that fit one headline on the narrowest phone. */
const MAX_HEADLINE_LENGTH = 7;

/** Returns "3 taps given, 2 received, in 4 rounds", for example. */
export function describeRecord({ tapsGiven, tapsReceived, roundCount }: TapRecord): string {
  return `${formatCount(tapsGiven, 'tap')} given, ${tapsReceived} received, in ${formatCount(roundCount, 'round')}`;
}

/** A record as a headline. `children` form the line below it. */
export function RecordHeading({
  record,
  children,
}: PropsWithChildren<{ record: TapRecord }>): ReactNode {
  const taps = formatTaps(record);
  const isHeadline = !useLargeText() && taps.length <= MAX_HEADLINE_LENGTH;
  return (
    <View style={styles.heading}>
      <View accessible role="group" aria-label={`Your record: ${describeRecord(record)}`}>
        <AppText variant="secondary">{`Your record, ${formatCount(record.roundCount, 'round')}`}</AppText>
        <AppText
          variant={isHeadline ? 'headline' : 'question'}
          maxFontSizeMultiplier={isHeadline ? maxFontScales.panel : maxFontScales.sheet}
        >
          {taps}
        </AppText>
      </View>
      {children ? <View style={styles.details}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.md },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
