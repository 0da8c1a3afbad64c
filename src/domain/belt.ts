export const ADULT_BELTS = ['white', 'blue', 'purple', 'brown', 'black'] as const;

export const KIDS_BELTS = [
  'grey-white',
  'grey',
  'grey-black',
  'yellow-white',
  'yellow',
  'yellow-black',
  'orange-white',
  'orange',
  'orange-black',
  'green-white',
  'green',
  'green-black',
] as const;

/** Every belt in ascending rank order. */
export const BELTS = ['white', ...KIDS_BELTS, 'blue', 'purple', 'brown', 'black'] as const;
export type Belt = (typeof BELTS)[number];

export const MAX_STRIPE_COUNT = 4;

export type Rank = { belt: Belt; stripes: number };

export const FIRST_RANK: Rank = { belt: 'white', stripes: 0 };

export function isKidsBelt(belt: Belt): boolean {
  return KIDS_BELTS.some((kidsBelt) => kidsBelt === belt);
}

/** Sorts ranks in ascending order. */
export function compareRanks(left: Rank, right: Rank): number {
  return BELTS.indexOf(left.belt) - BELTS.indexOf(right.belt) || left.stripes - right.stripes;
}

/** Sorts promotions by date, and by rank within one date. */
export function comparePromotions(
  left: Rank & { date: string },
  right: Rank & { date: string },
): number {
  return left.date.localeCompare(right.date) || compareRanks(left, right);
}
