import { eq } from 'drizzle-orm';
import type { z } from 'zod';

import type { Reader } from './database';
import { localValues } from './schema/local';

/** A typed key of the `localValues` table. */
export type LocalValue<Value> = { key: string; schema: z.ZodType<Value> };

export function defineLocalValue<Value>(key: string, schema: z.ZodType<Value>): LocalValue<Value> {
  return { key, schema };
}

/** Returns null when nothing is stored or the stored value does not match the schema. */
export async function getLocalValue<Value>(
  { orm }: Reader,
  { key, schema }: LocalValue<Value>,
): Promise<Value | null> {
  const [row] = await orm.select().from(localValues).where(eq(localValues.key, key));
  return row ? (schema.safeParse(row.value).data ?? null) : null;
}

/** Stores `value`, or removes the key when `value` is null. Call it inside `Database.write`. */
export async function setLocalValue<Value>(
  { orm }: Reader,
  { key, schema }: LocalValue<Value>,
  value: Value | null,
): Promise<void> {
  if (value === null) {
    await orm.delete(localValues).where(eq(localValues.key, key));
    return;
  }
  const row = { key, value: schema.parse(value) };
  await orm
    .insert(localValues)
    .values(row)
    .onConflictDoUpdate({ target: localValues.key, set: row });
}
