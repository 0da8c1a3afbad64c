import { router } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import KeyRound from 'lucide-react-native/icons/key-round';
import Monitor from 'lucide-react-native/icons/monitor';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { EmptyState } from '@/components/sheet/empty-state';
import { IconButton } from '@/components/sheet/icon-button';
import { useAccount, useRoles } from '@/hooks/use-account';

import { InstructorPage, QueryFallback } from './instructor-page';

export function AccountButton(): ReactNode {
  return <IconButton label="Account" icon={CircleUser} onPress={() => router.push('/account')} />;
}

/** Renders `children` for a signed-in instructor in a browser, and else says what is missing. */
export function InstructorGate({ children }: { children: (uid: string) => ReactNode }): ReactNode {
  const account = useAccount();
  const roles = useRoles();
  const isWeb = Platform.OS === 'web';
  if (isWeb && account && roles.data?.isInstructor) {
    return children(account.uid);
  }

  function renderReason(): ReactNode {
    if (!isWeb) {
      return <EmptyState icon={Monitor} title="Classes are published in the web app" />;
    }
    if (account === null) {
      return (
        <EmptyState
          icon={QrCode}
          title="Sign in to publish classes"
          message="Instructors need no subscription, and students need no account."
          action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
        />
      );
    }
    if (account && roles.data && !roles.isFetching) {
      return (
        <EmptyState
          icon={KeyRound}
          title="This account is not an instructor’s"
          message={`Ask whoever runs Matside for your club to give ${account.email} the instructor role. It is free.`}
          action={{ label: 'Check again', onPress: () => void roles.refetch() }}
        />
      );
    }
    return <QueryFallback query={roles} />;
  }

  return (
    <InstructorPage title="Classes" actions={account && <AccountButton />}>
      {renderReason()}
    </InstructorPage>
  );
}
