import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Dialog } from '@/components/dialog/dialog';
import { Button } from '@/components/sheet/button';
import { Card, RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { SectionLabel } from '@/components/sheet/section-label';
import type { OutlineEntry } from '@/domain/game-plan/graph';
import type { GamePlanEdge } from '@/domain/records/game-plan';
import { openGlossaryTerm, openTechnique } from '@/screens/techniques/technique-rows';
import { Thumbnail } from '@/screens/techniques/thumbnail';
import { spacing } from '@/theme';
import { flowchartSizes } from '@/theme/game-plans';

import { getDrawingSource } from './node-drawing';
import { BranchRow } from './step-rows';

type StepDialogProps = {
  entry: OutlineEntry;
  isReadOnly: boolean;
  onAddNext: () => void;
  onPressEdge: (edge: GamePlanEdge) => void;
  onRename: () => void;
  onDelete: () => void;
  onClose: () => void;
};

export function StepDialog({
  entry: { node, branches },
  isReadOnly,
  onAddNext,
  onPressEdge,
  onRename,
  onDelete,
  onClose,
}: StepDialogProps): ReactNode {
  const { label, techniqueKey, position } = node;
  const source = getDrawingSource(node);

  function openGuideEntry(): void {
    onClose();
    if (position) {
      openGlossaryTerm(position.key);
    } else if (techniqueKey) {
      openTechnique(techniqueKey);
    }
  }

  return (
    <Dialog
      title={label}
      onClose={onClose}
      footer={
        !isReadOnly && <Button label="Add next step" icon={Plus} isWide onPress={onAddNext} />
      }
    >
      {source && (
        <Card style={styles.drawing}>
          <Thumbnail source={source} width={flowchartSizes.dialogDrawingWidth} />
        </Card>
      )}
      <RowCard>
        {(position || techniqueKey) && (
          <ListRow title="Open in the guide" icon={BookOpen} onPress={openGuideEntry} />
        )}
        {!isReadOnly && (
          <ListRow title="Rename step" icon={Pencil} hasChevron={false} onPress={onRename} />
        )}
        {!isReadOnly && (
          <ListRow
            title="Delete step"
            icon={Trash}
            isDestructive
            hasChevron={false}
            onPress={onDelete}
          />
        )}
      </RowCard>
      {branches.length > 0 && (
        <>
          <SectionLabel title="Leads to" />
          <RowCard>
            {branches.map((branch) => (
              <BranchRow
                key={branch.target.id}
                branch={branch}
                onPress={isReadOnly ? undefined : () => onPressEdge(branch.edge)}
              />
            ))}
          </RowCard>
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ drawing: { alignItems: 'center', padding: spacing.sm } });
