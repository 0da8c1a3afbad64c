import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DisplayBanner } from '@/components/panel/display-banner';
import type { SessionSummary } from '@/db/repositories/session-list';
import {
  formatCount,
  formatDate,
  formatSessionTitle,
  formatTaps,
  formatTimeOfDay,
} from '@/domain/format';
import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '@/domain/local-date';
import { use24HourClock } from '@/hooks/use-24-hour-clock';

export function LastSessionBanner({
  session,
  today,
}: {
  session: SessionSummary | null;
  today: LocalDate;
}): ReactNode {
  const uses24HourClock = use24HourClock();
  if (!session) {
    return (
      <DisplayBanner
        isOutlined
        title="No sessions yet"
        subtitle="Log your first class"
        accessibilityLabel="No sessions yet. Log your first class"
        onPress={() => router.navigate('/log')}
      />
    );
  }

  const title = formatSessionTitle(session);
  const isRecent = countDaysBetween(session.date, today) < DAYS_PER_WEEK;
  const start = isRecent
    ? `${formatDate(session.date, 'EEE')} ${formatTimeOfDay(session.startMinute, uses24HourClock)}`
    : formatDate(session.date);
  const rounds =
    session.roundCount > 0
      ? `${formatCount(session.roundCount, 'round')} ${formatTaps(session)}`
      : undefined;

  return (
    <DisplayBanner
      title={title}
      value={`${session.durationMin} min`}
      subtitle={start}
      detail={rounds}
      accessibilityLabel={`Last session: ${title}, ${start}, ${formatCount(session.durationMin, 'minute')}`}
      onPress={() => router.navigate(`/sessions/${session.id}`)}
    />
  );
}
