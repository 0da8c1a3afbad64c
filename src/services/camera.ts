import { Camera } from 'expo-camera';

import { prepareQrDecoder } from './qr-decoder';
import { type SystemPermission, toPermissionState } from './system-permission';

export const CAMERA_PERMISSION: SystemPermission = {
  name: 'camera',
  async getState() {
    // The camera starts decoding as soon as the state is `granted`.
    await prepareQrDecoder();
    return toPermissionState(await Camera.getCameraPermissionsAsync());
  },
  request: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
};
