import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Reader } from '@/db/database';
import { getLocalValue, type LocalValue, setLocalValue } from '@/db/local-values';

import { useDatabase } from './app-context';

const DATABASE_KEY = 'database';

/** SQLite needs no network, stays fresh until a write, and fails to the error boundary. */
const DATABASE_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  retry: false,
  throwOnError: true,
} as const;

/** Refetches the mounted queries and drops the rest, so no screen opens with stale data. */
export function refreshDatabaseQueries(queryClient: QueryClient): Promise<void> {
  queryClient.removeQueries({ queryKey: [DATABASE_KEY], type: 'inactive' });
  return queryClient.invalidateQueries({ queryKey: [DATABASE_KEY] });
}

type QueryOptions = {
  /** Returns the previous key's result while a new key loads, for filters and search. */
  shouldKeepPrevious?: boolean;
};

/**
 * Runs `read` and runs it again after every write. Returns undefined until the first result.
 * `key` must contain every value that `read` depends on.
 */
export function useDatabaseQuery<Result>(
  key: readonly unknown[],
  read: (reader: Reader) => Promise<Result>,
  options?: QueryOptions,
): Result | undefined {
  const database = useDatabase();
  const query = useQuery({
    ...DATABASE_QUERY_OPTIONS,
    queryKey: [DATABASE_KEY, ...key],
    queryFn: () => database.read(read),
    placeholderData: options?.shouldKeepPrevious ? keepPreviousData : undefined,
  });
  return query.data;
}

export type Page<Item, Cursor> = { items: Item[]; nextCursor: Cursor | null };

export type PagedItems<Item> = { items: Item[] | undefined; loadNextPage: () => void };

/** `useDatabaseQuery` for a list that loads page by page. The first page's cursor is null. */
export function usePagedDatabaseQuery<Item, Cursor>(
  key: readonly unknown[],
  readPage: (reader: Reader, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
): PagedItems<Item> {
  const database = useDatabase();
  const { data, fetchNextPage, hasNextPage } = useInfiniteQuery<
    Page<Item, Cursor>,
    Error,
    InfiniteData<Page<Item, Cursor>>,
    unknown[],
    Cursor | null
  >({
    ...DATABASE_QUERY_OPTIONS,
    queryKey: [DATABASE_KEY, ...key],
    queryFn: ({ pageParam }) =>
      database.read((reader) => readPage(reader, pageParam as Cursor | null)),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  function loadNextPage(): void {
    if (hasNextPage) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }
  return { items, loadNextPage };
}

/** Returns undefined until the value is read, and null when none is stored. */
export function useLocalValue<Value>(localValue: LocalValue<Value>): Value | null | undefined {
  return useDatabaseQuery(['localValue', localValue.key], (reader) =>
    getLocalValue(reader, localValue),
  );
}

type UpdateLocalValue<Value> = (update: (current: Value | null) => Value | null) => Promise<void>;

/**
 * Returns a function that shows a change at once and then stores it, without refetching other
 * queries. A failure restores the stored value and rejects. The value must have been read, and
 * only through `useLocalValue`.
 */
export function useOptimisticUpdate<Value>(localValue: LocalValue<Value>): UpdateLocalValue<Value> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const queryKey = [DATABASE_KEY, 'localValue', localValue.key];
  return async (update) => {
    const value = update(queryClient.getQueryData<Value | null>(queryKey) ?? null);
    // A read that is already queued would return the previous value.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, value);
    try {
      await database.write((transaction) => setLocalValue(transaction, localValue, value), {
        isSilent: true,
      });
    } catch (error) {
      await queryClient.invalidateQueries({ queryKey });
      throw error;
    }
  };
}
