import { z } from 'zod';

import type { ByteProducer, ByteSource } from '@/domain/bytes';
import { timestampSchema } from '@/domain/records/fields';
import { RECORD_TYPES } from '@/domain/records/record-types';
import { mediaKeySchema } from '@/domain/records/video-link';

// docs/data-formats.md describes the archive.

export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
export const RECORDS_PER_FILE = 500;

/** The fields that every version of the manifest keeps, so that any app can name the mismatch. */
export const manifestHeaderSchema = z.object({
  format: z.literal('matside-backup'),
  formatVersion: z.int().positive(),
  schemaVersion: z.int().positive(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: timestampSchema,
  recordFiles: z.array(z.object({ type: z.enum(RECORD_TYPES), path: z.string() })),
  mediaKeys: z.array(mediaKeySchema),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function getMediaPath(key: string): string {
  return `media/${key}`;
}

/** The functions of `media-files` that backup and restore use. */
export type MediaFiles = {
  openMediaFile: (key: string) => Promise<ByteSource | null>;
  writeMediaFile: (key: string, produce: ByteProducer) => Promise<void>;
  deleteMediaFile: (key: string) => Promise<void>;
};
