import { Graph as DagreGraph, layout } from '@dagrejs/dagre';

import type { Point } from '../viewport';
import { COLUMN_GAP, NODE_HEIGHT, NODE_WIDTH, ROW_GAP } from './geometry';
import type { Graph } from './graph';

/** Arranges the nodes in rows, so that edges point downwards unless they close a cycle. */
export function arrangeGraph({ nodes, edges }: Graph): Graph {
  const dagreGraph = new DagreGraph();
  dagreGraph.setGraph({ nodesep: COLUMN_GAP, ranksep: ROW_GAP });
  for (const { id } of nodes) {
    dagreGraph.setNode(id, { width: NODE_WIDTH, height: NODE_HEIGHT });
  }
  for (const { from, to } of edges) {
    if (dagreGraph.hasNode(from) && dagreGraph.hasNode(to)) {
      dagreGraph.setEdge(from, to, {});
    }
  }
  layout(dagreGraph);
  return {
    nodes: nodes.map((node) => {
      const center: Point = dagreGraph.node(node.id);
      return {
        ...node,
        x: Math.round(center.x - NODE_WIDTH / 2),
        y: Math.round(center.y - NODE_HEIGHT / 2),
      };
    }),
    edges,
  };
}
