import { Stack, useLocalSearchParams } from 'expo-router';
import Network from 'lucide-react-native/icons/network';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Undo from 'lucide-react-native/icons/undo-2';
import Workflow from 'lucide-react-native/icons/workflow';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReadOnlyNotice } from '@/components/pro-gate';
import { Button } from '@/components/sheet/button';
import { EmptyState } from '@/components/sheet/empty-state';
import { IconButton } from '@/components/sheet/icon-button';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { SegmentedControl } from '@/components/sheet/segmented-control';
import { Sheet } from '@/components/sheet/sheet';
import { getRecord } from '@/db/records';
import { getGraphBounds, getInitialBounds, getNodeRectangle } from '@/domain/game-plan/geometry';
import { createOutline, findNode, updateNode } from '@/domain/game-plan/graph';
import { arrangeGraph } from '@/domain/game-plan/layout';
import type { GamePlan, GamePlanEdge, GamePlanNode } from '@/domain/records/game-plan';
import { getCenter, type Point } from '@/domain/viewport';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { usePanZoom } from '@/hooks/use-pan-zoom';
import { useProAccess } from '@/hooks/use-pro-access';
import { useProfileLabel } from '@/hooks/use-profiles';
import { playHaptic } from '@/services/haptics';
import { spacing } from '@/theme';

import { type EditorDialog, EditorDialogs } from './editor-dialogs';
import { Flowchart } from './flowchart';
import { PlanMenu } from './plan-menu';
import { PlanOutline } from './plan-outline';
import { usePlanEditor } from './use-plan-editor';

const VIEWS = ['Chart', 'Outline'] as const;
const SCALE_LIMITS = { minScale: 0.04, maxScale: 1.5 };
/** The scale at which a new step is shown: it leaves its neighbours in view. */
const NEW_NODE_SCALE = 0.9;

function PlanSheet({ plan }: { plan: GamePlan }): ReactNode {
  const isPro = useProAccess();
  const editor = usePlanEditor(plan.id);
  const controls = usePanZoom(
    getGraphBounds(plan.nodes),
    SCALE_LIMITS,
    getInitialBounds(plan.nodes),
  );
  const [view, setView] = useState<(typeof VIEWS)[number]>('Chart');
  const [dialog, setDialog] = useState<EditorDialog | null>(null);
  const [selectedNodeId, setSelectedNodeId] = useState<string | null>(null);
  const selectedNode = view === 'Chart' ? findNode(plan, selectedNodeId) : undefined;
  const isEmpty = plan.nodes.length === 0;

  const openStep = (nodeId: string): void => setDialog({ type: 'step', nodeId });
  const openEdge = (edge: GamePlanEdge): void => setDialog({ type: 'edge', edge });
  const startNewStep = (): void =>
    setDialog({ type: 'addStep', parentId: selectedNode?.id ?? null });

  /** The first press selects a node, and the second opens it. */
  function pressNode(nodeId: string | null): void {
    playHaptic('selection');
    setSelectedNodeId(nodeId);
    if (nodeId && (nodeId === selectedNodeId || !isPro)) {
      openStep(nodeId);
    }
  }

  async function moveNode(nodeId: string, origin: Point): Promise<boolean> {
    return (await editor.editGraph((graph) => updateNode(graph, nodeId, origin))) !== null;
  }

  function revealNode(node: GamePlanNode): void {
    setSelectedNodeId(node.id);
    // Before its first layout the chart has no viewport, and it then fits itself to the plan.
    if (controls.viewport.width > 0) {
      controls.centerOn(getCenter(getNodeRectangle(node)), NEW_NODE_SCALE);
    }
  }

  async function arrangeNodes(): Promise<void> {
    const graph = await editor.editGraph(arrangeGraph);
    if (graph) {
      controls.fitBounds(getGraphBounds(graph.nodes));
    }
  }

  function renderPlan(): ReactNode {
    if (isEmpty) {
      return <EmptyState icon={Workflow} title="No steps yet" />;
    }
    return view === 'Outline' ? (
      <PlanOutline
        outline={createOutline(plan)}
        onPressNode={openStep}
        onPressEdge={isPro ? openEdge : undefined}
      />
    ) : (
      <Flowchart
        graph={plan}
        controls={controls}
        selectedNodeId={selectedNodeId}
        isReadOnly={!isPro}
        onPressNode={pressNode}
        onPressEdge={openEdge}
        onDragStart={setSelectedNodeId}
        onMoveNode={moveNode}
      />
    );
  }

  const toolbar = (
    <>
      <View style={styles.tools}>
        <IconButton
          label="Undo edit"
          icon={Undo}
          isDisabled={!editor.canUndo}
          onPress={() => void editor.undoEdit()}
        />
        {selectedNode ? (
          <IconButton label="Edit step" icon={Pencil} onPress={() => openStep(selectedNode.id)} />
        ) : (
          <IconButton
            label="Arrange steps"
            icon={Network}
            isDisabled={isEmpty}
            onPress={() => void arrangeNodes()}
          />
        )}
      </View>
      <Button
        label={selectedNode ? 'Add next step' : 'Add step'}
        icon={Plus}
        isWide
        onPress={startNewStep}
      />
    </>
  );

  return (
    <Sheet
      title={plan.name}
      subtitle={useProfileLabel(plan.profileId)}
      action={<PlanMenu plan={plan} />}
      isScrollable={false}
      footer={isPro && toolbar}
    >
      {/* The swipe that goes back on iOS would compete with panning. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <View style={styles.header}>
        <ReadOnlyNotice feature="gamePlans" />
        {!isEmpty && (
          <SegmentedControl
            label="View"
            options={VIEWS}
            value={view}
            formatOption={String}
            onChange={setView}
          />
        )}
      </View>
      {renderPlan()}
      {dialog && (
        <EditorDialogs
          dialog={dialog}
          plan={plan}
          editor={editor}
          onChangeDialog={setDialog}
          onNodeAdded={revealNode}
        />
      )}
    </Sheet>
  );
}

export function GamePlanScreen(): ReactNode {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const plan = useDatabaseQuery(['gamePlan', planId], (reader) =>
    getRecord(reader, 'gamePlans', planId),
  );
  if (plan === undefined) {
    return <Sheet title="" />;
  }
  return plan ? <PlanSheet key={plan.id} plan={plan} /> : <MissingRecordSheet title="Game plan" />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  tools: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
