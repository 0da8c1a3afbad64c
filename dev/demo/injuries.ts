import { addLocalDays, type LocalDate } from '@/domain/local-date';
import type { BodyRegion, Injury } from '@/domain/records/injury';

type DemoInjury = {
  region: BodyRegion;
  daysAgo: number;
  healDays: number;
  /** One value a day from the start date. */
  severities: [number, ...number[]];
};

const ACTIVE_INJURIES: DemoInjury[] = [
  {
    region: 'left-knee',
    daysAgo: 12,
    healDays: 28,
    severities: [5, 5, 4, 4, 4, 5, 4, 3, 3, 4, 3, 3],
  },
  { region: 'lower-back', daysAgo: 9, healDays: 7, severities: [2, 2, 2, 1, 1] },
];

const HEALED_INJURIES: DemoInjury[] = [
  { region: 'right-shoulder', daysAgo: 120, healDays: 10, severities: [4, 4, 3, 3, 3, 2, 2, 1, 1] },
  { region: 'left-ribs', daysAgo: 260, healDays: 7, severities: [3, 3, 2, 2, 2, 1] },
];

/** Returns two active injuries, and two healed ones for each of the last `yearCount` years. */
export function createDemoInjuries(profileId: string, today: LocalDate, yearCount = 1): Injury[] {
  const healed = Array.from({ length: yearCount }, (_, year) =>
    HEALED_INJURIES.map((demo) => ({ ...demo, daysAgo: demo.daysAgo + 365 * year })),
  ).flat();
  return [...ACTIVE_INJURIES, ...healed].map(({ region, daysAgo, healDays, severities }, index) => {
    const isActive = index < ACTIVE_INJURIES.length;
    const startDate = addLocalDays(today, -daysAgo);
    return {
      id: `demo-injury-${index}`,
      profileId,
      region,
      severity: severities[0],
      startDate,
      healDays,
      status: isActive ? 'active' : 'healed',
      healedDate: isActive ? null : addLocalDays(startDate, severities.length),
      checkIns: severities.map((severity, day) => ({
        date: addLocalDays(startDate, day),
        severity,
      })),
    };
  });
}
