import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import AppWindow from 'lucide-react-native/icons/app-window';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MatBackground } from '@/components/mat-background';
import { Button } from '@/components/sheet/button';
import { EmptyState } from '@/components/sheet/empty-state';
import { Notice } from '@/components/sheet/notice';
import { getRootCauseMessage } from '@/domain/user-error';
import { shareDatabaseFile } from '@/services/database-file';
import { sizes, spacing } from '@/theme';

/** It renders outside the router and the database providers, so it depends on neither. */
function RecoveryLayout({ children }: PropsWithChildren): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <MatBackground>
      <StatusBar style="light" />
      <SafeAreaView style={styles.column}>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </SafeAreaView>
    </MatBackground>
  );
}

export function OtherTabScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <RecoveryLayout>
      <EmptyState
        icon={AppWindow}
        title="Matside is open in another tab"
        message="Your log opens in one tab at a time. Close the other tab to continue here."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </RecoveryLayout>
  );
}

type RecoveryScreenProps = { title: string; error: unknown; onRetry: () => void };

export function RecoveryScreen({ title, error, onRetry }: RecoveryScreenProps): ReactNode {
  const [copyError, setCopyError] = useState<string | null>(null);

  function saveCopy(): void {
    shareDatabaseFile().catch((cause: unknown) =>
      setCopyError(`The copy was not saved: ${getRootCauseMessage(cause)}`),
    );
  }

  return (
    <RecoveryLayout>
      <EmptyState
        icon={TriangleAlert}
        title={title}
        message="Nothing in your log was changed or removed."
      />
      <Notice tone="error" message={copyError ?? getRootCauseMessage(error)} />
      <Button label="Try again" onPress={onRetry} />
      <Button variant="secondary" label="Save a copy of the log file" onPress={saveCopy} />
    </RecoveryLayout>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.columnMaxWidth, alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
