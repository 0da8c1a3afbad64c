import { z } from 'zod';

import { createRequiredTextSchema, idSchema, techniqueKeySchema, timestampSchema } from './fields';

export const ISSUE_STATUSES = ['open', 'resolved'] as const;
export const MAX_ISSUE_LENGTH = 500;

export const issueSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  text: createRequiredTextSchema(MAX_ISSUE_LENGTH, 'Describe the issue.'),
  status: z.enum(ISSUE_STATUSES),
  techniqueKey: techniqueKeySchema.nullable(),
  createdAt: timestampSchema,
});
export type Issue = z.infer<typeof issueSchema>;
