import { createRange } from '../collections';
import { MAX_NODE_COUNT } from '../records/game-plan';
import { doRectanglesOverlap, getCenter } from '../viewport';
import {
  buildArrowPaths,
  findNodeAt,
  getEdgeCurve,
  getInitialBounds,
  getNodeRectangle,
} from './geometry';
import {
  addNode,
  connectNodes,
  createOutline,
  type Graph,
  removeNode,
  setEdgeLabel,
} from './graph';
import { arrangeGraph } from './layout';

/** `createGraph('abc', ['ab'])` has three nodes at the origin and an edge from a to b. */
function createGraph(nodeIds: Iterable<string>, edgeIds: string[] = []): Graph {
  return {
    nodes: [...nodeIds].map((id) => ({ id, label: id, techniqueKey: null, x: 0, y: 0 })),
    edges: edgeIds.map(([from, to]) => ({ from, to, label: null })),
  };
}

function addChild(graph: Graph, id: string, parentId: string): Graph {
  return addNode(graph, { id, label: id, techniqueKey: null }, parentId);
}

function hasOverlappingNodes({ nodes }: Graph): boolean {
  const rectangles = nodes.map(getNodeRectangle);
  return rectangles.some((left, index) =>
    rectangles.slice(index + 1).some((right) => doRectanglesOverlap(left, right)),
  );
}

describe('editing', () => {
  it('connects a new node to its parent', () => {
    expect(addChild(createGraph('a'), 'b', 'a').edges).toEqual([
      { from: 'a', to: 'b', label: null },
    ]);
  });

  it('places siblings apart', () => {
    const graph = [...'bcde'].reduce((result, id) => addChild(result, id, 'a'), createGraph('a'));
    expect(hasOverlappingNodes(graph)).toBe(false);
  });

  it('refuses a node beyond the limit', () => {
    const graph = createGraph(createRange(1, MAX_NODE_COUNT).map(String));
    expect(() => addChild(graph, 'extra', '1')).toThrow('A plan holds up to 300 steps.');
  });

  it('allows a cycle', () => {
    expect(connectNodes(createGraph('ab', ['ab']), { from: 'b', to: 'a' }).edges).toHaveLength(2);
  });

  it.each([
    ['a repeated edge', { from: 'a', to: 'b' }],
    ['an edge from a node to itself', { from: 'a', to: 'a' }],
  ])('ignores %s', (_name, ends) => {
    expect(connectNodes(createGraph('ab', ['ab']), ends).edges).toHaveLength(1);
  });

  it('removes the edges of a removed node', () => {
    expect(removeNode(createGraph('abc', ['ab', 'bc', 'ac']), 'b')).toEqual(
      createGraph('ac', ['ac']),
    );
  });

  it('labels only the edge in the given direction', () => {
    const { edges } = setEdgeLabel(
      createGraph('ab', ['ab', 'ba']),
      { from: 'b', to: 'a' },
      'Swept',
    );
    expect(edges.map(({ label }) => label)).toEqual([null, 'Swept']);
  });
});

describe('createOutline', () => {
  const listIds = (graph: Graph): string[] => createOutline(graph).map(({ node }) => node.id);

  it('starts at the node that nothing leads to', () => {
    expect(listIds(createGraph('cba', ['ab', 'bc']))).toEqual(['a', 'b', 'c']);
  });

  it('lists each node of a cycle once', () => {
    expect(listIds(createGraph('abc', ['ab', 'bc', 'ca']))).toEqual(['a', 'b', 'c']);
  });
});

describe('arrangeGraph', () => {
  it('puts a target below its source', () => {
    const [source, target] = arrangeGraph(createGraph('ab', ['ab'])).nodes;
    expect(target.y).toBeGreaterThan(source.y);
  });

  it('separates the nodes of a graph with a cycle and an unconnected node', () => {
    const graph = arrangeGraph(createGraph('abcde', ['ab', 'ac', 'cd', 'da']));
    expect(hasOverlappingNodes(graph)).toBe(false);
  });
});

describe('geometry', () => {
  const edge = { from: 'a', to: 'b', label: null };

  it('finds the topmost of two nodes at a point', () => {
    expect(findNodeAt(createGraph('ab').nodes, { x: 10, y: 10 })).toBe('b');
  });

  it('opens a very wide plan at its first node', () => {
    const bounds = getInitialBounds([
      { x: 5000, y: 0 },
      { x: 0, y: 200 },
    ]);
    expect(getCenter(bounds).x).toBe(getCenter(getNodeRectangle({ x: 5000, y: 0 })).x);
  });

  it('routes an upward edge beside its nodes', () => {
    const curve = getEdgeCurve({ a: { x: 0, y: 400 }, b: { x: 0, y: 0 } }, edge);
    expect(curve?.[1].x).toBeLessThan(0);
  });

  it('draws nothing for an edge whose node is missing', () => {
    const paths = buildArrowPaths({ a: { x: 0, y: 0 } }, [edge], { x: 0, y: 0, scale: 1 });
    expect(paths).toEqual({ lines: '', arrowheads: '' });
  });
});
