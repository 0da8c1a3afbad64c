import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { SectionLabel } from '@/components/sheet/section-label';
import { type Technique, TECHNIQUE_CATEGORY_LABELS } from '@/domain/technique';

import { Thumbnail } from './thumbnail';

export function openTechnique(techniqueKey: string): void {
  router.push(`/techniques/${techniqueKey}`);
}

export function openGlossaryTerm(termKey: string): void {
  router.push(`/glossary/${termKey}`);
}

export function TechniqueRow({ technique }: { technique: Technique }): ReactNode {
  return (
    <ListRow
      title={technique.name}
      subtitle={TECHNIQUE_CATEGORY_LABELS[technique.category]}
      leading={<Thumbnail source={{ type: 'technique', key: technique.key }} />}
      onPress={() => openTechnique(technique.key)}
    />
  );
}

type TechniqueSectionProps = { title: string; techniques: readonly Technique[] };

/** A labelled card of links to `techniques`, or nothing when there are none. */
export function TechniqueSection({ title, techniques }: TechniqueSectionProps): ReactNode {
  if (techniques.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title={title} />
      <RowCard>
        {techniques.map((technique) => (
          <TechniqueRow key={technique.key} technique={technique} />
        ))}
      </RowCard>
    </>
  );
}
