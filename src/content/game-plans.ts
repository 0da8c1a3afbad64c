import { COLUMN_GAP, NODE_HEIGHT, NODE_WIDTH, ROW_GAP } from '@/domain/game-plan/geometry';
import type { Graph, NodeContent } from '@/domain/game-plan/graph';
import type { GamePlanNode } from '@/domain/records/game-plan';
import type { CoreTechnique, Technique, TechniquePosition } from '@/domain/technique';

import { CORE_TECHNIQUES } from './core-techniques';
import { GLOSSARY } from './glossary';
import {
  findCoreTechnique,
  formatPosition,
  listFollowUps,
  listTechniquesFrom,
} from './guide/guide-queries';

export function createTechniqueContent({
  key,
  name,
}: Pick<Technique, 'key' | 'name'>): NodeContent {
  return { label: name, techniqueKey: key };
}

export function createPositionContent(position: TechniquePosition): NodeContent {
  return { label: formatPosition(position), techniqueKey: null, position };
}

/** Returns every glossary position, once for each role in which the guide uses it. */
export function listPositionContents(): NodeContent[] {
  const guidePositions = CORE_TECHNIQUES.flatMap(({ start, end }) =>
    end ? [start, end] : [start],
  );
  const contents = GLOSSARY.filter(({ isPosition }) => isPosition)
    .flatMap(({ key }) => {
      const positions = guidePositions.filter((position) => position.key === key);
      return positions.length > 0 ? positions : [{ key }];
    })
    .map(createPositionContent);
  return [...new Map(contents.map((content) => [content.label, content])).values()];
}

/** Returns the guide's techniques that start where the step `content` ends. */
export function listNextTechniques({ techniqueKey, position }: NodeContent): CoreTechnique[] {
  const technique = findCoreTechnique(techniqueKey);
  if (technique) {
    return listFollowUps(technique);
  }
  return position ? listTechniquesFrom(position) : [];
}

function createNode(id: string, content: NodeContent, column: number, row: number): GamePlanNode {
  return {
    id,
    ...content,
    x: column * (NODE_WIDTH + COLUMN_GAP),
    y: row * (NODE_HEIGHT + ROW_GAP),
  };
}

function createTechniqueNode(key: string, name: string, column: number, row: number): GamePlanNode {
  return createNode(key, createTechniqueContent({ key, name }), column, row);
}

export const STARTER_PLAN_NAME = 'Closed guard attacks';

export const STARTER_GRAPH: Graph = {
  nodes: [
    createNode(
      'closed-guard',
      createPositionContent({ key: 'closed-guard', role: 'bottom' }),
      1,
      0,
    ),
    createTechniqueNode('scissor-sweep', 'Scissor sweep', 0, 1),
    createTechniqueNode('hip-bump-sweep', 'Hip bump sweep', 1, 1),
    createTechniqueNode('triangle-choke', 'Triangle', 2, 1),
    createNode('mount', createPositionContent({ key: 'mount', role: 'top' }), 0, 2),
    createTechniqueNode('kimura', 'Kimura', 1, 2),
    createTechniqueNode('guillotine', 'Guillotine', 2, 2),
    createTechniqueNode('armbar', 'Armbar', 0, 3),
    createTechniqueNode('arm-triangle', 'Arm triangle', 1, 3),
  ],
  edges: [
    { from: 'closed-guard', to: 'scissor-sweep', label: 'They lean in' },
    { from: 'closed-guard', to: 'hip-bump-sweep', label: 'They sit back' },
    { from: 'closed-guard', to: 'triangle-choke', label: 'One arm in' },
    { from: 'scissor-sweep', to: 'mount', label: null },
    { from: 'hip-bump-sweep', to: 'mount', label: null },
    { from: 'hip-bump-sweep', to: 'kimura', label: 'They post' },
    { from: 'hip-bump-sweep', to: 'guillotine', label: 'They drive in' },
    { from: 'mount', to: 'armbar', label: 'They push' },
    { from: 'mount', to: 'arm-triangle', label: 'Elbow is high' },
  ],
};
