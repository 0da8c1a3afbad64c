import { timestampSchema } from '@/domain/records/fields';

import { defineLocalValue } from './local-values';

/** When this device last handed a complete backup to the share sheet. */
export const LAST_BACKUP_AT = defineLocalValue('lastBackupAt', timestampSchema);
