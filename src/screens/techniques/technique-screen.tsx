import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, RowCard } from '@/components/sheet/card';
import { ListRow } from '@/components/sheet/list-row';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { ProBadge } from '@/components/sheet/pro-badge';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import { StatisticsRow } from '@/components/sheet/statistics-row';
import { GUIDE_ENTRIES } from '@/content/guide/guide-entries';
import {
  findCoreTechnique,
  formatPosition,
  listEscapes,
  listFollowUps,
} from '@/content/guide/guide-queries';
import { BUILT_IN_TECHNIQUES, createTechniqueCatalog } from '@/content/technique-catalog';
import { listCustomTechniques } from '@/db/repositories/technique-tags';
import { getTechniqueActivity, type TechniqueActivity } from '@/db/repositories/techniques';
import { formatNumber, formatRelativeDate } from '@/domain/format';
import { TAG_ROLES, type TagRole } from '@/domain/records/session';
import {
  type CoreTechnique,
  type Technique,
  TECHNIQUE_CATEGORY_LABELS,
  type TechniquePosition,
} from '@/domain/technique';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';

import { CustomTechniqueMenu } from './custom-technique-menu';
import { AliasSection, GuideText } from './guide-text';
import { StepViewer } from './step-viewer';
import { openGlossaryTerm, TechniqueSection } from './technique-rows';

const COUNT_LABELS: Record<TagRole, string> = {
  drilled: 'Drilled',
  subLanded: 'Landed',
  subSuffered: 'Suffered',
};

type TechniqueProps = { technique: Technique; activity: TechniqueActivity };

function ActivitySection({ technique, activity }: TechniqueProps): ReactNode {
  const { counts, lastDrilledDate } = activity;
  const today = useToday();
  const profileLabel = useProfileLabel(useActiveProfile().id);
  const statistics =
    technique.category === 'submission'
      ? TAG_ROLES.map((role) => ({
          value: formatNumber(counts[role]),
          label: COUNT_LABELS[role],
        }))
      : [
          { value: formatNumber(counts.drilled), label: COUNT_LABELS.drilled },
          {
            value: lastDrilledDate ? formatRelativeDate(lastDrilledDate, today) : 'Never',
            label: 'Last drilled',
          },
        ];
  return (
    <>
      <SectionLabel title={profileLabel ?? 'You'} />
      <Card>
        <StatisticsRow statistics={statistics} />
      </Card>
    </>
  );
}

function PositionRow(props: { title: string; position: TechniquePosition }): ReactNode {
  return (
    <ListRow
      title={props.title}
      value={formatPosition(props.position)}
      onPress={() => openGlossaryTerm(props.position.key)}
    />
  );
}

function RelatedTechniques({ technique }: { technique: CoreTechnique }): ReactNode {
  const followUps = listFollowUps(technique);
  if (technique.end) {
    return <TechniqueSection title="What comes next" techniques={followUps} />;
  }
  return (
    <>
      <TechniqueSection title="Escapes from this position" techniques={listEscapes(technique)} />
      <TechniqueSection title="From the same position" techniques={followUps} />
    </>
  );
}

function TechniqueSheet({ technique, activity }: TechniqueProps): ReactNode {
  const { key, name, category, aliases } = technique;
  const entry = GUIDE_ENTRIES.get(key);
  const coreTechnique = findCoreTechnique(key);
  const isCustom = !BUILT_IN_TECHNIQUES.includes(technique);

  return (
    <Sheet
      title={entry?.title ?? name}
      subtitle={coreTechnique?.isGiOnly ? 'Gi only' : undefined}
      action={isCustom ? <CustomTechniqueMenu technique={technique} /> : undefined}
    >
      {entry && <StepViewer techniqueKey={key} entry={entry} />}
      <ActivitySection technique={technique} activity={activity} />
      <RowCard>
        {coreTechnique ? (
          <PositionRow title="Starts from" position={coreTechnique.start} />
        ) : (
          <ListRow title="Category" value={TECHNIQUE_CATEGORY_LABELS[category]} />
        )}
        {coreTechnique?.end && <PositionRow title="Ends in" position={coreTechnique.end} />}
        <ListRow
          title="Notes"
          value={formatNumber(activity.noteCount)}
          onPress={() => router.push({ pathname: '/notebook', params: { techniqueKey: key } })}
        />
        <ListRow
          title="Videos"
          trailing={<ProBadge />}
          onPress={() => router.push(`/techniques/${key}/videos`)}
        />
      </RowCard>
      {entry && <GuideText entry={entry} />}
      {coreTechnique && <RelatedTechniques technique={coreTechnique} />}
      <AliasSection aliases={aliases} />
    </Sheet>
  );
}

export function TechniqueScreen(): ReactNode {
  const { techniqueKey } = useLocalSearchParams<{ techniqueKey: string }>();
  const profileId = useActiveProfile().id;
  const customTechniques = useDatabaseQuery(['customTechniques'], listCustomTechniques);
  const activity = useDatabaseQuery(['techniqueActivity', profileId, techniqueKey], (reader) =>
    getTechniqueActivity(reader, profileId, techniqueKey),
  );
  if (!customTechniques || !activity) {
    return <Sheet title="" />;
  }
  const technique = createTechniqueCatalog(customTechniques).get(techniqueKey);
  return technique ? (
    <TechniqueSheet key={techniqueKey} technique={technique} activity={activity} />
  ) : (
    <MissingRecordSheet title="Technique" />
  );
}
