import { SETTINGS_ID, VECTOR_FIELDS } from './record-kinds';
import { getRecordKey, type FieldVersion, type StoredRecord } from './stored-record';
import { compareText } from '../text';

export type RecordsByKey = ReadonlyMap<string, StoredRecord>;

/** The timestamp of the last "Delete my data" in `records`, or 0. */
export function getResetAt(records: Iterable<StoredRecord | undefined>): number {
  let resetAt = 0;
  for (const record of records) {
    if (record?.kind !== 'settings' || record.id !== SETTINGS_ID) continue;
    resetAt = Math.max(resetAt, Number(record.fields.resetAt?.[0]?.value ?? 0));
  }
  return resetAt;
}

function compareNewestFirst(left: FieldVersion, right: FieldVersion): number {
  return right.updatedAt - left.updatedAt || compareText(right.replicaId, left.replicaId);
}

/** Whether `newer` was written with knowledge of `older`. */
function supersedes(newer: FieldVersion, older: FieldVersion): boolean {
  return Object.entries(older.vector ?? {}).every(
    ([replicaId, updatedAt]) => (newer.vector?.[replicaId] ?? 0) >= updatedAt,
  );
}

/** Returns `local` itself if `incoming` changes nothing. */
function mergeVersions(
  local: FieldVersion[],
  incoming: FieldVersion[],
  hasVector: boolean,
  resetAt: number,
): FieldVersion[] {
  const merged: FieldVersion[] = [];
  // The sort is stable, so the local object is kept of two copies of one version.
  for (const version of local.concat(incoming).sort(compareNewestFirst)) {
    if (version.updatedAt < resetAt) break;
    if (!merged.some((newer) => supersedes(newer, version))) merged.push(version);
    if (!hasVector) break;
  }
  const isUnchanged =
    merged.length === local.length && merged.every((version, index) => version === local[index]);
  return isUnchanged ? local : merged;
}

/** Returns `local` itself if `incomingFields` and `resetAt` change nothing. */
function mergeRecord(local: StoredRecord, incomingFields: StoredRecord['fields'], resetAt: number) {
  const fields: StoredRecord['fields'] = {};
  let hasChanged = false;
  for (const name in { ...local.fields, ...incomingFields }) {
    const localVersions = local.fields[name] ?? [];
    const hasVector = VECTOR_FIELDS[local.kind] === name;
    const versions = mergeVersions(localVersions, incomingFields[name] ?? [], hasVector, resetAt);
    if (versions.length > 0) fields[name] = versions;
    if (versions !== localVersions) hasChanged = true;
  }
  return hasChanged ? { kind: local.kind, id: local.id, fields } : local;
}

/**
 * Merges `incoming` into `local`, field by field, and returns the records that change. A record
 * that a reset emptied is returned without fields. The resulting state does not depend on the
 * order, the grouping or the repetition of merges.
 */
export function mergeRecords(local: RecordsByKey, incoming: readonly StoredRecord[]) {
  const resetAt = Math.max(getResetAt(local.values()), getResetAt(incoming));
  const changed = new Map<string, StoredRecord>();

  function mergeFields({ kind, id }: StoredRecord, fields: StoredRecord['fields']): void {
    const key = getRecordKey({ kind, id });
    const current = changed.get(key) ?? local.get(key) ?? { kind, id, fields: {} };
    const merged = mergeRecord(current, fields, resetAt);
    if (merged !== current) changed.set(key, merged);
  }

  if (resetAt > 0) local.forEach((record) => mergeFields(record, {}));
  incoming.forEach((record) => mergeFields(record, record.fields));
  return [...changed.values()];
}

/** The versions with distinct values. The user has to choose if there are several. */
export function getDistinctVersions(versions: readonly FieldVersion[]): FieldVersion[] {
  const texts = versions.map((version) => JSON.stringify(version.value));
  return versions.filter(
    (version, index) => texts.indexOf(JSON.stringify(version.value)) === index,
  );
}
