import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { ActionMenu } from '@/components/dialog/action-menu';
import { TextDialog } from '@/components/dialog/text-dialog';
import { goBack } from '@/components/sheet/sheet';
import { saveRecord } from '@/db/records';
import { updateGamePlan } from '@/db/repositories/game-plans';
import { MAX_TITLE_LENGTH, titleSchema } from '@/domain/records/fields';
import type { GamePlan } from '@/domain/records/game-plan';
import { useServices } from '@/hooks/app-context';
import { useProAction } from '@/hooks/use-pro-access';
import { useDeleteWithUndo, useWrite } from '@/hooks/use-write';

export function PlanMenu({ plan }: { plan: GamePlan }): ReactNode {
  const { createId } = useServices();
  const write = useWrite();
  const deleteWithUndo = useDeleteWithUndo();
  const runProAction = useProAction();
  const [isRenaming, setIsRenaming] = useState(false);

  async function duplicatePlan(): Promise<void> {
    const name = `Copy of ${plan.name}`.slice(0, MAX_TITLE_LENGTH);
    const copy = { ...plan, id: createId(), name };
    if (await write((transaction) => saveRecord(transaction, 'gamePlans', copy))) {
      router.replace(`/game-plans/${copy.id}`);
    }
  }

  function deletePlan(): void {
    goBack();
    void deleteWithUndo('gamePlans', plan.id, 'Plan deleted');
  }

  return (
    <>
      <ActionMenu
        title={plan.name}
        actions={[
          {
            label: 'Rename plan',
            icon: Pencil,
            onPress: () => runProAction('gamePlans', () => setIsRenaming(true)),
          },
          {
            label: 'Duplicate plan',
            icon: Copy,
            onPress: () => runProAction('gamePlans', () => void duplicatePlan()),
          },
          { label: 'Delete plan', icon: Trash, isDestructive: true, onPress: deletePlan },
        ]}
      />
      {isRenaming && (
        <TextDialog
          title="Rename plan"
          label="Name"
          draftKey={`gamePlanName:${plan.id}`}
          schema={titleSchema}
          initialText={plan.name}
          save={(transaction, { text: name }) =>
            updateGamePlan(transaction, plan.id, () => ({ name }))
          }
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
