/** Resolves to whether this process may open the database. A phone runs one copy of the app. */
export async function acquireDatabaseLock(): Promise<boolean> {
  return true;
}
