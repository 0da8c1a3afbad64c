import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  techniqueKeySchema,
  titleSchema,
} from './fields';

const POSITION_ROLES = ['top', 'bottom', 'attacking', 'defending'] as const;

export const MAX_NODE_COUNT = 300;
export const MAX_EDGE_COUNT = 1000;

const nodeSchema = z.object({
  id: idSchema,
  label: nameSchema,
  techniqueKey: techniqueKeySchema.nullable(),
  /** For a step that is a glossary position and not a technique. */
  position: z
    .object({ key: techniqueKeySchema, role: z.enum(POSITION_ROLES).optional() })
    .optional(),
  /** The node's top-left corner, in points at a scale of 1. */
  x: z.number(),
  y: z.number(),
});
export type GamePlanNode = z.infer<typeof nodeSchema>;

export const edgeLabelSchema = createTextSchema(MAX_NAME_LENGTH).trim();

const edgeSchema = z.object({
  from: idSchema,
  to: idSchema,
  label: edgeLabelSchema.nullable(),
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
