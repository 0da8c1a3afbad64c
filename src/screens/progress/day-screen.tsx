import { router, useLocalSearchParams } from 'expo-router';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/dialog/dialog';
import { Calendar } from '@/components/fields/calendar';
import { PeriodSwitcher } from '@/components/period-switcher';
import { RowCard } from '@/components/sheet/card';
import { EmptyState } from '@/components/sheet/empty-state';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import { getTrainingDay, type TrainingDay } from '@/db/repositories/progress';
import { formatCount, formatDate, formatWeek } from '@/domain/format';
import { addLocalDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '@/domain/local-date';
import { localDateSchema } from '@/domain/records/fields';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { useToday } from '@/hooks/use-today';
import { SessionRow } from '@/screens/sessions/session-row';

import { WeekStrip } from './week-strip';

function DaySessions({ day: { date, sessions } }: { day: TrainingDay }): ReactNode {
  const catalog = useTechniqueCatalog();
  if (sessions.length === 0) {
    return (
      <EmptyState
        icon={CalendarIcon}
        title="No sessions on this day"
        action={{
          label: 'Log a session',
          onPress: () => router.navigate({ pathname: '/log', params: { date } }),
        }}
      />
    );
  }
  const minutes = sessions.reduce((total, { durationMin }) => total + durationMin, 0);
  return (
    <>
      <SectionLabel title={formatCount(sessions.length, 'session')} value={`${minutes} min`} />
      <RowCard>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} catalog={catalog} />
        ))}
      </RowCard>
    </>
  );
}

/** One day of the heatmap. Its week and arrows correct a tap that missed the small cell. */
export function DayScreen(): ReactNode {
  const today = useToday();
  const date = localDateSchema.safeParse(useLocalSearchParams().date).data ?? today;
  const profileId = useActiveProfile().id;
  const [isPicking, setIsPicking] = useState(false);
  const day = useDatabaseQuery(
    ['trainingDay', profileId, date],
    (reader) => getTrainingDay(reader, profileId, date),
    { shouldKeepPrevious: true },
  );

  function showDate(selectedDate: LocalDate): void {
    setIsPicking(false);
    router.setParams({ date: selectedDate < today ? selectedDate : today });
  }

  const weekStart = getWeekStart(date);
  const nextWeekDate = addLocalDays(date, DAYS_PER_WEEK);

  return (
    <Sheet
      title={formatDate(date, 'EEEE d MMM yyyy')}
      subtitle={useProfileLabel(profileId)}
      footer={
        <View style={styles.switcher}>
          <PeriodSwitcher
            label={formatWeek(weekStart, today)}
            unit="week"
            previous={addLocalDays(date, -DAYS_PER_WEEK)}
            next={weekStart < getWeekStart(today) ? nextWeekDate : null}
            onChange={showDate}
            onOpenPicker={() => setIsPicking(true)}
          />
        </View>
      }
    >
      {day && (
        <>
          <WeekStrip day={day} today={today} onSelectDate={showDate} />
          <DaySessions day={day} />
        </>
      )}
      {isPicking && (
        <Dialog title="Day" onClose={() => setIsPicking(false)}>
          <Calendar value={date} maxDate={today} onChange={showDate} />
        </Dialog>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ switcher: { flex: 1 } });
