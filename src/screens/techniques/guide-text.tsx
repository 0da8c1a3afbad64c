import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Card } from '@/components/sheet/card';
import { SectionLabel } from '@/components/sheet/section-label';
import type { GuideEntry } from '@/content/guide/guide-entry';
import { type ColorName, sizes, spacing } from '@/theme';

type PointsSectionProps = {
  title: string;
  points: readonly string[];
  icon: LucideIcon;
  iconColor: ColorName;
};

function PointsSection({ title, points, icon, iconColor }: PointsSectionProps): ReactNode {
  return (
    <>
      <SectionLabel title={title} />
      <Card>
        {points.map((point) => (
          <View key={point} style={styles.point}>
            <View style={styles.icon}>
              <Icon source={icon} color={iconColor} size={sizes.smallIcon} />
            </View>
            <AppText style={styles.text}>{point}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

export function GuideText({ entry }: { entry: GuideEntry }): ReactNode {
  const { summary, keyDetails, commonMistakes, safety } = entry;
  return (
    <>
      {safety && (
        <PointsSection title="Stay safe" points={[safety]} icon={ShieldAlert} iconColor="accent" />
      )}
      <PointsSection
        title="Key details"
        points={[summary, ...keyDetails]}
        icon={Check}
        iconColor="success"
      />
      <PointsSection
        title="Common mistakes"
        points={commonMistakes}
        icon={X}
        iconColor="secondaryText"
      />
    </>
  );
}

/** Lists the other names of a technique or term, or nothing when it has none. */
export function AliasSection({ aliases }: { aliases: readonly string[] }): ReactNode {
  if (aliases.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title="Also called" />
      <Card>
        <AppText>{aliases.join(', ')}</AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: spacing.md },
  icon: { paddingTop: spacing.xxs },
  text: { flex: 1 },
});
