/** The session counts that earn a share image, in ascending order. */
export const MILESTONES = [50, 100, 250, 500] as const;

export const LAST_MILESTONE = Math.max(...MILESTONES);

/** Returns the highest milestone that `sessionCount` reaches, or 0 below the first. */
export function getReachedMilestone(sessionCount: number): number {
  return MILESTONES.findLast((milestone) => milestone <= sessionCount) ?? 0;
}
