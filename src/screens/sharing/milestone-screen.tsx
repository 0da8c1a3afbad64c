import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getMilestoneSummary } from '@/db/repositories/share-summaries';
import { MILESTONES } from '@/domain/milestone';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile } from '@/hooks/use-profiles';

import { createMilestoneContent } from './patch-content';
import { ShareLayout } from './share-layout';

export function MilestoneScreen(): ReactNode {
  const params = useLocalSearchParams<{ milestone: string }>();
  const milestone = MILESTONES.find((count) => String(count) === params.milestone);
  const profile = useActiveProfile();
  const summary = useDatabaseQuery(['milestoneSummary', profile.id, milestone], async (reader) =>
    milestone ? getMilestoneSummary(reader, profile.id, milestone) : null,
  );

  if (summary === null) {
    return <Redirect href="/progress" />;
  }
  return (
    <ShareLayout
      content={summary && createMilestoneContent(profile.name, summary)}
      fileName={`matside-${milestone}-sessions.png`}
    />
  );
}
