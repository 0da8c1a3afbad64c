import type { ListSection } from '@/components/sheet/section-list';
import {
  createPositionContent,
  createTechniqueContent,
  listNextTechniques,
  listPositionContents,
} from '@/content/game-plans';
import { findCoreTechnique, findGlossaryTerm } from '@/content/guide/guide-queries';
import type { TechniqueCatalog } from '@/content/technique-catalog';
import { canConnect, type Graph, type NodeContent } from '@/domain/game-plan/graph';
import type { GamePlanNode } from '@/domain/records/game-plan';
import { searchItems } from '@/domain/search';
import { type Technique, TECHNIQUE_CATEGORY_LABELS } from '@/domain/technique';

export type StepOption = {
  key: string;
  content: NodeContent;
  subtitle: string;
  aliases: readonly string[];
  /** Set when picking the option adds only an arrow, to this node. */
  existingNodeId?: string;
};

function createTechniqueOption(technique: Technique): StepOption {
  return {
    key: technique.key,
    content: createTechniqueContent(technique),
    subtitle: TECHNIQUE_CATEGORY_LABELS[technique.category],
    aliases: technique.aliases,
  };
}

function createPositionOption(content: NodeContent): StepOption {
  const aliases = findGlossaryTerm(content.position?.key ?? '')?.aliases ?? [];
  return { key: content.label, content, subtitle: 'Position', aliases };
}

function createExistingOption(node: GamePlanNode): StepOption {
  const subtitle = 'Already in this plan';
  return { key: node.id, content: node, subtitle, aliases: [], existingNodeId: node.id };
}

function isSameContent(left: NodeContent, right: NodeContent): boolean {
  return (
    left.techniqueKey === right.techniqueKey &&
    left.position?.key === right.position?.key &&
    left.position?.role === right.position?.role
  );
}

/** Suggests what can follow `parent`. A suggestion that the plan already has reuses its node. */
function listSuggestions(graph: Graph, parent: GamePlanNode): StepOption[] {
  const endPosition = findCoreTechnique(parent.techniqueKey)?.end;
  const options = [
    ...listNextTechniques(parent).map(createTechniqueOption),
    ...(endPosition ? [createPositionOption(createPositionContent(endPosition))] : []),
  ];
  return options.flatMap((option) => {
    const node = graph.nodes.find((candidate) => isSameContent(candidate, option.content));
    if (!node) {
      return option;
    }
    return canConnect(graph, { from: parent.id, to: node.id }) ? createExistingOption(node) : [];
  });
}

type StepOptionsRequest = {
  graph: Graph;
  /** The step that the new one follows. */
  parent: GamePlanNode | undefined;
  catalog: TechniqueCatalog;
  query: string;
};

export function listStepOptions({
  graph,
  parent,
  catalog,
  query,
}: StepOptionsRequest): ListSection<StepOption>[] {
  const connectableNodes = graph.nodes.filter(
    ({ id }) => parent && canConnect(graph, { from: parent.id, to: id }),
  );
  const sections = [
    { title: 'Suggested', items: parent && !query ? listSuggestions(graph, parent) : [] },
    { title: 'Draw an arrow to', items: connectableNodes.map(createExistingOption) },
    { title: 'Positions', items: listPositionContents().map(createPositionOption) },
    { title: 'Techniques', items: [...catalog.values()].map(createTechniqueOption) },
  ].map(({ title, items }) => ({
    title,
    items: searchItems(items, query, ({ content, aliases }) => [content.label, ...aliases]),
  }));
  const textOption = {
    key: 'text',
    content: { label: query, techniqueKey: null },
    subtitle: 'A step in your own words',
    aliases: [],
  };
  return [...sections, { title: 'Your own', items: query ? [textOption] : [] }];
}
