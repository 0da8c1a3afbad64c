import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ProGate, ReadOnlyNotice } from '@/components/pro-gate';
import { Button } from '@/components/sheet/button';
import { RowCard } from '@/components/sheet/card';
import { EmptyState } from '@/components/sheet/empty-state';
import { ListRow } from '@/components/sheet/list-row';
import { SectionLabel } from '@/components/sheet/section-label';
import { SegmentedControl } from '@/components/sheet/segmented-control';
import { Sheet } from '@/components/sheet/sheet';
import { CardSlice, SheetList } from '@/components/sheet/sheet-list';
import { useSnackbar } from '@/components/snackbar';
import { getTechniqueName } from '@/content/technique-catalog';
import { saveRecord } from '@/db/records';
import {
  addTechniqueIssue,
  getIssueOverview,
  type IssueEntry,
  type IssueOverview,
} from '@/db/repositories/issues';
import type { TechniqueCount } from '@/db/repositories/top-techniques';
import { formatCount } from '@/domain/format';
import { type Issue, ISSUE_STATUSES } from '@/domain/records/issue';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useProAction } from '@/hooks/use-pro-access';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';
import { Thumbnail } from '@/screens/techniques/thumbnail';
import { spacing } from '@/theme';

import { IssueRow } from './issue-row';

const STATUS_LABELS: Record<Issue['status'], string> = { open: 'Open', resolved: 'Resolved' };

type SuggestionsProps = { profileId: string; suggestions: readonly TechniqueCount[] };

function Suggestions({ profileId, suggestions }: SuggestionsProps): ReactNode {
  const catalog = useTechniqueCatalog();
  const write = useWrite();
  const runProAction = useProAction();

  function renderSuggestion({ techniqueKey, occurrenceCount }: TechniqueCount): ReactNode {
    const name = getTechniqueName(catalog, techniqueKey);
    const subtitle = `${formatCount(occurrenceCount, 'time')} in the last year`;
    const issue = { profileId, techniqueKey, text: `${name} defence` };
    return (
      <ListRow
        key={techniqueKey}
        title={name}
        subtitle={subtitle}
        leading={<Thumbnail source={{ type: 'technique', key: techniqueKey }} />}
        trailing={<Icon source={Plus} color="accent" />}
        hasChevron={false}
        accessibilityLabel={`Add issue: ${name}, ${subtitle}`}
        onPress={() =>
          runProAction('issues', () => {
            void write((transaction) => addTechniqueIssue(transaction, issue));
          })
        }
      />
    );
  }

  return (
    <View style={styles.suggestions}>
      <SectionLabel title="Catches you most" />
      <RowCard>{suggestions.map(renderSuggestion)}</RowCard>
    </View>
  );
}

type IssueListProps = { profileId: string; overview: IssueOverview };

function IssueList({ profileId, overview: { entries, suggestions } }: IssueListProps): ReactNode {
  const catalog = useTechniqueCatalog();
  const write = useWrite();
  const showSnackbar = useSnackbar();
  const runProAction = useProAction();
  const [shownStatus, setShownStatus] = useState<Issue['status']>('open');

  function listEntries(status: Issue['status']): IssueEntry[] {
    return entries.filter(({ issue }) => issue.status === status);
  }

  function saveIssue(issue: Issue): Promise<boolean> {
    return write((transaction) => saveRecord(transaction, 'issues', issue));
  }

  async function toggleStatus(issue: Issue): Promise<void> {
    const isOpen = issue.status === 'open';
    if (await saveIssue({ ...issue, status: isOpen ? 'resolved' : 'open' })) {
      showSnackbar({
        message: isOpen ? 'Issue resolved' : 'Issue reopened',
        action: { label: 'Undo', onPress: () => void saveIssue(issue) },
      });
    }
  }

  const shownEntries = listEntries(shownStatus);
  return (
    <>
      <View style={styles.header}>
        <ReadOnlyNotice feature="issues" />
        <SegmentedControl
          label="Status"
          options={ISSUE_STATUSES}
          value={shownStatus}
          formatOption={(status) => `${STATUS_LABELS[status]} ${listEntries(status).length}`}
          onChange={setShownStatus}
        />
      </View>
      <SheetList
        data={shownEntries}
        keyExtractor={({ issue }) => issue.id}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === shownEntries.length - 1}>
            <IssueRow
              entry={item}
              catalog={catalog}
              onToggle={() => runProAction('issues', () => void toggleStatus(item.issue))}
              onOpen={() => router.navigate(`/issues/${item.issue.id}`)}
            />
          </CardSlice>
        )}
        ListEmptyComponent={<EmptyState icon={Target} title={`No ${shownStatus} issues`} />}
        ListFooterComponent={
          shownStatus === 'open' && suggestions.length > 0 ? (
            <Suggestions profileId={profileId} suggestions={suggestions} />
          ) : null
        }
      />
    </>
  );
}

export function IssuesScreen(): ReactNode {
  const profileId = useActiveProfile().id;
  const profileLabel = useProfileLabel(profileId);
  const today = useToday();
  const runProAction = useProAction();
  const overview = useDatabaseQuery(['issues', profileId, today], (reader) =>
    getIssueOverview(reader, profileId, today),
  );
  return (
    <ProGate feature="issues" hasRecords={overview && overview.entries.length > 0}>
      <Sheet
        title="Issues"
        subtitle={profileLabel}
        isScrollable={false}
        footer={
          <Button
            label="New issue"
            icon={Plus}
            isWide
            onPress={() => runProAction('issues', () => router.navigate('/issues/new'))}
          />
        }
      >
        {overview && <IssueList profileId={profileId} overview={overview} />}
      </Sheet>
    </ProGate>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  suggestions: { gap: spacing.md, paddingTop: spacing.md },
});
