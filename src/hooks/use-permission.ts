import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { addForegroundListener } from '@/services/app-events';
import type { PermissionState, SystemPermission } from '@/services/system-permission';

type PermissionControls = {
  /** Undefined until the system has answered. */
  state: PermissionState | undefined;
  /** Shows the system's prompt, if it still has one, and returns the new state. */
  request: () => Promise<PermissionState>;
};

/** Tracks `permission`, and reads it again when the user returns from the system's settings. */
export function usePermission(permission: SystemPermission): PermissionControls {
  const queryClient = useQueryClient();
  const { data: state, refetch } = useQuery({
    queryKey: ['permission', permission.name],
    queryFn: () => permission.getState().catch((): PermissionState => 'unsupported'),
    networkMode: 'always',
  });

  useEffect(() => addForegroundListener(() => void refetch()), [refetch]);

  const request = useCallback(async () => {
    const nextState = await permission.request().catch((): PermissionState => 'unsupported');
    queryClient.setQueryData(['permission', permission.name], nextState);
    return nextState;
  }, [permission, queryClient]);

  return { state, request };
}
