import type { ReactNode } from 'react';

import { TextDialog } from '@/components/dialog/text-dialog';
import { Button } from '@/components/sheet/button';
import {
  addNode,
  connectNodes,
  createOutline,
  findNode,
  type Graph,
  removeEdge,
  removeNode,
  setEdgeLabel,
  updateNode,
} from '@/domain/game-plan/graph';
import { nameSchema } from '@/domain/records/fields';
import {
  edgeLabelSchema,
  type GamePlan,
  type GamePlanEdge,
  type GamePlanNode,
} from '@/domain/records/game-plan';
import { useServices } from '@/hooks/app-context';
import { useProAccess } from '@/hooks/use-pro-access';

import { AddStepDialog } from './add-step-dialog';
import { StepDialog } from './step-dialog';
import type { StepOption } from './step-options';
import type { GraphChange, PlanEditor } from './use-plan-editor';

export type EditorDialog =
  | { type: 'step' | 'renameStep'; nodeId: string }
  | { type: 'addStep'; parentId: string | null }
  | { type: 'edge'; edge: GamePlanEdge };

type EditorDialogsProps = {
  dialog: EditorDialog;
  plan: GamePlan;
  editor: PlanEditor;
  onChangeDialog: (dialog: EditorDialog | null) => void;
  onNodeAdded: (node: GamePlanNode) => void;
};

/** Renders the editor's one open dialog, and saves what is chosen in it. */
export function EditorDialogs({
  dialog,
  plan,
  editor: { editGraph, applyChange },
  onChangeDialog,
  onNodeAdded,
}: EditorDialogsProps): ReactNode {
  const { createId } = useServices();
  const isPro = useProAccess();
  const closeDialog = (): void => onChangeDialog(null);

  function closeAndEdit(change: GraphChange): Promise<Graph | null> {
    closeDialog();
    return editGraph(change);
  }

  async function addStep(parentId: string | null, option: StepOption): Promise<void> {
    const { content, existingNodeId } = option;
    if (parentId && existingNodeId) {
      await closeAndEdit((graph) => connectNodes(graph, { from: parentId, to: existingNodeId }));
      return;
    }
    const id = createId();
    const editedGraph = await closeAndEdit((graph) => addNode(graph, { ...content, id }, parentId));
    const node = editedGraph && findNode(editedGraph, id);
    if (node) {
      onNodeAdded(node);
    }
  }

  switch (dialog.type) {
    case 'addStep':
      return (
        <AddStepDialog
          graph={plan}
          parent={findNode(plan, dialog.parentId)}
          onPick={(option) => void addStep(dialog.parentId, option)}
          onClose={closeDialog}
        />
      );
    case 'step': {
      const { nodeId } = dialog;
      const entry = createOutline(plan).find(({ node }) => node.id === nodeId);
      return (
        entry && (
          <StepDialog
            entry={entry}
            isReadOnly={!isPro}
            onAddNext={() => onChangeDialog({ type: 'addStep', parentId: nodeId })}
            onPressEdge={(edge) => onChangeDialog({ type: 'edge', edge })}
            onRename={() => onChangeDialog({ type: 'renameStep', nodeId })}
            onDelete={() => void closeAndEdit((graph) => removeNode(graph, nodeId))}
            onClose={closeDialog}
          />
        )
      );
    }
    case 'renameStep':
      return (
        <TextDialog
          title="Rename step"
          label="Name"
          draftKey={`gamePlanNode:${plan.id}:${dialog.nodeId}`}
          schema={nameSchema}
          initialText={findNode(plan, dialog.nodeId)?.label ?? ''}
          save={(transaction, { text: label }) =>
            applyChange(transaction, (graph) => updateNode(graph, dialog.nodeId, { label }))
          }
          onClose={closeDialog}
        />
      );
    case 'edge': {
      const { edge } = dialog;
      return (
        <TextDialog
          title={`Arrow to ${findNode(plan, edge.to)?.label ?? 'a deleted step'}`}
          label="When"
          draftKey={`gamePlanEdge:${plan.id}:${edge.from}:${edge.to}`}
          schema={edgeLabelSchema}
          initialText={edge.label ?? ''}
          save={(transaction, { text: label }) =>
            applyChange(transaction, (graph) => setEdgeLabel(graph, edge, label))
          }
          onClose={closeDialog}
          secondaryButton={
            <Button
              variant="destructive"
              label="Delete arrow"
              onPress={() => void closeAndEdit((graph) => removeEdge(graph, edge))}
            />
          }
        />
      );
    }
  }
}
