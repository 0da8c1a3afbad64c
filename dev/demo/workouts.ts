import { addMinutes } from 'date-fns/addMinutes';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { createHeartRate, type MeasuredWorkout } from '@/domain/workout';

const DEMO_WORKOUTS = [
  { daysAgo: 1, hours: 12, minutes: 2, durationMin: 58, activity: 'wrestling', bpm: [151, 188] },
  { daysAgo: 4, hours: 18, minutes: 33, durationMin: 87, activity: 'martialArts', bpm: [142, 181] },
  { daysAgo: 5, hours: 7, minutes: 1, durationMin: 64, activity: 'martialArts', bpm: [128, 167] },
  { daysAgo: 12, hours: 6, minutes: 40, durationMin: 3, activity: 'martialArts', bpm: [] },
] as const;

/** Watch workouts from the two weeks before `now`. The last is too short for a session. */
export function createDemoWorkouts(now: number): MeasuredWorkout[] {
  return DEMO_WORKOUTS.map(({ daysAgo, hours, minutes, durationMin, activity, bpm }) => {
    const start = set(subDays(now, daysAgo), { hours, minutes, seconds: 0, milliseconds: 0 });
    return {
      id: `demo-${start.getTime()}`,
      activity,
      startsAt: start.getTime(),
      endsAt: addMinutes(start, durationMin).getTime(),
      heartRate: createHeartRate(...bpm),
    };
  });
}
