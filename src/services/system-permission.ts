import type { PermissionResponse } from 'expo';

export type PermissionState = 'granted' | 'undetermined' | 'denied' | 'unsupported';

/** A permission of the operating system, as `usePermission` takes it. */
export type SystemPermission = {
  name: string;
  getState: () => Promise<PermissionState>;
  request: () => Promise<PermissionState>;
};

export function toPermissionState({ status }: PermissionResponse): PermissionState {
  return status;
}
