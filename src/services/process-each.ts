/** Consecutive failures that end a run, because the cause is then the service and not the item. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

/** Runs `process` on `items` in turn, continuing past a failure, and rejects if any failed. */
export async function processEach<Item>(
  items: readonly Item[],
  process: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  let consecutiveFailureCount = 0;
  for (const item of items) {
    try {
      await process(item);
      consecutiveFailureCount = 0;
    } catch (error) {
      errors.push(error);
      consecutiveFailureCount += 1;
    }
    if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) {
      break;
    }
  }
  if (errors.length > 0) {
    throw new Error(`${errors.length} of ${items.length} items failed`, { cause: errors[0] });
  }
}
