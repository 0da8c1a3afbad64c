import { searchItems } from '@/domain/search';
import type { CoreTechnique, TechniquePosition } from '@/domain/technique';

import { CORE_TECHNIQUES } from '../core-techniques';
import { GLOSSARY, type GlossaryTerm } from '../glossary';

const OPPOSITE_ROLES = {
  top: 'bottom',
  bottom: 'top',
  attacking: 'defending',
  defending: 'attacking',
} as const;

export function findCoreTechnique(techniqueKey: string | null): CoreTechnique | undefined {
  return CORE_TECHNIQUES.find(({ key }) => key === techniqueKey);
}

export function findGlossaryTerm(termKey: string): GlossaryTerm | undefined {
  return GLOSSARY.find(({ key }) => key === termKey);
}

export function searchGlossary(query: string): GlossaryTerm[] {
  return searchItems(GLOSSARY, query, ({ term, aliases }) => [term, ...aliases]);
}

/** Returns "Standing" or "Mount, top", for example. */
export function formatPosition({ key, role }: TechniquePosition): string {
  const term = findGlossaryTerm(key)?.term ?? 'Unknown position';
  return role ? `${term}, ${role}` : term;
}

export function listTechniquesFrom({ key, role }: TechniquePosition): CoreTechnique[] {
  return CORE_TECHNIQUES.filter(({ start }) => start.key === key && start.role === role);
}

/**
 * Returns the partner's ways out of the position in which `submission` starts. The way out of a
 * guard is a pass.
 */
export function listEscapes({ start: { key, role } }: CoreTechnique): CoreTechnique[] {
  return listTechniquesFrom({ key, role: role && OPPOSITE_ROLES[role] }).filter(
    ({ category }) => category === 'escape' || category === 'pass',
  );
}

/**
 * Returns the techniques that start where `technique` ends. A submission has no end position, so
 * its follow-ups are the other techniques from its start position.
 */
export function listFollowUps(technique: CoreTechnique): CoreTechnique[] {
  return listTechniquesFrom(technique.end ?? technique.start).filter(
    ({ key }) => key !== technique.key,
  );
}
