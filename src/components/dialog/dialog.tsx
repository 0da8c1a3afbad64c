import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDesktop } from '@/hooks/use-is-desktop';
import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { colors, radii, shadows, sizes, spacing } from '@/theme';
import { desktopSizes } from '@/theme/desktop';

import { Overlay } from './overlay';
import { ScreenHeader } from '../screen-header';
import { IconButton } from '../sheet/icon-button';

type DialogProps = {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  footer?: ReactNode;
  /** Pass false when `children` holds a list; the dialog then takes the full height. */
  isScrollable?: boolean;
};

/** A picker or question above the current screen. It is open for as long as it is rendered. */
export function Dialog({
  title,
  onClose,
  children,
  footer,
  isScrollable = true,
}: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  const isScreenFocused = useIsScreenFocused();
  // A screen that opens meanwhile, such as the paywall, would be beneath the overlay.
  if (!isScreenFocused) {
    return null;
  }
  return (
    <Overlay label={title} onClose={onClose}>
      <Pressable accessible={false} focusable={false} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.container,
          { paddingTop: insets.top + spacing.xxl },
          isDesktop && styles.desktopContainer,
        ]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.dialog,
            !isScrollable && styles.fill,
            { paddingBottom: insets.bottom },
            isDesktop && styles.desktopDialog,
          ]}
        >
          <ScreenHeader
            title={title}
            right={<IconButton label="Close" icon={X} onPress={onClose} />}
          />
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.dialogScrim },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: sizes.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  desktopContainer: { justifyContent: 'center' },
  desktopDialog: {
    maxHeight: desktopSizes.modalMaxHeight,
    marginBottom: spacing.xxl,
    paddingBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: sizes.hairline,
  },
  fill: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
