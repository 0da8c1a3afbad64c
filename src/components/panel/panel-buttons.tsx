import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, maxFontScales, panelSizes, radii, shadows, sizes, spacing } from '@/theme';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { RaisedButton } from './raised-button';
import { useIsCompactPanel, usePanelSizes } from './use-panel-sizes';

type ButtonProps = { label: string; onPress: () => void; isDisabled?: boolean };

/** A round button of the top row. `label` is spoken, not drawn. */
export function PanelIconButton({
  label,
  icon,
  ...props
}: ButtonProps & { icon: LucideIcon }): ReactNode {
  const { topButton } = usePanelSizes();
  return (
    <RaisedButton
      {...props}
      accessibilityLabel={label}
      style={{ width: topButton, height: topButton }}
    >
      <Icon source={icon} color="panelText" />
    </RaisedButton>
  );
}

/** The wide button between the two round ones. `label` is spoken, not drawn. */
export function PanelCenterButton({ label, ...props }: PropsWithChildren<ButtonProps>): ReactNode {
  const { topButton } = usePanelSizes();
  return (
    <RaisedButton
      {...props}
      accessibilityLabel={label}
      style={[styles.center, { height: topButton }]}
    />
  );
}

/** A recessed slot, for the dots in a `PanelCenterButton`. */
export function PanelSlot({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.slot}>{children}</View>;
}

/** A labelled button beside the primary one. */
export function PanelSideButton({
  label,
  icon,
  accessibilityLabel = label,
  ...props
}: ButtonProps & { icon: LucideIcon; accessibilityLabel?: string }): ReactNode {
  const { sideButtonWidth, sideButtonHeight } = usePanelSizes();
  return (
    <RaisedButton
      {...props}
      accessibilityLabel={accessibilityLabel}
      radius={radii.card}
      style={{ width: sideButtonWidth, height: sideButtonHeight }}
    >
      <Icon source={icon} color="panelText" size={sizes.largeIcon} />
      <AppText
        variant="control"
        color="panelText"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.panel}
      >
        {label}
      </AppText>
    </RaisedButton>
  );
}

/** The large round button in its recess. */
export function PanelPrimaryButton({
  label,
  tone = 'primary',
  ...props
}: ButtonProps & { tone?: 'primary' | 'neutral' }): ReactNode {
  const { primaryButton, recess } = usePanelSizes();
  const isCompact = useIsCompactPanel();
  return (
    <View style={[styles.recess, { width: recess, height: recess }]}>
      <RaisedButton
        {...props}
        accessibilityLabel={label}
        tone={tone}
        style={{ width: primaryButton, height: primaryButton }}
      >
        <AppText
          variant={isCompact ? 'title' : 'statistic'}
          color={tone === 'primary' ? 'onAccent' : 'panelText'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={maxFontScales.panel}
        >
          {label}
        </AppText>
      </RaisedButton>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, marginHorizontal: spacing.xl },
  slot: {
    paddingHorizontal: spacing.lg,
    paddingVertical: sizes.dot,
    borderRadius: radii.round,
    backgroundColor: colors.panelRecess,
    boxShadow: shadows.recess,
  },
  recess: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: panelSizes.primaryButtonEdge,
    borderRadius: radii.round,
    backgroundColor: colors.panelRecess,
    boxShadow: shadows.recess,
  },
});
