import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SnackbarProvider } from '@/components/snackbar';
import { openDatabase } from '@/db/database';
import { loadDraftStore } from '@/db/draft-store';
import { getEntitlement } from '@/db/entitlement';
import { getProfileState } from '@/db/repositories/profiles';
import { AppContext, type AppDependencies, useServices } from '@/hooks/app-context';
import { refreshDatabaseQueries, useDatabaseQuery } from '@/hooks/use-database-query';
import { getLogAccess, LogAccessContext } from '@/hooks/use-log-access';
import { EntitlementContext } from '@/hooks/use-pro-access';
import { ProfileContext } from '@/hooks/use-profiles';
import { DatabaseInUseError } from '@/services/expo-sqlite-connection';
import type { Services } from '@/services/services';
import { colors } from '@/theme';
import { fontSources } from '@/theme/fonts';

import { RecoveryBoundary } from './recovery-boundary';
import { OtherTabScreen, RecoveryScreen } from './recovery-screen';

void SplashScreen.preventAutoHideAsync();

async function openDependencies(services: Services): Promise<AppDependencies> {
  const connection = await services.openConnection();
  const database = await openDatabase({ ...services, connection });
  return { services, database, drafts: await loadDraftStore(database) };
}

/** Renders its children once the profiles, the entitlement and the log's access are known. */
function StoredStateProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  // One query, so that the route guards never see one of these change before the others.
  const state = useDatabaseQuery(['storedState'], async (reader) => ({
    profileState: await getProfileState(reader),
    entitlement: await getEntitlement(reader),
    access: await getLogAccess(reader, services),
  }));
  const isLoaded = state !== undefined;

  useEffect(() => {
    if (isLoaded) {
      SplashScreen.hide();
    }
  }, [isLoaded]);

  if (!isLoaded) {
    return null;
  }
  return (
    <ProfileContext value={state.profileState}>
      <EntitlementContext value={state.entitlement}>
        <LogAccessContext value={state.access}>{children}</LogAccessContext>
      </EntitlementContext>
    </ProfileContext>
  );
}

type AppProvidersProps = PropsWithChildren<{ services: Services }>;

function DatabaseProvider({
  dependencies,
  children,
}: PropsWithChildren<{ dependencies: AppDependencies }>): ReactNode {
  const [queryClient] = useState(() => new QueryClient());
  useEffect(
    () => dependencies.database.subscribe(() => refreshDatabaseQueries(queryClient)),
    [dependencies, queryClient],
  );
  return (
    <AppContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <StoredStateProvider>
          <SnackbarProvider>{children}</SnackbarProvider>
        </StoredStateProvider>
      </QueryClientProvider>
    </AppContext>
  );
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [startup, setStartup] = useState<{ dependencies?: AppDependencies; error?: unknown }>({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    openDependencies(services).then(
      (dependencies) => setStartup({ dependencies }),
      (error: unknown) => setStartup({ error }),
    );
  }, [services, attemptCount]);

  function retryStartup(): void {
    setStartup({});
    setAttemptCount(attemptCount + 1);
  }

  function renderContent(): ReactNode {
    if (startup.error instanceof DatabaseInUseError) {
      return <OtherTabScreen onRetry={retryStartup} />;
    }
    if (startup.error) {
      return (
        <RecoveryScreen
          title="Your log did not open"
          error={startup.error}
          onRetry={retryStartup}
        />
      );
    }
    return (
      startup.dependencies && (
        <RecoveryBoundary>
          <DatabaseProvider dependencies={startup.dependencies}>{children}</DatabaseProvider>
        </RecoveryBoundary>
      )
    );
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {/* Without its fonts the app is still usable in the system's. */}
        <KeyboardProvider>{(areFontsLoaded || fontError) && renderContent()}</KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
