import { z } from 'zod';

import { timestampSchema } from './records/fields';
import { parseRecord, type RecordType, type RecordVersion } from './records/record-types';

/** Raise it with any change to a record schema, so older apps leave the new records untouched. */
export const SCHEMA_VERSION = 1;

const recordDocumentSchema = z.object({
  schemaVersion: z.int().min(1).max(SCHEMA_VERSION),
  updatedAt: timestampSchema,
  updatedBy: z.string().min(1),
  deleted: z.boolean(),
  content: z.unknown(),
});

/** The fields of `users/{uid}/{type}/{id}`, less the `syncedAt` that the server sets. */
export type RecordDocument = z.infer<typeof recordDocumentSchema>;

export function toRecordDocument({ updatedAt, updatedBy, content }: RecordVersion): RecordDocument {
  return {
    schemaVersion: SCHEMA_VERSION,
    updatedAt,
    updatedBy,
    deleted: content === null,
    content,
  };
}

/** Returns null when `data` is malformed or has a newer `schemaVersion` than this app reads. */
export function parseRecordDocument<Type extends RecordType>(
  type: Type,
  id: string,
  data: unknown,
): RecordVersion<Type> | null {
  try {
    const { updatedAt, updatedBy, deleted, content } = recordDocumentSchema.parse(data);
    const record = deleted ? null : parseRecord(type, content);
    return record && record.id !== id ? null : { id, updatedAt, updatedBy, content: record };
  } catch (error) {
    if (error instanceof z.ZodError) {
      return null;
    }
    throw error;
  }
}
