import { router, useLocalSearchParams } from 'expo-router';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';

import { Dialog } from '@/components/dialog/dialog';
import { Calendar } from '@/components/fields/calendar';
import { PeriodSwitcher } from '@/components/period-switcher';
import { RowCard } from '@/components/sheet/card';
import { EmptyState } from '@/components/sheet/empty-state';
import { SectionLabel } from '@/components/sheet/section-label';
import { Sheet } from '@/components/sheet/sheet';
import { getTrainingDay, type TrainingDay } from '@/db/repositories/progress';
import { formatCount, formatDate } from '@/domain/format';
import type { LocalDate } from '@/domain/local-date';
import { localDateSchema } from '@/domain/records/fields';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useActiveProfile, useProfileLabel } from '@/hooks/use-profiles';
import { useTechniqueCatalog } from '@/hooks/use-technique-catalog';
import { useToday } from '@/hooks/use-today';
import { SessionRow } from '@/screens/sessions/session-row';

function DaySessions({ day: { sessions } }: { day: TrainingDay }): ReactNode {
  const catalog = useTechniqueCatalog();
  if (sessions.length === 0) {
    return <EmptyState icon={CalendarIcon} title="No sessions on this day" />;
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

/** One day of the heatmap. Its arrows correct a tap that missed the small cell. */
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
    router.setParams({ date: selectedDate });
  }

  return (
    <Sheet title="Day" subtitle={useProfileLabel(profileId)}>
      {day && (
        <>
          <PeriodSwitcher
            label={formatDate(day.date, 'EEE d MMM yyyy')}
            unit="training day"
            previous={day.previousDate}
            next={day.nextDate}
            onChange={showDate}
            onOpenPicker={() => setIsPicking(true)}
          />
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
