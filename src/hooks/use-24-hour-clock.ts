import { useCalendars } from 'expo-localization';

export function use24HourClock(): boolean {
  const [calendar] = useCalendars();
  return calendar?.uses24hourClock ?? true;
}
