import { z } from 'zod/v3';

import { InvalidBackupError } from './backupErrors';
import { BACKUP_FORMAT, mapCollections } from './backupFormat';
import { RECORD_SCHEMAS } from '../../domain/recordSchemas';

const digestSchema = z.string().regex(/^[0-9a-f]{64}$/);

/** What the manifest of every format, present or future, has. */
const headerSchema = z.object({ format: z.number() });

const manifestSchema = headerSchema.extend({
  createdAt: RECORD_SCHEMAS.projects.shape.createdAt,
  counts: z.object(mapCollections(() => z.number())),
  /** Of `data.json`. */
  sha256: digestSchema,
  /** By photo id. A photo whose file was on another device has no key. The values are left to `parseDigest`. */
  photoSha256: z.custom<Record<string, unknown>>((value) => z.getParsedType(value) === 'object'),
});

export type Manifest = z.infer<typeof manifestSchema>;

function parseValue<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json);
  if (!result.success) throw new InvalidBackupError('damaged', `Invalid manifest: ${result.error.message}`);
  return result.data;
}

export function parseManifest(json: unknown): Manifest {
  const format = headerSchema.safeParse(json).data?.format;
  if (format === undefined) throw new InvalidBackupError('notBackup', 'The manifest has no numeric format');
  if (format !== BACKUP_FORMAT)
    throw new InvalidBackupError('unknownFormat', `format must be ${BACKUP_FORMAT}, got ${format}`);
  return parseValue(manifestSchema, json);
}

/** Separate from `parseManifest`, so that thousands of digests can be parsed in time slices. */
export const parseDigest = (json: unknown) => parseValue(digestSchema, json);
