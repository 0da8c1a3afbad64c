import { getRecord } from '@/db/records';
import { listPartners } from '@/db/repositories/rounds';
import type { Partner } from '@/domain/records/round';
import { useDatabaseQuery } from '@/hooks/use-database-query';

/** Returns every partner, by name. */
export function usePartners(): Partner[] | undefined {
  return useDatabaseQuery(['partners'], listPartners);
}

/** Returns undefined while loading, and null when there is no such partner. */
export function usePartner(partnerId: string | null): Partner | null | undefined {
  return useDatabaseQuery(['partner', partnerId], async (reader) =>
    partnerId ? getRecord(reader, 'partners', partnerId) : null,
  );
}
