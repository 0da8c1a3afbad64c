import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { DisplayBanner } from '@/components/panel/display-banner';
import { Button } from '@/components/sheet/button';
import { Card } from '@/components/sheet/card';
import { Notice } from '@/components/sheet/notice';
import { useSnackbar } from '@/components/snackbar';
import { setPendingCheckIn } from '@/db/repositories/check-ins';
import { getClassSchedule, isOpenForCheckIn, type PendingCheckIn } from '@/domain/check-in';
import type { ClubClass } from '@/domain/club-class';
import { formatDate, formatSessionTitle } from '@/domain/format';
import { describeWriteError } from '@/domain/user-error';
import { useDatabase, useDraftStore } from '@/hooks/app-context';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';
import { spacing } from '@/theme';

import { fillInSession } from './check-in-queue';
import { useDeferredFill, usePendingCheckIn } from './use-pending-check-ins';

const BANNER_TEXT = {
  queued: { title: 'Check-in pending', subtitle: 'Waiting to connect' },
  unknown: { title: 'Check-in failed', subtitle: 'Unknown code' },
  'other-day': { title: 'Confirm check-in', subtitle: 'Another day' },
} as const;

/** Takes the last session's place on Home while a check-in is incomplete. */
export function CheckInBanner({ checkIn }: { checkIn: PendingCheckIn }): ReactNode {
  const { title, subtitle } = BANNER_TEXT[checkIn.lookup.status];
  return (
    <DisplayBanner
      isOutlined
      title={title}
      subtitle={subtitle}
      detail={checkIn.code}
      accessibilityLabel={`${title}. ${subtitle}`}
      onPress={() => router.navigate(`/sessions/${checkIn.sessionId}`)}
    />
  );
}

type OtherDayQuestionProps = {
  checkIn: PendingCheckIn;
  clubClass: ClubClass;
  onDismiss: () => void;
};

function OtherDayQuestion({ checkIn, clubClass, onDismiss }: OtherDayQuestionProps): ReactNode {
  const stores = { database: useDatabase(), drafts: useDraftStore() };
  const showSnackbar = useSnackbar();
  const isOpen = isOpenForCheckIn(clubClass, useToday());
  const classDate = formatDate(getClassSchedule(clubClass).date, 'EEEE d MMMM');

  function confirmClass(): void {
    fillInSession(stores, checkIn, clubClass).catch((error: unknown) =>
      showSnackbar({ message: describeWriteError(error) }),
    );
  }

  return (
    <Card>
      <AppText variant="title" role="heading">
        This code is for another day
      </AppText>
      <AppText color="secondaryText">
        {`${checkIn.code} is the ${formatSessionTitle(clubClass).toLowerCase()} at ${clubClass.clubName} on ${classDate}.`}
      </AppText>
      <View style={styles.buttons}>
        <Button variant="secondary" label="Keep as it is" isWide onPress={onDismiss} />
        {isOpen && (
          <Button variant="secondary" label="Use that class" isWide onPress={confirmClass} />
        )}
      </View>
    </Card>
  );
}

function describeQueued({ code }: PendingCheckIn): string {
  return `Check-in ${code} is pending. The class and its notes are added once you are online.`;
}

/** The state of the session's check-in. It renders nothing once that is complete. */
export function CheckInNotice({ sessionId }: { sessionId: string }): ReactNode {
  const checkIn = usePendingCheckIn(sessionId);
  const write = useWrite();

  function dismissCheckIn(): void {
    void write((transaction) => setPendingCheckIn(transaction, sessionId, null));
  }

  if (!checkIn) {
    return null;
  }
  switch (checkIn.lookup.status) {
    case 'queued':
      return <Notice message={describeQueued(checkIn)} />;
    case 'unknown':
      return (
        <Notice
          tone="error"
          message={`No class has the code ${checkIn.code}. This session stays in your log.`}
          action={{ label: 'Dismiss', onPress: dismissCheckIn }}
        />
      );
    case 'other-day':
      return (
        <OtherDayQuestion
          checkIn={checkIn}
          clubClass={checkIn.lookup.clubClass}
          onDismiss={dismissCheckIn}
        />
      );
  }
}

/** For the form of a stored session. A queued class is filled in after the form closes. */
export function CheckInFormNotice({ sessionId }: { sessionId: string }): ReactNode {
  useDeferredFill(sessionId);
  const checkIn = usePendingCheckIn(sessionId);
  return checkIn?.lookup.status === 'queued' && <Notice message={describeQueued(checkIn)} />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
