import type { UseQueryResult } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { MatBackground } from '@/components/mat-background';
import { ScreenBody, type ScreenBodyProps } from '@/components/screen-body';
import { Scrim } from '@/components/scrim';
import { EmptyState } from '@/components/sheet/empty-state';
import { IconButton } from '@/components/sheet/icon-button';
import { goBack } from '@/components/sheet/sheet';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { describeAccountError } from '@/screens/account/account-messages';
import { colors, spacing } from '@/theme';
import { desktopSizes } from '@/theme/desktop';
import { instructorSizes } from '@/theme/instructor';

type InstructorPageProps = ScreenBodyProps & {
  title?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Uses the whole width of the window. */
  isFullWidth?: boolean;
};

export function InstructorPage({
  title,
  actions,
  isFullWidth,
  ...bodyProps
}: InstructorPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDesktop = useIsDesktop();
  return (
    <MatBackground>
      <View
        aria-hidden={!isFocused}
        style={[styles.page, !isFullWidth && styles.column, { paddingTop: insets.top }]}
      >
        <View style={[styles.header, isDesktop && !isFullWidth && styles.desktopHeader]}>
          <IconButton label="Back" icon={ChevronLeft} onPress={goBack} />
          <View style={styles.title}>
            {title && (
              <AppText variant={isDesktop ? 'question' : 'title'} role="heading">
                {title}
              </AppText>
            )}
          </View>
          {actions}
        </View>
        <ScreenBody {...bodyProps} />
      </View>
      <Scrim />
    </MatBackground>
  );
}

/** What a page shows while `query` has no data: a spinner, or the failure with a retry. */
export function QueryFallback({ query }: { query: UseQueryResult<unknown> }): ReactNode {
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon={CloudOff}
        title="This page did not load"
        message={describeAccountError(query.error)}
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }
  return <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.spinner} />;
}

export function MissingClass(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="No class has this code"
      message="It was mistyped, or the class was deleted."
      action={{ label: 'Open classes', onPress: () => router.dismissTo('/instructor') }}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', alignSelf: 'center' },
  column: { maxWidth: desktopSizes.pageMaxWidth },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  desktopHeader: { minHeight: instructorSizes.headerHeight },
  title: { flex: 1 },
  spinner: { flex: 1 },
});
