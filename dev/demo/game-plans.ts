import { CORE_TECHNIQUES } from '@/content/core-techniques';
import { createTechniqueContent } from '@/content/game-plans';
import { createRange } from '@/domain/collections';
import { addNode, connectNodes, type Graph, setEdgeLabel } from '@/domain/game-plan/graph';
import type { GamePlan } from '@/domain/records/game-plan';

const BRANCH_COUNT = 3;
const CYCLE_INTERVAL = 10;

/** Returns a tree of labelled edges, in which every tenth node also leads back to the root. */
export function createDemoGamePlan(id: string, profileId: string, nodeCount: number): GamePlan {
  let graph: Graph = { nodes: [], edges: [] };
  for (const index of createRange(0, nodeCount - 1)) {
    const technique = CORE_TECHNIQUES[index % CORE_TECHNIQUES.length] ?? { key: '', name: '' };
    const edge = { from: `node-${Math.floor((index - 1) / BRANCH_COUNT)}`, to: `node-${index}` };
    graph = addNode(graph, { id: edge.to, ...createTechniqueContent(technique) }, edge.from);
    graph = setEdgeLabel(graph, edge, 'They defend');
    if (index % CYCLE_INTERVAL === 0) {
      graph = connectNodes(graph, { from: edge.to, to: 'node-0' });
    }
  }
  return { id, profileId, name: `Plan with ${nodeCount} steps`, ...graph };
}
