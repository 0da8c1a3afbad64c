import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { GridPattern } from '@/components/grid-pattern';
import { PanZoomView } from '@/components/pan-zoom-view';
import { formatCount } from '@/domain/format';
import { findNodeAt, getLabelPoint, getNodeOrigins } from '@/domain/game-plan/geometry';
import type { Graph } from '@/domain/game-plan/graph';
import type { GamePlanEdge } from '@/domain/records/game-plan';
import { type Point, toContentPoint } from '@/domain/viewport';
import type { PanZoomControls } from '@/hooks/use-pan-zoom';
import { colors, sizes } from '@/theme';
import { flowchartSizes } from '@/theme/game-plans';

import { Arrows, EdgeLabel, NodeView } from './flowchart-parts';
import { useDrawnNodeIds } from './use-drawn-node-ids';

/** In a dense plan, a drag that starts on a node pans while the nodes are this small. */
const MIN_DRAG_SCALE = 0.4;

type FlowchartProps = {
  graph: Graph;
  controls: PanZoomControls;
  selectedNodeId: string | null;
  isReadOnly: boolean;
  /** Called with null for a press on the background. */
  onPressNode: (nodeId: string | null) => void;
  onPressEdge: (edge: GamePlanEdge) => void;
  onDragStart: (nodeId: string) => void;
  /** Resolves to whether the move was saved. */
  onMoveNode: (nodeId: string, origin: Point) => Promise<boolean>;
};

function findEdgeAt({ nodes, edges }: Graph, point: Point): GamePlanEdge | undefined {
  const origins = getNodeOrigins(nodes);
  return edges.find((edge) => {
    const center = getLabelPoint(origins, edge);
    const width = edge.label ? flowchartSizes.labelWidth : sizes.touchTarget;
    return (
      center !== null &&
      Math.abs(point.x - center.x) < width / 2 &&
      Math.abs(point.y - center.y) < flowchartSizes.labelHeight / 2
    );
  });
}

/** The plan as a chart. One gesture handler hit-tests all nodes, and drags on the UI thread. */
export function Flowchart({
  graph,
  controls,
  selectedNodeId,
  isReadOnly,
  onPressNode,
  onPressEdge,
  onDragStart,
  onMoveNode,
}: FlowchartProps): ReactNode {
  const { edges } = graph;
  // The selected node is last, so it is drawn and hit above the others.
  const nodes = useMemo(
    () => [
      ...graph.nodes.filter(({ id }) => id !== selectedNodeId),
      ...graph.nodes.filter(({ id }) => id === selectedNodeId),
    ],
    [graph.nodes, selectedNodeId],
  );
  const { camera, panBy, constrainToContent } = controls;
  const origins = useSharedValue(getNodeOrigins(nodes));
  const draggedNodeId = useSharedValue<string | null>(null);
  const drawnNodeIds = useDrawnNodeIds(nodes, controls);

  useEffect(() => origins.set(getNodeOrigins(graph.nodes)), [origins, graph.nodes]);

  function saveMove(nodeId: string, { x, y }: Point): void {
    void onMoveNode(nodeId, { x: Math.round(x), y: Math.round(y) }).then((isSaved) => {
      if (!isSaved) {
        origins.set(getNodeOrigins(nodes));
      }
    });
  }

  const panGesture = Gesture.Pan()
    .withTestId('flowchart-pan')
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onBegin(({ x, y }) => {
      const canDrag = !isReadOnly && camera.get().scale >= MIN_DRAG_SCALE;
      draggedNodeId.set(canDrag ? findNodeAt(nodes, toContentPoint(camera.get(), { x, y })) : null);
    })
    .onStart(({ numberOfPointers }) => {
      const nodeId = numberOfPointers === 1 ? draggedNodeId.get() : null;
      draggedNodeId.set(nodeId);
      if (nodeId) {
        scheduleOnRN(onDragStart, nodeId);
      }
    })
    .onChange(({ changeX, changeY }) => {
      const nodeId = draggedNodeId.get();
      const origin = nodeId && origins.get()[nodeId];
      if (nodeId && origin) {
        const { scale } = camera.get();
        const movedOrigin = { x: origin.x + changeX / scale, y: origin.y + changeY / scale };
        origins.set({ ...origins.get(), [nodeId]: movedOrigin });
      } else {
        panBy({ x: changeX, y: changeY });
      }
    })
    .onEnd(() => {
      const nodeId = draggedNodeId.get();
      const origin = nodeId && origins.get()[nodeId];
      if (nodeId && origin) {
        scheduleOnRN(saveMove, nodeId, origin);
      } else {
        constrainToContent();
      }
    });

  const tapGesture = Gesture.Tap()
    .withTestId('flowchart-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const point = toContentPoint(camera.get(), { x, y });
      const nodeId = findNodeAt(nodes, point);
      const edge = nodeId || isReadOnly ? undefined : findEdgeAt(graph, point);
      if (edge) {
        onPressEdge(edge);
      } else {
        onPressNode(nodeId);
      }
    });

  return (
    <View testID="fixed-size-text" style={styles.chart}>
      <GridPattern shape="dots" pitch={flowchartSizes.gridPitch} color={colors.separator} />
      <PanZoomView
        controls={controls}
        panGesture={panGesture}
        tapGesture={tapGesture}
        accessibilityLabel={`Flowchart with ${formatCount(nodes.length, 'step')} and ${formatCount(edges.length, 'arrow')}. The outline lists them.`}
        underlay={<Arrows edges={edges} origins={origins} camera={camera} />}
      >
        {nodes.map((node) => (
          <NodeView
            key={node.id}
            node={node}
            origins={origins}
            isSelected={node.id === selectedNodeId}
            isDrawingShown={drawnNodeIds.has(node.id)}
          />
        ))}
        {edges
          .filter(({ label }) => label)
          .map((edge) => (
            <EdgeLabel key={`${edge.from}/${edge.to}`} edge={edge} origins={origins} />
          ))}
      </PanZoomView>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flex: 1,
    borderTopWidth: sizes.hairline,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.display,
  },
});
