/** A code counts as held in view until it has not been seen for this long. */
const OUT_OF_VIEW_MS = 2000;

/**
 * Returns a predicate for a camera's stream of readings. It is true for the first reading of a
 * code, and again only after that code has left the view.
 */
export function createScanFilter(): (code: string, now: number) => boolean {
  const lastSeenByCode = new Map<string, number>();
  return (code, now) => {
    const lastSeen = lastSeenByCode.get(code) ?? -Infinity;
    lastSeenByCode.set(code, now);
    return now - lastSeen > OUT_OF_VIEW_MS;
  };
}
