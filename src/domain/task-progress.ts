/**
 * Reports a completed fraction from 0 to 1. A long task awaits it between chunks of work: that is
 * where the UI gets to run, and it rejects once the user has cancelled.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

export const ignoreProgress: ReportProgress = async () => undefined;

/** Returns a reporter for one step, which covers the fractions `start` to `end` of the task. */
export function scaleProgress(report: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => report(start + fraction * (end - start));
}
