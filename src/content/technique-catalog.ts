import type { CustomTechnique } from '@/domain/records/session';
import { searchItems } from '@/domain/search';
import type { Technique } from '@/domain/technique';

import { CORE_TECHNIQUES } from './core-techniques';
import { OTHER_TECHNIQUES } from './other-techniques';

export const BUILT_IN_TECHNIQUES: readonly Technique[] = [...CORE_TECHNIQUES, ...OTHER_TECHNIQUES];

/** The built-in techniques and the user's own, keyed by technique key. */
export type TechniqueCatalog = ReadonlyMap<string, Technique>;

export function createTechniqueCatalog(
  customTechniques: readonly CustomTechnique[],
): TechniqueCatalog {
  const techniques = [
    ...BUILT_IN_TECHNIQUES,
    ...customTechniques.map(({ id, name, category }) => ({ key: id, name, category, aliases: [] })),
  ];
  return new Map(techniques.map((technique) => [technique.key, technique]));
}

/** A key can be unknown when its custom technique has not synced yet. */
export function getTechniqueName(catalog: TechniqueCatalog, techniqueKey: string): string {
  return catalog.get(techniqueKey)?.name ?? 'Unknown technique';
}

export function searchTechniques<Item extends Technique>(
  techniques: readonly Item[],
  query: string,
): Item[] {
  return searchItems(techniques, query, ({ name, aliases }) => [name, ...aliases]);
}
