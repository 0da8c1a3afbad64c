import * as Haptics from 'expo-haptics';

const HAPTICS = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  heavyPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Haptics are supplementary, so a device that cannot play one is not an error. */
export function playHaptic(name: keyof typeof HAPTICS): void {
  HAPTICS[name]().catch(() => undefined);
}
