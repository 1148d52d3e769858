import { z } from 'zod';

import { RECORD_KINDS, RECORD_SCHEMAS } from './record-kinds';
import type { StoredRecord } from './stored-record';

export type RecordMigration = (record: unknown) => unknown;

/** The migration at index n converts a record from format version n + 1 to n + 2. */
export const RECORD_MIGRATIONS: readonly RecordMigration[] = [];
export const RECORD_FORMAT_VERSION = RECORD_MIGRATIONS.length + 1;

const versionSchema = z.object({
  value: z.unknown(),
  updatedAt: z.number().int().nonnegative(),
  replicaId: z.string(),
  vector: z.record(z.string(), z.number()).optional(),
});

const recordSchema = z.object({
  kind: z.enum(RECORD_KINDS),
  id: z.string().min(1),
  fields: z.record(z.string(), z.array(versionSchema).min(1)),
});

const tombstoneSchema = z.boolean();

/** Migrates and validates a record that was written in `formatVersion`. Throws if it is invalid. */
export function parseRecord(
  data: unknown,
  formatVersion: number,
  migrations = RECORD_MIGRATIONS,
): StoredRecord {
  const currentVersion = migrations.length + 1;
  if (!Number.isInteger(formatVersion) || formatVersion < 1 || formatVersion > currentVersion) {
    throw new Error(`formatVersion ${formatVersion} is outside 1 to ${currentVersion}`);
  }
  const pendingMigrations = migrations.slice(formatVersion - 1);
  const record = recordSchema.parse(pendingMigrations.reduce((old, migrate) => migrate(old), data));

  const fieldSchemas: Record<string, z.ZodType> = RECORD_SCHEMAS[record.kind].shape;
  for (const [name, versions] of Object.entries(record.fields)) {
    const schema = name === 'deleted' ? tombstoneSchema : fieldSchemas[name];
    if (!schema) throw new Error(`record kind ${record.kind} has no field ${name}`);
    for (const version of versions) version.value = schema.parse(version.value);
  }
  return record;
}
