import { Linking, Platform } from 'react-native';

import { useSnackbar } from '@/components/snackbar';
import { describeWriteError } from '@/domain/user-error';
import { playHaptic } from '@/services/haptics';
import { PermissionError } from '@/services/permission-error';

const SETTINGS_ACTION = { label: 'Settings', onPress: () => void Linking.openSettings() };

/** Returns a function that shows `error`, with a link to the settings for a refused permission. */
export function useFailureSnackbar(): (error: unknown) => void {
  const showSnackbar = useSnackbar();
  return (error) => {
    const canOpenSettings = error instanceof PermissionError && Platform.OS !== 'web';
    playHaptic('error');
    showSnackbar({
      message: describeWriteError(error),
      action: canOpenSettings ? SETTINGS_ACTION : undefined,
    });
  };
}
