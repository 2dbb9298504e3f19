import { z } from 'zod/v3';

import { FIELD_SCHEMAS } from './fieldSchemas';
import { MAX_DURATION_SEC, MAX_QUANTITY } from './limits';

/** 9999-12-31T23:59:59.999Z. Far larger values make `Date` and `Intl` throw. */
const MAX_TIMESTAMP = 253_402_300_799_999;
const MAX_UTC_OFFSET_MIN = 14 * 60;

const idSchema = z.string().uuid();
const timestampSchema = z.number().int().min(0).max(MAX_TIMESTAMP);

const baseSchema = z.object({ id: idSchema, updatedAt: timestampSchema, deletedAt: timestampSchema.nullable() });

/** The fields that leave the device, by collection. Parsing strips all others. */
export const RECORD_SCHEMAS = {
  projects: baseSchema.extend({
    title: FIELD_SCHEMAS.title,
    category: FIELD_SCHEMAS.category.nullable(),
    status: z.enum(['active', 'archived']),
    coverPhotoId: idSchema.nullable(),
    nextStep: FIELD_SCHEMAS.nextStep.nullable(),
    createdAt: timestampSchema,
  }),
  sessions: baseSchema.extend({
    projectId: idSchema,
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
    utcOffsetMin: z.number().int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
    durationSec: z.number().int().min(0).max(MAX_DURATION_SEC),
    notes: FIELD_SCHEMAS.notes,
    state: z.enum(['draft', 'saved']),
    source: z.enum(['manual', 'voice']),
  }),
  photos: baseSchema.extend({
    sessionId: idSchema,
    caption: FIELD_SCHEMAS.caption.nullable(),
    width: z.number().int().positive(),
    height: z.number().int().positive(),
    order: z.number().int().min(0),
  }),
  materialUses: baseSchema.extend({
    sessionId: idSchema,
    materialName: FIELD_SCHEMAS.materialName,
    quantity: z.number().min(0).max(MAX_QUANTITY).nullable(),
    unit: FIELD_SCHEMAS.unit.nullable(),
  }),
  issues: baseSchema.extend({
    sessionId: idSchema,
    text: FIELD_SCHEMAS.issue,
    status: z.enum(['open', 'resolved']),
    resolvedAt: timestampSchema.nullable(),
  }),
  nextSteps: baseSchema.extend({
    projectId: idSchema,
    text: FIELD_SCHEMAS.nextStep,
    done: z.boolean(),
    createdAt: timestampSchema,
  }),
};
