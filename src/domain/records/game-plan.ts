import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  techniqueKeySchema,
  titleSchema,
} from './fields';

export const MAX_NODE_COUNT = 300;
export const MAX_EDGE_COUNT = 1000;

const nodeSchema = z.object({
  id: idSchema,
  label: nameSchema,
  techniqueKey: techniqueKeySchema.nullable(),
  x: z.number(),
  y: z.number(),
});
export type GamePlanNode = z.infer<typeof nodeSchema>;

const edgeSchema = z.object({
  from: idSchema,
  to: idSchema,
  label: createTextSchema(MAX_NAME_LENGTH).nullable(),
});
export type GamePlanEdge = z.infer<typeof edgeSchema>;

export const gamePlanSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  name: titleSchema,
  nodes: z.array(nodeSchema).max(MAX_NODE_COUNT),
  edges: z.array(edgeSchema).max(MAX_EDGE_COUNT),
});
export type GamePlan = z.infer<typeof gamePlanSchema>;
