import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/hooks/use-large-text';
import { sizes, spacing } from '@/theme';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { Touchable } from '../touchable';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row that is not a choice. */
  hasChevron?: boolean;
  /** Makes the row a choice, with a check mark while it is true. */
  isSelected?: boolean;
  isDestructive?: boolean;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  isSelected,
  hasChevron = onPress !== undefined && isSelected === undefined,
  isDestructive,
  accessibilityLabel,
}: ListRowProps): ReactNode {
  const isLargeText = useLargeText();
  const details = (
    <>
      {value ? (
        <AppText
          variant="secondary"
          numberOfLines={isLargeText ? undefined : 2}
          style={isLargeText ? styles.stackedValue : styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );
  const content = (
    <>
      {icon && <Icon source={icon} color={isDestructive ? 'danger' : 'secondaryText'} />}
      {leading}
      <View style={styles.text}>
        <AppText
          variant="row"
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={isLargeText ? undefined : 2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={isLargeText ? 4 : 2}>
            {subtitle}
          </AppText>
        ) : null}
        {isLargeText && <View style={styles.stackedDetails}>{details}</View>}
      </View>
      {!isLargeText && details}
      {isSelected && <Icon source={Check} color="accent" />}
      {hasChevron && <Icon source={ChevronRight} color="secondaryText" size={sizes.smallIcon} />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** A row with a label and the controls that set it. The controls wrap below a large label. */
export function FieldRow({
  label,
  error,
  children,
}: PropsWithChildren<{ label: string; error?: string }>): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="row">{label}</AppText>
      <View style={styles.controls}>{children}</View>
      {error ? (
        <AppText role="alert" variant="secondary" color="danger" style={styles.error}>
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
  stackedDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  stackedValue: { flexShrink: 1 },
  field: {
    minHeight: sizes.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  controls: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
  },
  error: { width: '100%' },
});
