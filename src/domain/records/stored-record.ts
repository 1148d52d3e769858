import { RECORD_DEFAULTS, VECTOR_FIELDS, type RecordKind, type RecordValues } from './record-kinds';

export interface Stamp {
  updatedAt: number;
  replicaId: string;
}

/** For each replica id, the `updatedAt` of its newest write that a version is based on. */
export type VersionVector = Record<string, number>;

export interface FieldVersion extends Stamp {
  value: unknown;
  vector?: VersionVector;
}

/**
 * A record as it is stored and synced. Each written field lists its versions, newest first; only
 * a vector field can have more than one. The extra field `deleted` is the tombstone.
 */
export interface StoredRecord {
  kind: RecordKind;
  id: string;
  fields: Record<string, FieldVersion[]>;
}

/** Sets some fields of a record, creating or restoring it. Null `values` delete the record. */
export type RecordChange = {
  [Kind in RecordKind]: { kind: Kind; id: string; values: Partial<RecordValues[Kind]> | null };
}[RecordKind];

export function getRecordKey({ kind, id }: Pick<StoredRecord, 'kind' | 'id'>): string {
  return `${kind}:${id}`;
}

export function isDeleted(record: StoredRecord): boolean {
  return record.fields.deleted?.[0]?.value === true;
}

/** The newest value of every field, with defaults for the fields that were never written. */
export function readValues(record: StoredRecord): Record<string, unknown> {
  const values: Record<string, unknown> = { ...RECORD_DEFAULTS[record.kind] };
  for (const name in values) {
    const newestVersion = record.fields[name]?.[0];
    if (newestVersion) values[name] = newestVersion.value;
  }
  return values;
}

export function getLatestTimestamp(record: StoredRecord): number {
  return Math.max(0, ...Object.values(record.fields).map(([newest]) => newest?.updatedAt ?? 0));
}

function createSupersedingVector(versions: FieldVersion[], stamp: Stamp): VersionVector {
  const vector: VersionVector = {};
  for (const version of versions) {
    for (const [replicaId, updatedAt] of Object.entries(version.vector ?? {})) {
      vector[replicaId] = Math.max(vector[replicaId] ?? 0, updatedAt);
    }
  }
  return { ...vector, [stamp.replicaId]: stamp.updatedAt };
}

/**
 * Applies `values` (null deletes) and returns the new record with the values that it replaced.
 * Only fields that change get `stamp`. Writing a field that has concurrent versions supersedes
 * them all. Deleting also resets every field, so that a tombstone retains no user data.
 */
export function writeValues(record: StoredRecord, values: object | null, stamp: Stamp) {
  const current: Record<string, unknown> = { ...readValues(record), deleted: isDeleted(record) };
  const requested = { ...(values ?? RECORD_DEFAULTS[record.kind]), deleted: values === null };
  const fields = { ...record.fields };
  const replacedValues: Record<string, unknown> = {};
  let hasChanged = false;

  for (const [name, value] of Object.entries(requested)) {
    const versions = fields[name] ?? [];
    if (versions.length <= 1 && JSON.stringify(value) === JSON.stringify(current[name])) continue;
    const version: FieldVersion = { value, ...stamp };
    if (VECTOR_FIELDS[record.kind] === name) {
      version.vector = createSupersedingVector(versions, stamp);
    }
    fields[name] = [version];
    if (name !== 'deleted') replacedValues[name] = current[name];
    hasChanged = true;
  }

  return { record: hasChanged ? { ...record, fields } : record, replacedValues };
}
