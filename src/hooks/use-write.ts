import { useSnackbar } from '@/components/snackbar';
import type { Transaction } from '@/db/database';
import { deleteRecords, restoreRecords } from '@/db/records';
import type { RecordType } from '@/domain/records/record-types';
import { describeWriteError } from '@/domain/user-error';
import { playHaptic } from '@/services/haptics';

import { useDatabase } from './app-context';

type Write = (run: (transaction: Transaction) => Promise<unknown>) => Promise<boolean>;

/** Returns a function that runs one transaction, shows any failure, and resolves to its success. */
export function useWrite(): Write {
  const database = useDatabase();
  const showSnackbar = useSnackbar();
  return async (run) => {
    try {
      await database.write(run);
      return true;
    } catch (error) {
      playHaptic('error');
      showSnackbar({ message: describeWriteError(error) });
      return false;
    }
  };
}

type DeleteWithUndo = (type: RecordType, id: string, message: string) => Promise<void>;

/** Returns a function that deletes a record at once and shows `message` with Undo. */
export function useDeleteWithUndo(): DeleteWithUndo {
  const write = useWrite();
  const showSnackbar = useSnackbar();
  return async (type, id, message) => {
    if (await write((transaction) => deleteRecords(transaction, type, [id]))) {
      showSnackbar({
        message,
        action: {
          label: 'Undo',
          onPress: () => void write((transaction) => restoreRecords(transaction, type, [id])),
        },
      });
    }
  };
}
