import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The workouts that this device wrote to the health store. An imported workout has no row. */
export const writtenWorkouts = sqliteTable(
  'writtenWorkouts',
  {
    sessionId: text().primaryKey(),
    /** The session's fields that the workout was written from; null once the workout is deleted. */
    fingerprint: text(),
    startsAt: integer().notNull(),
    endsAt: integer().notNull(),
    /**
     * Whether the workout may differ from its session. The triggers in the migration
     * `dirty_workout_triggers` set it when the session is saved or deleted.
     */
    isDirty: integer({ mode: 'boolean' }).notNull().default(true),
  },
  (table) => [index('writtenWorkoutsByDirtyFlag').on(table.isDirty)],
);
