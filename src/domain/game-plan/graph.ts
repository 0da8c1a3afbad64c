import { groupItems } from '../collections';
import {
  type GamePlan,
  type GamePlanEdge,
  type GamePlanNode,
  MAX_EDGE_COUNT,
  MAX_NODE_COUNT,
} from '../records/game-plan';
import { UserError } from '../user-error';
import { doRectanglesOverlap, type Point } from '../viewport';
import { COLUMN_GAP, getNodeRectangle, NODE_HEIGHT, NODE_WIDTH, ROW_GAP } from './geometry';

export type Graph = Pick<GamePlan, 'nodes' | 'edges'>;

/** What a node stands for, without its identity and coordinates. */
export type NodeContent = Pick<GamePlanNode, 'label' | 'techniqueKey' | 'position'>;

/** Identifies an edge: two nodes have at most one in each direction. */
export type EdgeEnds = Pick<GamePlanEdge, 'from' | 'to'>;

export function findNode({ nodes }: Graph, nodeId: string | null): GamePlanNode | undefined {
  return nodes.find(({ id }) => id === nodeId);
}

function isSameEdge(left: EdgeEnds, right: EdgeEnds): boolean {
  return left.from === right.from && left.to === right.to;
}

export function canConnect(graph: Graph, ends: EdgeEnds): boolean {
  return ends.from !== ends.to && !graph.edges.some((edge) => isSameEdge(edge, ends));
}

/** Returns the free point nearest to `preferred` in its row, trying right and left in turn. */
function findFreeOrigin({ nodes }: Graph, preferred: Point): Point {
  for (let attempt = 0; ; attempt += 1) {
    const columnOffset = Math.ceil(attempt / 2) * (attempt % 2 === 1 ? 1 : -1);
    const origin = { x: preferred.x + columnOffset * (NODE_WIDTH + COLUMN_GAP), y: preferred.y };
    const rectangle = getNodeRectangle(origin);
    if (!nodes.some((node) => doRectanglesOverlap(getNodeRectangle(node), rectangle))) {
      return origin;
    }
  }
}

/** Adds an edge, unless it exists or would join a node to itself. Cycles are allowed. */
export function connectNodes(graph: Graph, ends: EdgeEnds): Graph {
  if (!canConnect(graph, ends)) {
    return graph;
  }
  if (graph.edges.length >= MAX_EDGE_COUNT) {
    throw new UserError(`A plan holds up to ${MAX_EDGE_COUNT} arrows. Remove one first.`);
  }
  return { nodes: graph.nodes, edges: [...graph.edges, { ...ends, label: null }] };
}

/** Adds a node below `parentId` with an edge from it or, without a parent, in the first row. */
export function addNode(
  graph: Graph,
  node: NodeContent & { id: string },
  parentId: string | null,
): Graph {
  if (graph.nodes.length >= MAX_NODE_COUNT) {
    throw new UserError(`A plan holds up to ${MAX_NODE_COUNT} steps. Start another plan.`);
  }
  const parent = findNode(graph, parentId);
  const preferred = parent
    ? { x: parent.x, y: parent.y + NODE_HEIGHT + ROW_GAP }
    : (graph.nodes[0] ?? { x: 0, y: 0 });
  const nodes = [...graph.nodes, { ...node, ...findFreeOrigin(graph, preferred) }];
  const extendedGraph = { nodes, edges: graph.edges };
  return parent ? connectNodes(extendedGraph, { from: parent.id, to: node.id }) : extendedGraph;
}

export function updateNode(
  { nodes, edges }: Graph,
  nodeId: string,
  changes: Partial<Omit<GamePlanNode, 'id'>>,
): Graph {
  return {
    nodes: nodes.map((node) => (node.id === nodeId ? { ...node, ...changes } : node)),
    edges,
  };
}

export function removeNode({ nodes, edges }: Graph, nodeId: string): Graph {
  return {
    nodes: nodes.filter(({ id }) => id !== nodeId),
    edges: edges.filter(({ from, to }) => from !== nodeId && to !== nodeId),
  };
}

/** An empty `label` removes the label. */
export function setEdgeLabel({ nodes, edges }: Graph, ends: EdgeEnds, label: string): Graph {
  return {
    nodes,
    edges: edges.map((edge) => (isSameEdge(edge, ends) ? { ...edge, label: label || null } : edge)),
  };
}

export function removeEdge({ nodes, edges }: Graph, ends: EdgeEnds): Graph {
  return { nodes, edges: edges.filter((edge) => !isSameEdge(edge, ends)) };
}

export type Branch = { edge: GamePlanEdge; target: GamePlanNode };
export type OutlineEntry = { node: GamePlanNode; branches: Branch[] };

/** Lists each node once with its outgoing edges, breadth first from the nodes that start a path. */
export function createOutline({ nodes, edges }: Graph): OutlineEntry[] {
  const nodesById = new Map(nodes.map((node) => [node.id, node]));
  const edgesBySource = groupItems(edges, ({ from }) => from);
  const targetIds = new Set(edges.map(({ to }) => to));
  const entries = new Map<string, OutlineEntry>();

  // A cycle has no start, so every node is a candidate after the true starts.
  for (const root of [...nodes.filter(({ id }) => !targetIds.has(id)), ...nodes]) {
    const queue = [root];
    for (let node = queue.shift(); node; node = queue.shift()) {
      if (!entries.has(node.id)) {
        const branches = (edgesBySource.get(node.id) ?? []).flatMap((edge) => {
          const target = nodesById.get(edge.to);
          return target ? [{ edge, target }] : [];
        });
        entries.set(node.id, { node, branches });
        queue.push(...branches.map(({ target }) => target));
      }
    }
  }
  return [...entries.values()];
}
