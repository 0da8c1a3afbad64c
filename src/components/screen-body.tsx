import { type ReactNode, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { Notice } from './sheet/notice';
import { SnackbarOutlet } from './snackbar';

export type ScreenBodyProps = {
  children?: ReactNode;
  /** Buttons in a row that stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** A failure to show above the footer. */
  error?: string | null;
  /** Pass false when `children` is a list or canvas that fills the body. */
  isScrollable?: boolean;
  /** Scrolls to the end whenever the content grows, for a form below a growing list. */
  isAnchoredToEnd?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  footerStyle?: StyleProp<ViewStyle>;
};

/** The keyboard-aware content and footer that sheets and full screens share. */
export function ScreenBody({
  children,
  footer,
  error,
  isScrollable = true,
  isAnchoredToEnd,
  contentStyle,
  footerStyle,
}: ScreenBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const hasFooter = Boolean(footer || error);

  return (
    <View style={[styles.body, { paddingBottom: insets.bottom }]}>
      <View style={styles.body}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollView}
            onContentSizeChange={
              isAnchoredToEnd ? () => scrollView.current?.scrollToEnd() : undefined
            }
            bottomOffset={footerHeight + spacing.lg}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          pointerEvents="box-none"
          style={StyleSheet.absoluteFill}
        >
          <SnackbarOutlet />
        </KeyboardStickyView>
      </View>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer, footerStyle]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {error ? <Notice tone="error" message={error} /> : null}
            {footer ? <View style={styles.buttons}>{footer}</View> : null}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },

  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
