import { useIsFocused } from 'expo-router';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { colors, durations, radii, shadows, sizes, spacing } from '@/theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

export type SnackbarContent = { message: string; action?: { label: string; onPress: () => void } };

type ShowSnackbar = (content: SnackbarContent | null) => void;

const ContentContext = createContext<SnackbarContent | null>(null);
const ShowContext = createContext<ShowSnackbar>(() => undefined);

export function useSnackbar(): ShowSnackbar {
  return use(ShowContext);
}

export function SnackbarProvider({ children }: PropsWithChildren): ReactNode {
  const [content, setContent] = useState<SnackbarContent | null>(null);

  useEffect(() => {
    if (!content) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(content.message);
    let isCurrent = true;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => {
      // A browser cannot detect a screen reader, and react-native-web always reports one.
      const hasScreenReader = isEnabled && Platform.OS !== 'web';
      if (isCurrent) {
        timeout = setTimeout(
          () => setContent(null),
          hasScreenReader ? durations.snackbarWithScreenReader : durations.snackbar,
        );
      }
    });
    return () => {
      isCurrent = false;
      clearTimeout(timeout);
    };
  }, [content]);

  return (
    <ShowContext value={setContent}>
      <ContentContext value={content}>{children}</ContentContext>
    </ShowContext>
  );
}

/**
 * Draws the snackbar at the bottom of its parent view. Each screen has an outlet, and
 * only the focused one draws, because a view at the root would be beneath iOS modals.
 */
export function SnackbarOutlet(): ReactNode {
  const content = use(ContentContext);
  const showSnackbar = useSnackbar();
  const isFocused = useIsFocused();
  if (!content || !isFocused) {
    return null;
  }
  const { message, action } = content;
  return (
    <View role="status" style={styles.snackbar}>
      <AppText variant="control" color="onMainButton" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            showSnackbar(null);
            action.onPress();
          }}
        >
          <AppText variant="control" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.display,
    backgroundColor: colors.mainButton,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingRight: spacing.md, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
});
