import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { MatBackground } from '@/components/mat-background';
import { DisplayText } from '@/components/panel/display-text';
import { Scrim } from '@/components/scrim';
import { Button } from '@/components/sheet/button';
import { useAccount, useRoles } from '@/hooks/use-account';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { useSyncStatus } from '@/hooks/use-sync';
import { describeSyncStatus } from '@/screens/account/account-messages';
import { StatusDisplay } from '@/screens/account/status-display';
import type { LogAccess } from '@/sync/log-access';
import { getSyncCounts } from '@/sync/outbox';
import { spacing } from '@/theme';
import { desktopSizes } from '@/theme/desktop';

import { LandingPanel } from './landing-panel';

const SIGN_IN = { label: 'Sign in', path: '/sign-in' };
const ACCOUNT = { label: 'Account', path: '/account' };
const CLASSES = { label: 'Publish a class', path: '/instructor' };

const CONTENT = {
  'signed-out': {
    title: 'Your training log, at a desk',
    message:
      'With Matside Pro, the sessions, rounds and notes on your phone are here too. Instructors publish class codes without a subscription.',
    links: [SIGN_IN, CLASSES],
  },
  unsubscribed: {
    title: 'The web app is part of Pro',
    message:
      'Subscribe in the phone app and sign in there with the same address. Your log then opens here.',
    links: [ACCOUNT, CLASSES],
  },
  instructor: {
    title: 'Put a code on the wall',
    message:
      'Publish a class, and everyone who scans it gets a session with your notes. Your own log opens here with Matside Pro.',
    links: [CLASSES, ACCOUNT],
  },
  'other-account': {
    title: 'Another log is in this browser',
    message: 'It belongs to another account. Choose what happens to it before yours opens.',
    links: [ACCOUNT],
  },
  loading: {
    title: 'Opening your log',
    message: 'It downloads once, and then stays in this browser.',
    links: [ACCOUNT],
  },
};

function DownloadStatus(): ReactNode {
  const status = useSyncStatus();
  const counts = useDatabaseQuery(['syncCounts'], getSyncCounts);
  return counts && <StatusDisplay label="Cloud sync" {...describeSyncStatus(status, counts)} />;
}

/** What the web app shows in place of Home while the log is not open. */
export function LandingScreen({ access }: { access: Exclude<LogAccess, 'open'> }): ReactNode {
  const isFocused = useIsFocused();
  const isDesktop = useIsDesktop();
  const account = useAccount();
  const isInstructor = useRoles().data?.isInstructor;
  const { title, message, links } =
    CONTENT[access === 'unsubscribed' && isInstructor ? 'instructor' : access];

  return (
    <MatBackground>
      <ScrollView aria-hidden={!isFocused} contentContainerStyle={styles.page}>
        <View style={styles.text}>
          <DisplayText size="medium">Matside</DisplayText>
          <AppText variant={isDesktop ? 'headline' : 'question'} role="heading">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
          {access === 'loading' && <DownloadStatus />}
          <View style={styles.buttons}>
            {links.map(({ label, path }, index) => (
              <Button
                key={path}
                variant={index === 0 && access !== 'loading' ? 'main' : 'secondary'}
                label={label}
                isWide={!isDesktop}
                onPress={() => router.navigate(path)}
              />
            ))}
          </View>
          <AppText variant="secondary">
            {account ? `Signed in as ${account.email}` : 'No feed, no ads and no tracking.'}
          </AppText>
        </View>
        <LandingPanel />
      </ScrollView>
      <Scrim />
    </MatBackground>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: desktopSizes.pageMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: spacing.xxl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  text: { width: desktopSizes.landingTextWidth, maxWidth: '100%', gap: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
