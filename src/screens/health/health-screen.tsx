import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Watch from 'lucide-react-native/icons/watch';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/app-text';
import { ProGate, ReadOnlyNotice } from '@/components/pro-gate';
import { RowCard } from '@/components/sheet/card';
import { EmptyState } from '@/components/sheet/empty-state';
import { ListRow } from '@/components/sheet/list-row';
import { Notice } from '@/components/sheet/notice';
import { Sheet } from '@/components/sheet/sheet';
import { SwitchRow } from '@/components/sheet/switch-row';
import { setLocalValue } from '@/db/local-values';
import { HEALTH_LINK } from '@/db/repositories/health';
import { formatCount } from '@/domain/format';
import { PRO_FEATURE_LABELS } from '@/domain/pro-features';
import { HEALTH_WINDOW_DAYS } from '@/domain/workout';
import { useServices } from '@/hooks/app-context';
import { useDatabaseQuery, useLocalValue } from '@/hooks/use-database-query';
import { useProAction } from '@/hooks/use-pro-access';
import { useProfileLabel } from '@/hooks/use-profiles';
import { useWrite } from '@/hooks/use-write';
import type { HealthAccess, HealthStore } from '@/services/health/health-store';
import { listPendingSessions } from '@/sync/health-sync';

import { PulseDisplay } from './pulse-display';
import { type HealthLink, useHealthAccess, useHealthLink, useHealthProfileId } from './use-health';
import { WorkoutList } from './workout-list';

const TITLE = PRO_FEATURE_LABELS.health;

function FeatureSummary(): ReactNode {
  return (
    <>
      <RowCard>
        <ListRow
          icon={Dumbbell}
          title="Sessions become workouts"
          subtitle={`New ones, and the last ${HEALTH_WINDOW_DAYS} days`}
        />
        <ListRow
          icon={HeartPulse}
          title="Heart rate on each session"
          subtitle="Average and highest"
        />
        <ListRow icon={Watch} title="Watch workouts in one tap" subtitle="Never logged twice" />
      </RowCard>
      <AppText variant="secondary" isCentered>
        Heart rates are stored with your sessions, so your backups, exports and cloud sync include
        them.
      </AppText>
    </>
  );
}

type AccessNoticeProps = { store: HealthStore; access: HealthAccess; onOpenSettings: () => void };

function AccessNotice({ store, access, onOpenSettings }: AccessNoticeProps): ReactNode {
  switch (access) {
    case 'unavailable':
      return <Notice message={`${store.name} does not run on this device.`} />;
    case 'installRequired':
      return (
        <Notice
          message={`${store.name} is missing or out of date.`}
          action={{ label: 'Install', onPress: onOpenSettings }}
        />
      );
    case 'notGranted':
      return (
        <Notice
          message={`This is off because access to workouts was refused. Allow it in ${store.settingsLocation}, then turn this on again.`}
          action={{ label: 'Open', onPress: onOpenSettings }}
        />
      );
    case 'granted':
      return null;
  }
}

function useSaveStatus(link: HealthLink | null | undefined): string | undefined {
  const { getNow } = useServices();
  const pendingSessions = useDatabaseQuery(['pendingWorkouts', link?.profileId], async (reader) =>
    link ? listPendingSessions(reader, link.profileId, getNow()) : null,
  );
  if (!pendingSessions) {
    return undefined;
  }
  return pendingSessions.length === 0
    ? 'Workouts are up to date'
    : `${formatCount(pendingSessions.length, 'session')} waiting to be saved`;
}

type HealthSheetProps = {
  store: HealthStore;
  profileId: string;
  linkState: 'on' | 'refused' | null;
};

function HealthSheet({ store, profileId, linkState }: HealthSheetProps): ReactNode {
  const write = useWrite();
  const runProAction = useProAction();
  const link = useHealthLink();
  const saveStatus = useSaveStatus(link);
  const { data: access, refetch: readAccess } = useHealthAccess(store);

  const linking = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const answer = await store.requestAccess();
      await readAccess();
      const nextState = answer === 'granted' ? 'on' : 'refused';
      await write((transaction) => setLocalValue(transaction, HEALTH_LINK, nextState));
    },
  });
  const settings = useMutation({ networkMode: 'always', mutationFn: store.openSettings });

  function setLinked(isOn: boolean): void {
    settings.reset();
    if (isOn) {
      runProAction('health', () => linking.mutate());
    } else {
      void write((transaction) => setLocalValue(transaction, HEALTH_LINK, null));
    }
  }

  const isStoreMissing = access === 'unavailable' || access === 'installRequired';
  return (
    <Sheet
      title={TITLE}
      subtitle={useProfileLabel(profileId)}
      error={linking.isError || settings.isError ? `${store.name} did not open. Try again.` : null}
    >
      <ReadOnlyNotice feature="health" />
      <RowCard>
        <SwitchRow
          label={store.name}
          subtitle={saveStatus}
          isOn={linkState === 'on'}
          isDisabled={linking.isPending || (isStoreMissing && linkState !== 'on')}
          onChange={setLinked}
        />
      </RowCard>
      {access && (isStoreMissing || linkState === 'refused') && (
        <AccessNotice store={store} access={access} onOpenSettings={() => settings.mutate()} />
      )}
      {link && !isStoreMissing ? (
        <WorkoutList {...link} />
      ) : (
        <>
          <PulseDisplay caption={linkState === 'on' ? 'Paused' : 'Not linked'} />
          <FeatureSummary />
        </>
      )}
      <RowCard>
        <ListRow title="Privacy" icon={Shield} onPress={() => router.navigate('/privacy')} />
      </RowCard>
    </Sheet>
  );
}

export function HealthScreen(): ReactNode {
  const { healthStore } = useServices();
  const profileId = useHealthProfileId();
  const linkState = useLocalValue(HEALTH_LINK);
  // Turning the link off without Pro access must not open the paywall.
  const [hasBeenLinked, setHasBeenLinked] = useState(false);
  if (linkState === 'on' && !hasBeenLinked) {
    setHasBeenLinked(true);
  }

  if (!healthStore || !profileId) {
    return (
      <Sheet title={TITLE}>
        <EmptyState
          icon={Smartphone}
          title={healthStore ? 'Needs an adult’s profile' : 'Needs the phone app'}
          message="Matside links an adult’s log to Apple Health on an iPhone and to Health Connect on Android."
        />
      </Sheet>
    );
  }
  if (linkState === undefined) {
    return <Sheet title={TITLE} />;
  }
  return (
    <ProGate feature="health" hasRecords={hasBeenLinked}>
      <HealthSheet store={healthStore} profileId={profileId} linkState={linkState} />
    </ProGate>
  );
}
