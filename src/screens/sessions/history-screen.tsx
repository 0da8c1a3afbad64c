import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressDots } from '@/components/progress-dots';
import { EmptyState } from '@/components/sheet/empty-state';
import { IconButton } from '@/components/sheet/icon-button';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import { CardSlice, SheetList } from '@/components/sheet/sheet-list';
import { SearchField } from '@/components/sheet/text-field';
import { getHistoryPage, type HistoryEntry, type HistoryWeek } from '@/db/repositories/history';
import type { SessionCursor } from '@/db/repositories/session-list';
import { formatWeek } from '@/domain/format';
import type { LocalDate } from '@/domain/local-date';
import { usePagedDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { useToday } from '@/hooks/use-today';
import { spacing } from '@/theme';

import { SessionRow } from './session-row';

function WeekHeader({ week, today }: { week: HistoryWeek; today: LocalDate }): ReactNode {
  return (
    <View style={styles.weekHeader}>
      <SectionLabel
        title={formatWeek(week.weekStart, today)}
        trailing={
          <View
            accessible
            role="img"
            aria-label={`${week.sessionCount} of ${week.weeklyGoal} sessions`}
          >
            <ProgressDots totalCount={week.weeklyGoal} doneCount={week.sessionCount} />
          </View>
        }
      />
    </View>
  );
}

export function HistoryScreen(): ReactNode {
  const profileId = useActiveProfile().id;
  const today = useToday();
  const catalog = useTechniqueCatalog();
  // Null while the search field is hidden.
  const [searchText, setSearchText] = useState<string | null>(null);
  const searchQuery = searchText?.trim() ?? '';
  const { items, loadNextPage } = usePagedDatabaseQuery<HistoryEntry, SessionCursor>(
    ['history', profileId, today, searchQuery],
    (reader, after) => getHistoryPage(reader, { profileId, today, searchQuery, after }),
  );

  function renderEntry({ item, index }: { item: HistoryEntry; index: number }): ReactElement {
    const isFirst = items?.[index - 1]?.week.weekStart !== item.week.weekStart;
    const isLast = items?.[index + 1]?.week.weekStart !== item.week.weekStart;
    return (
      <>
        {isFirst && <WeekHeader week={item.week} today={today} />}
        <CardSlice isFirst={isFirst} isLast={isLast}>
          <SessionRow session={item} catalog={catalog} />
        </CardSlice>
      </>
    );
  }

  const emptyState = searchQuery ? (
    <EmptyState icon={Search} title="No session matches" />
  ) : (
    <EmptyState
      icon={History}
      title="No sessions yet"
      action={{ label: 'Log a session', onPress: () => router.navigate('/log') }}
    />
  );

  return (
    <Sheet
      title="History"
      subtitle={useProfileLabel(profileId)}
      isScrollable={false}
      action={
        <IconButton
          label="Search"
          icon={Search}
          isActive={searchText !== null}
          onPress={() => setSearchText(searchText === null ? '' : null)}
        />
      }
    >
      {searchText !== null && (
        <View style={styles.search}>
          <SearchField
            label="Notes, techniques, partners"
            autoFocus
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      {items?.length === 0 ? (
        emptyState
      ) : (
        <SheetList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={renderEntry}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  weekHeader: { paddingTop: spacing.md, paddingBottom: spacing.md },
});
