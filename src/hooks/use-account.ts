import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { ACCOUNT } from '@/db/account';
import type { Account, Roles } from '@/domain/account';
import { UserError } from '@/domain/user-error';
import type { Backend } from '@/services/backend';
import { loadBackend } from '@/services/load-backend';

import { useServices } from './app-context';
import { useLocalValue } from './use-database-query';

/** Returns the signed-in account, null when signed out, and undefined until that is known. */
export function useAccount(): Account | null | undefined {
  return useLocalValue(ACCOUNT);
}

/** Returns the function that loads the backend. It rejects in a build that has none. */
export function useBackendLoader(): () => Promise<Backend> {
  const { backendConfig } = useServices();
  return useCallback(async () => {
    if (!backendConfig) {
      throw new UserError('This version of Matside is not connected to a server.');
    }
    return loadBackend(backendConfig);
  }, [backendConfig]);
}

/** Reads the roles of the signed-in account from the server. It stays pending while signed out. */
export function useRoles(): UseQueryResult<Roles> {
  const uid = useAccount()?.uid ?? '';
  const getBackend = useBackendLoader();
  return useQuery({
    queryKey: ['roles', uid],
    queryFn: async () => (await getBackend()).accounts.getRoles(uid),
    enabled: uid !== '',
    networkMode: 'always',
    retry: false,
  });
}
