import { formatTimeOfDay } from '@/domain/format';
import { MINUTES_PER_HOUR } from '@/domain/local-date';
import { use24HourClock } from '@/hooks/use-24-hour-clock';
import { useClockValue } from '@/hooks/use-today';

/** Returns the time of day `remainingMs` from now, such as "19:58". */
export function useEndTime(remainingMs: number): string {
  const uses24HourClock = use24HourClock();
  return useClockValue((now) => {
    const end = new Date(now + remainingMs);
    return formatTimeOfDay(end.getHours() * MINUTES_PER_HOUR + end.getMinutes(), uses24HourClock);
  });
}
