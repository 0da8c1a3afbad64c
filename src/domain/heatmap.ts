import { createRange } from './collections';
import { addLocalDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from './local-date';

export const HEATMAP_WEEK_COUNT = 52;

/** The inclusive upper limit, in minutes, of each band but the last. */
const BAND_LIMITS = [0, 60, 120];

/** Returns 0 for no training, 1 for up to 60 minutes, 2 for up to 120 and 3 for more. */
export function getHeatmapBand(minutes: number): number {
  return BAND_LIMITS.filter((limit) => minutes > limit).length;
}

/** The heatmap covers whole ISO weeks and ends with the current one, up to `today`. */
export function getHeatmapRange(today: LocalDate): { startDate: LocalDate; endDate: LocalDate } {
  const startDate = addLocalDays(getWeekStart(today), -(HEATMAP_WEEK_COUNT - 1) * DAYS_PER_WEEK);
  return { startDate, endDate: today };
}

/** Returns the Monday of each week of the heatmap, oldest first. */
export function listHeatmapWeekStarts(today: LocalDate): LocalDate[] {
  const { startDate } = getHeatmapRange(today);
  return createRange(0, HEATMAP_WEEK_COUNT - 1).map((weekIndex) =>
    addLocalDays(startDate, weekIndex * DAYS_PER_WEEK),
  );
}
