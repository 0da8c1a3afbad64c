import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactNode, useEffect, useState } from 'react';

import { FullScreenLayout } from '@/components/full-screen-layout';
import { QrScanner } from '@/components/qr-scanner';
import { Button } from '@/components/sheet/button';
import { goBack } from '@/components/sheet/sheet';
import type { ClassScan } from '@/db/repositories/check-ins';
import { getClassSchedule } from '@/domain/check-in';
import { describeWriteError } from '@/domain/user-error';
import { useDatabase, useDraftStore } from '@/hooks/app-context';
import { useActiveProfile, useProfileState } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';
import { StatusDisplay } from '@/screens/account/status-display';
import { playHaptic } from '@/services/haptics';

import { submitCheckIn } from './check-in-queue';
import { CodeDialog } from './code-dialog';
import { ConfirmStep } from './confirm-step';
import { useClassLookup } from './use-class-lookup';

export function CheckInScreen(): ReactNode {
  const { code: linkedCode } = useLocalSearchParams<{ code?: string }>();
  const stores = { database: useDatabase(), drafts: useDraftStore() };
  const { profiles } = useProfileState();
  const activeProfileId = useActiveProfile().id;
  const today = useToday();
  const [isFollowingLink, setIsFollowingLink] = useState(Boolean(linkedCode));
  const [isTyping, setIsTyping] = useState(false);
  const [scanToConfirm, setScanToConfirm] = useState<ClassScan | null>(null);
  const lookup = useClassLookup();
  const checkIn = useMutation({
    networkMode: 'always',
    mutationFn: ({ profileIds, scan }: { profileIds: string[]; scan: ClassScan }) =>
      submitCheckIn(stores, profileIds, scan),
  });

  // A link is always confirmed, because any app or page can open one.
  const { mutate: lookUpClass } = lookup;
  useEffect(() => {
    if (linkedCode) {
      lookUpClass(String(linkedCode), {
        onSuccess: setScanToConfirm,
        onSettled: () => setIsFollowingLink(false),
      });
    }
  }, [linkedCode, lookUpClass]);

  /** Opens Log session for the active profile if it is among `profileIds`, else for the first. */
  function saveCheckIn(profileIds: string[], scan: ClassScan): void {
    function openSession(sessionIds: string[]): void {
      playHaptic('success');
      const sessionId = sessionIds[profileIds.indexOf(activeProfileId)] ?? sessionIds[0];
      router.replace(`/sessions/${sessionId}/check-in`);
    }
    checkIn.mutate({ profileIds, scan }, { onSuccess: openSession });
  }

  function continueWithScan(scan: ClassScan): void {
    setIsTyping(false);
    const isToday = !scan.clubClass || getClassSchedule(scan.clubClass).date === today;
    if (isToday && profiles.length === 1) {
      saveCheckIn([activeProfileId], scan);
    } else {
      playHaptic('selection');
      setScanToConfirm(scan);
    }
  }

  function submitText(text: string): void {
    lookUpClass(text, { onSuccess: continueWithScan });
  }

  function showCodeDialog(): void {
    lookup.reset();
    setIsTyping(true);
  }

  const failure = lookup.error ?? checkIn.error;
  const error = failure ? describeWriteError(failure) : undefined;

  if (scanToConfirm) {
    return (
      <ConfirmStep
        scan={scanToConfirm}
        error={error}
        onConfirm={(profileIds) => saveCheckIn(profileIds, scanToConfirm)}
        onBack={() => setScanToConfirm(null)}
      />
    );
  }
  // The scanner would ask for the camera, which a link does not need.
  if (isFollowingLink) {
    return (
      <FullScreenLayout contentStyle={{ justifyContent: 'center' }}>
        <StatusDisplay label="Check in" headline="Searching" detail="Finding the class" />
      </FullScreenLayout>
    );
  }
  return (
    <QrScanner
      title="Check in"
      caption={lookup.isPending ? 'Finding the class' : 'Scan the class code'}
      error={isTyping ? null : error}
      isPaused={isTyping || lookup.isPending || checkIn.isPending}
      onScan={submitText}
      onClose={goBack}
      renderActions={(hasCamera) => (
        <Button
          variant={hasCamera ? 'secondary' : 'main'}
          label="Enter code"
          icon={Keyboard}
          isWide
          onPress={showCodeDialog}
        />
      )}
    >
      {isTyping && (
        <CodeDialog
          error={error}
          isBusy={lookup.isPending}
          onSubmit={submitText}
          onEdit={lookup.reset}
          onClose={() => setIsTyping(false)}
        />
      )}
    </QrScanner>
  );
}
