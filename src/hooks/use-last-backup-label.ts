import { LAST_BACKUP_AT } from '@/db/last-backup';
import { formatRelativeDate } from '@/domain/format';
import { toLocalDate } from '@/domain/local-date';

import { useLocalValue } from './use-database-query';
import { useToday } from './use-today';

/** Returns the last backup's date or "Never", and undefined until it is read. */
export function useLastBackupLabel(): string | undefined {
  const lastBackupAt = useLocalValue(LAST_BACKUP_AT);
  const today = useToday();
  if (lastBackupAt === undefined) {
    return undefined;
  }
  return lastBackupAt === null ? 'Never' : formatRelativeDate(toLocalDate(lastBackupAt), today);
}
