import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { ActionMenu } from '@/components/dialog/action-menu';
import { TextDialog } from '@/components/dialog/text-dialog';
import { goBack } from '@/components/sheet/sheet';
import { useSnackbar } from '@/components/snackbar';
import { saveRecord } from '@/db/records';
import {
  deleteCustomTechnique,
  type DeletedTechnique,
  restoreCustomTechnique,
} from '@/db/repositories/techniques';
import { formatCount } from '@/domain/format';
import { nameSchema } from '@/domain/records/fields';
import type { Technique } from '@/domain/technique';
import { useWrite } from '@/hooks/use-write';

export function CustomTechniqueMenu({ technique }: { technique: Technique }): ReactNode {
  const { key, name, category } = technique;
  const write = useWrite();
  const showSnackbar = useSnackbar();
  const [isRenaming, setIsRenaming] = useState(false);

  function offerUndo(deleted: DeletedTechnique): void {
    const tagCount = deleted.tagIds.length;
    showSnackbar({
      message:
        tagCount > 0
          ? `Technique and ${formatCount(tagCount, 'session tag')} deleted`
          : 'Technique deleted',
      action: {
        label: 'Undo',
        onPress: () => void write((transaction) => restoreCustomTechnique(transaction, deleted)),
      },
    });
  }

  function deleteTechnique(): void {
    goBack();
    void write(async (transaction) => offerUndo(await deleteCustomTechnique(transaction, key)));
  }

  return (
    <>
      <ActionMenu
        title={name}
        actions={[
          { label: 'Rename', icon: Pencil, onPress: () => setIsRenaming(true) },
          { label: 'Delete technique', icon: Trash, isDestructive: true, onPress: deleteTechnique },
        ]}
      />
      {isRenaming && (
        <TextDialog
          title="Rename technique"
          label="Name"
          draftKey={`techniqueName:${key}`}
          schema={nameSchema}
          initialText={name}
          save={(transaction, { text }) =>
            saveRecord(transaction, 'customTechniques', { id: key, name: text, category })
          }
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
