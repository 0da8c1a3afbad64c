import { getClassSchedule } from '@/domain/check-in';
import type { ClubClass } from '@/domain/club-class';
import { formatTimeOfDay } from '@/domain/format';
import { use24HourClock } from '@/hooks/use-24-hour-clock';

/** Returns "18:30, 90 min", for example, on the club's clock. */
export function useClassTime(clubClass: ClubClass): string {
  const { startMinute, durationMin } = getClassSchedule(clubClass);
  return `${formatTimeOfDay(startMinute, use24HourClock())}, ${durationMin} min`;
}
