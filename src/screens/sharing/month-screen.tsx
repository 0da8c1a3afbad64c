import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { PeriodSwitcher } from '@/components/period-switcher';
import { getFirstSessionDate } from '@/db/repositories/progress';
import { getMonthSummary } from '@/db/repositories/share-summaries';
import { formatDate } from '@/domain/format';
import type { LocalDate } from '@/domain/local-date';
import { addLocalMonths, getMonthStart } from '@/domain/local-month';
import { localDateSchema } from '@/domain/records/fields';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile } from '@/hooks/use-profiles';
import { useToday } from '@/hooks/use-today';

import { MonthPickerDialog } from './month-picker-dialog';
import { createMonthContent } from './patch-content';
import { ShareLayout } from './share-layout';

/** Shows the month that contains the route's `date`. */
export function MonthScreen(): ReactNode {
  const today = useToday();
  const profile = useActiveProfile();
  const [isPicking, setIsPicking] = useState(false);
  const monthStart = getMonthStart(
    localDateSchema.safeParse(useLocalSearchParams().date).data ?? today,
  );
  const summary = useDatabaseQuery(
    ['monthSummary', profile.id, monthStart],
    (reader) => getMonthSummary(reader, profile.id, monthStart),
    { shouldKeepPrevious: true },
  );
  const firstDate = useDatabaseQuery(['firstSessionDate', profile.id], (reader) =>
    getFirstSessionDate(reader, profile.id),
  );
  const firstMonthStart = getMonthStart(firstDate ?? today);
  const lastMonthStart = getMonthStart(today);

  function showMonth(date: LocalDate): void {
    setIsPicking(false);
    router.setParams({ date });
  }

  return (
    <>
      <ShareLayout
        title="Month summary"
        content={summary && createMonthContent(profile.name, summary)}
        fileName={`matside-${formatDate(monthStart, 'yyyy-MM')}.png`}
        isShareDisabled={summary?.sessionCount === 0}
        controls={
          <PeriodSwitcher
            label={formatDate(monthStart, 'MMMM yyyy')}
            unit="month"
            previous={monthStart > firstMonthStart ? addLocalMonths(monthStart, -1) : null}
            next={monthStart < lastMonthStart ? addLocalMonths(monthStart, 1) : null}
            onChange={showMonth}
            onOpenPicker={() => setIsPicking(true)}
          />
        }
      />
      {isPicking && (
        <MonthPickerDialog
          value={monthStart}
          firstMonthStart={firstMonthStart}
          lastMonthStart={lastMonthStart}
          onChange={showMonth}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
