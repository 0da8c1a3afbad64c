import { View } from 'react-native';

type PermissionStatus = 'granted' | 'undetermined' | 'denied';

/**
 * The system's side of expo-camera in screen tests. It is reset before each test. To scan, fire
 * `barcodeScanned` with `{ data }` on the view whose test id is `camera`.
 */
export const fakeCamera = {
  permission: 'undetermined' as PermissionStatus,
  /** What the user answers to the permission prompt. */
  promptAnswer: 'granted' as PermissionStatus,
  reset() {
    this.permission = 'undetermined';
    this.promptAnswer = 'granted';
  },
};

export const expoCameraMock = {
  CameraView: View,
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: fakeCamera.permission }),
    async requestCameraPermissionsAsync() {
      if (fakeCamera.permission === 'undetermined') {
        fakeCamera.permission = fakeCamera.promptAnswer;
      }
      return { status: fakeCamera.permission };
    },
  },
};
