import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { playHaptic } from '@/services/haptics';
import {
  colors,
  durations,
  gradients,
  opacities,
  panelSizes,
  radii,
  shadows,
  spacing,
} from '@/theme';

import { GradientView } from '../gradient-view';

const TONES = {
  plain: {
    face: gradients.panelButton,
    edgeColor: colors.panelButtonEdge,
    edgeHeight: panelSizes.buttonEdge,
    shadow: shadows.panelButton,
    highlight: shadows.panelButtonHighlight,
  },
  primary: {
    face: gradients.primaryButton,
    edgeColor: colors.primaryButtonEdge,
    edgeHeight: panelSizes.primaryButtonEdge,
    shadow: shadows.primaryButton,
    highlight: shadows.primaryButtonHighlight,
  },
  widePrimary: {
    face: gradients.widePrimaryButton,
    edgeColor: colors.primaryButtonEdge,
    edgeHeight: panelSizes.primaryButtonEdge,
    shadow: shadows.primaryButton,
    highlight: shadows.primaryButtonHighlight,
  },
  neutral: {
    face: gradients.neutralButton,
    edgeColor: colors.panelButtonEdge,
    edgeHeight: panelSizes.primaryButtonEdge,
    shadow: shadows.panelButton,
    highlight: shadows.panelButtonHighlight,
  },
};

export type RaisedButtonTone = keyof typeof TONES;

export type RaisedButtonProps = PropsWithChildren<{
  accessibilityLabel: string;
  onPress: () => void;
  tone?: RaisedButtonTone;
  radius?: number;
  isDisabled?: boolean;
  /** Sets the size of the face. The edge extends below it. */
  style?: StyleProp<ViewStyle>;
}>;

/** A panel button's body: a face that moves down onto its edge while pressed. */
export function RaisedButton({
  accessibilityLabel,
  onPress,
  tone = 'plain',
  radius = radii.round,
  isDisabled,
  style,
  children,
}: RaisedButtonProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const { face, edgeColor, edgeHeight, shadow, highlight } = TONES[tone];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      onPressIn={() => {
        setIsPressed(true);
        playHaptic(tone === 'plain' ? 'press' : 'heavyPress');
      }}
      onPressOut={() => setIsPressed(false)}
      style={[style, { borderRadius: radius }, isDisabled && { opacity: opacities.disabled }]}
    >
      <View
        style={[
          styles.fill,
          {
            top: edgeHeight,
            bottom: -edgeHeight,
            borderRadius: radius,
            backgroundColor: edgeColor,
            boxShadow: shadow,
          },
        ]}
      />
      <Animated.View
        style={[
          styles.fill,
          {
            transform: [{ translateY: isPressed ? edgeHeight : 0 }],
            transitionProperty: 'transform',
            transitionDuration: durations.press,
          },
        ]}
      >
        <GradientView
          gradient={face}
          style={[styles.face, { borderRadius: radius, boxShadow: highlight }]}
        >
          {children}
        </GradientView>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
