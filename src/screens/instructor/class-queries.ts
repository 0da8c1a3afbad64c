import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ClubClass } from '@/domain/club-class';
import { UserError } from '@/domain/user-error';
import { useBackendLoader } from '@/hooks/use-account';
import { describeAccountError } from '@/screens/account/account-messages';
import type { ClubClassApi } from '@/services/backend';

export const CLASS_PAGE_SIZE = 50;

const CLASSES_KEY = 'clubClasses';
const SERVER_QUERY_OPTIONS = { networkMode: 'always', retry: false } as const;

export function useClassList(uid: string, maxCount = CLASS_PAGE_SIZE): UseQueryResult<ClubClass[]> {
  const getBackend = useBackendLoader();
  return useQuery({
    ...SERVER_QUERY_OPTIONS,
    queryKey: [CLASSES_KEY, 'list', uid, maxCount],
    queryFn: async () => (await getBackend()).classes.listClasses(uid, maxCount),
    placeholderData: keepPreviousData,
  });
}

/** The data is null for an unknown or deleted code. */
export function useClubClass(code: string): UseQueryResult<ClubClass | null> {
  const getBackend = useBackendLoader();
  return useQuery({
    ...SERVER_QUERY_OPTIONS,
    queryKey: [CLASSES_KEY, 'class', code],
    queryFn: async () => (await getBackend()).classes.getClass(code),
    // A form reads its class once, so it must not start from a cached one.
    gcTime: 0,
  });
}

/** Runs `write` on the server and then refreshes the classes. It fails with a `UserError`. */
export function useClassMutation<Input, Result>(
  write: (classes: ClubClassApi, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const getBackend = useBackendLoader();
  const queryClient = useQueryClient();
  return useMutation({
    networkMode: 'always',
    async mutationFn(input: Input) {
      try {
        return await write((await getBackend()).classes, input);
      } catch (cause) {
        throw new UserError(describeAccountError(cause), { cause });
      }
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [CLASSES_KEY] }),
  });
}
