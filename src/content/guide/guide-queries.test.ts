import type { CoreTechnique } from '@/domain/technique';

import { CORE_TECHNIQUES } from '../core-techniques';
import { STARTER_GRAPH } from '../game-plans';
import { GUIDE_ENTRIES } from './guide-entries';
import { findCoreTechnique, listEscapes, listFollowUps, searchGlossary } from './guide-queries';

const getTechnique = (key: string): CoreTechnique => findCoreTechnique(key)!;
const listKeys = (items: readonly { key: string }[]): string[] => items.map(({ key }) => key);

it('has an entry for each core technique', () => {
  expect([...GUIDE_ENTRIES.keys()].sort()).toEqual(listKeys(CORE_TECHNIQUES).sort());
});

it.each([
  ['armbar', ['trap-and-roll', 'elbow-knee-escape']],
  ['rear-naked-choke', ['back-escape']],
  ['triangle-choke', ['standing-guard-break']],
])('lists the partner’s ways out for %s', (key, expectedKeys) => {
  expect(listKeys(listEscapes(getTechnique(key)))).toEqual(expectedKeys);
});

it('follows a sweep with the techniques from the top of its end position', () => {
  expect(listKeys(listFollowUps(getTechnique('scissor-sweep')))).toEqual([
    'back-take-from-mount',
    'armbar',
    'arm-triangle',
  ]);
});

it('follows a submission with the other techniques from its position', () => {
  expect(listKeys(listFollowUps(getTechnique('americana')))).toEqual(['side-control-to-mount']);
});

it('finds a glossary term by alias, ignoring case and accents', () => {
  expect(listKeys(searchGlossary('PUNICAO'))).toEqual(['penalty']);
});

it('builds the starter plan from techniques that the guide has', () => {
  const keys = STARTER_GRAPH.nodes.flatMap(({ techniqueKey }) => techniqueKey ?? []);
  expect(listKeys(CORE_TECHNIQUES)).toEqual(expect.arrayContaining(keys));
});
