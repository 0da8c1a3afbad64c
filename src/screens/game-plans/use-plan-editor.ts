import { useState } from 'react';

import type { Transaction } from '@/db/database';
import { updateGamePlan } from '@/db/repositories/game-plans';
import type { Graph } from '@/domain/game-plan/graph';
import { useWrite } from '@/hooks/use-write';

const MAX_UNDO_COUNT = 100;

export type GraphChange = (graph: Graph) => Graph;

export type PlanEditor = {
  canUndo: boolean;
  /** Saves `change` in its own transaction. Resolves to the new graph, or null after a failure. */
  editGraph: (change: GraphChange) => Promise<Graph | null>;
  /** Saves `change` in the transaction of a form. */
  applyChange: (transaction: Transaction, change: GraphChange) => Promise<Graph>;
  undoEdit: () => Promise<void>;
};

/** Saves each edit at once, and keeps the earlier graphs for as long as the plan is open. */
export function usePlanEditor(planId: string): PlanEditor {
  const write = useWrite();
  const [undoStack, setUndoStack] = useState<Graph[]>([]);

  async function applyChange(transaction: Transaction, change: GraphChange): Promise<Graph> {
    const { previous, next } = await updateGamePlan(transaction, planId, change);
    const { nodes, edges } = previous;
    if (JSON.stringify(previous) !== JSON.stringify(next)) {
      setUndoStack((stack) => [...stack, { nodes, edges }].slice(-MAX_UNDO_COUNT));
    }
    return next;
  }

  async function editGraph(change: GraphChange): Promise<Graph | null> {
    let editedGraph: Graph | null = null;
    const isSaved = await write(async (transaction) => {
      editedGraph = await applyChange(transaction, change);
    });
    return isSaved ? editedGraph : null;
  }

  async function undoEdit(): Promise<void> {
    const graph = undoStack.at(-1);
    if (graph && (await write((transaction) => updateGamePlan(transaction, planId, () => graph)))) {
      setUndoStack((stack) => stack.filter((entry) => entry !== graph));
    }
  }

  return { canUndo: undoStack.length > 0, editGraph, applyChange, undoEdit };
}
