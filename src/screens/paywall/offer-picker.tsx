import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import type { BillingPeriod } from '@/domain/entitlement';
import type { BillingOffer } from '@/services/billing';
import { colors, radii, sizes, spacing } from '@/theme';

export const PERIOD_LABELS: Record<BillingPeriod, string> = { month: 'Monthly', year: 'Yearly' };

type OfferPickerProps = {
  offers: readonly BillingOffer[];
  selectedPeriod: BillingPeriod;
  isDisabled: boolean;
  onSelect: (period: BillingPeriod) => void;
};

export function OfferPicker({
  offers,
  selectedPeriod,
  isDisabled,
  onSelect,
}: OfferPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.row}>
      {offers.map(({ period, localizedPrice }) => {
        const isSelected = period === selectedPeriod;
        return (
          <Touchable
            key={period}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${PERIOD_LABELS[period]}, ${localizedPrice}`}
            disabled={isDisabled}
            onPress={() => onSelect(period)}
            style={[styles.offer, isSelected && styles.selected]}
          >
            <AppText variant="secondary" color={isSelected ? 'accent' : 'secondaryText'}>
              {PERIOD_LABELS[period]}
            </AppText>
            <AppText variant="title">{localizedPrice}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  offer: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.displayInactive },
});
