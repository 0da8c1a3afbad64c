import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import type { ProFeature } from '@/domain/pro-features';
import { colors, radii, spacing } from '@/theme';

import { listProBenefits } from './pro-benefits';

export function BenefitList({ leadingFeature }: { leadingFeature?: ProFeature }): ReactNode {
  return (
    // Focusable, so that a keyboard can scroll a body that has no other control.
    <View role="list" tabIndex={0} style={styles.list}>
      {listProBenefits(leadingFeature).map(({ title, detail, icon }) => (
        <View key={title} role="listitem" accessible style={styles.row}>
          <View style={styles.icon}>
            <Icon source={icon} color="accent" />
          </View>
          <View style={styles.text}>
            <AppText variant="row">{title}</AppText>
            <AppText variant="secondary">{detail}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { padding: spacing.md, borderRadius: radii.round, backgroundColor: colors.displayInactive },
  text: { flex: 1 },
});
