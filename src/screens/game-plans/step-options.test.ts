import { STARTER_GRAPH } from '@/content/game-plans';
import { createTechniqueCatalog } from '@/content/technique-catalog';
import { findNode } from '@/domain/game-plan/graph';

import { listStepOptions, type StepOption } from './step-options';

function listSuggestions(parentId: string): readonly StepOption[] {
  const sections = listStepOptions({
    graph: STARTER_GRAPH,
    parent: findNode(STARTER_GRAPH, parentId),
    catalog: createTechniqueCatalog([]),
    query: '',
  });
  return sections.find(({ title }) => title === 'Suggested')!.items;
}

it('suggests the techniques that start where the step ends, reusing the plan’s nodes', () => {
  expect(
    listSuggestions('scissor-sweep').map(({ content, existingNodeId }) => [
      content.label,
      existingNodeId,
    ]),
  ).toEqual([
    ['Back take from mount', undefined],
    ['Armbar', 'armbar'],
    ['Arm triangle', 'arm-triangle'],
  ]);
});

it('does not suggest a step that already follows', () => {
  expect(listSuggestions('mount').map(({ content }) => content.label)).toEqual([
    'Back take from mount',
  ]);
});
