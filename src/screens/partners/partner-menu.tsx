import { router } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { ActionMenu } from '@/components/dialog/action-menu';
import { ConfirmDialog } from '@/components/dialog/confirm-dialog';
import { Dialog } from '@/components/dialog/dialog';
import { goBack } from '@/components/sheet/sheet';
import { useSnackbar } from '@/components/snackbar';
import { mergePartners } from '@/db/repositories/partners';
import { formatRank } from '@/domain/format';
import type { Partner } from '@/domain/records/round';
import { useDeleteWithUndo, useWrite } from '@/hooks/use-write';

import { PartnerSearch } from './partner-picker-dialog';

function MergeDialog({ partner, onClose }: { partner: Partner; onClose: () => void }): ReactNode {
  const write = useWrite();
  const showSnackbar = useSnackbar();
  const [query, setQuery] = useState('');
  const [duplicate, setDuplicate] = useState<Partner | null>(null);

  async function mergeDuplicate(confirmedDuplicate: Partner): Promise<void> {
    if (await write((transaction) => mergePartners(transaction, partner, confirmedDuplicate))) {
      showSnackbar({ message: 'Partners merged' });
    }
  }

  return duplicate ? (
    <ConfirmDialog
      title="Merge partners"
      message={`Every round with ${duplicate.name} (${formatRank(duplicate).toLowerCase()}) moves to ${partner.name}, who keeps the higher rank. This cannot be undone.`}
      confirmLabel="Merge"
      onConfirm={() => void mergeDuplicate(duplicate)}
      onClose={onClose}
    />
  ) : (
    <Dialog title={`Duplicate of ${partner.name}`} onClose={onClose} isScrollable={false}>
      <PartnerSearch
        excludedId={partner.id}
        query={query}
        onChangeQuery={setQuery}
        onPick={setDuplicate}
      />
    </Dialog>
  );
}

export function PartnerMenu({ partner }: { partner: Partner }): ReactNode {
  const deleteWithUndo = useDeleteWithUndo();
  const [isMerging, setIsMerging] = useState(false);

  function deletePartner(): void {
    goBack();
    void deleteWithUndo('partners', partner.id, `${partner.name} deleted, rounds kept`);
  }

  return (
    <>
      <ActionMenu
        title={partner.name}
        actions={[
          {
            label: 'Edit',
            icon: Pencil,
            onPress: () => router.push(`/partners/${partner.id}/edit`),
          },
          { label: 'Merge a duplicate', icon: Merge, onPress: () => setIsMerging(true) },
          { label: 'Delete partner', icon: Trash, isDestructive: true, onPress: deletePartner },
        ]}
      />
      {isMerging && <MergeDialog partner={partner} onClose={() => setIsMerging(false)} />}
    </>
  );
}
