/** An error whose `message` is written for the user and is shown unchanged. */
export class UserError extends Error {
  override name = 'UserError';
}

/** Returns the message of the innermost `cause`, which is the driver's own description. */
export function getRootCauseMessage(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause ? getRootCauseMessage(error.cause) : error.message;
}

/** Returns text that tells the user why a write failed and what to do. */
export function describeWriteError(error: unknown): string {
  if (error instanceof UserError) {
    return error.message;
  }
  const cause = getRootCauseMessage(error);
  if (/disk is full|no space left|enough space|out of space|quota/i.test(cause)) {
    return 'Not saved: this device is out of storage. Free some space and try again.';
  }
  return `Not saved: ${cause.slice(0, 120)}. Try again.`;
}
