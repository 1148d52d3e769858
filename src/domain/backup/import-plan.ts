import { getResetAt, mergeRecords, type RecordsByKey } from '../records/merge';
import type { RecordKind } from '../records/record-kinds';
import {
  getRecordKey,
  isDeleted,
  readValues,
  type FieldVersion,
  type StoredRecord,
} from '../records/stored-record';

const TIMESTAMP_DIGITS = 16;

export interface ImportPlan {
  /** The result of the merge, for the records that it changes. */
  changedRecords: StoredRecord[];
  /** The backup's records that were deleted since. The merge leaves them deleted. */
  deletedRecords: StoredRecord[];
}

/**
 * Moves a version that `resetAt` would drop up to `resetAt`, where it loses to every later edit.
 * The original timestamp leads the tie-breaking `replicaId`, so moved versions keep their order.
 */
function moveToReset(version: FieldVersion, resetAt: number): FieldVersion {
  if (version.updatedAt >= resetAt) return version;
  const originalTimestamp = String(version.updatedAt).padStart(TIMESTAMP_DIGITS, '0');
  return { ...version, updatedAt: resetAt, replicaId: `${originalTimestamp}:${version.replicaId}` };
}

export function moveRecordToReset(record: StoredRecord, resetAt: number): StoredRecord {
  const entries = Object.entries(record.fields).map(([name, versions]) => [
    name,
    versions.map((version) => moveToReset(version, resetAt)),
  ]);
  return { ...record, fields: Object.fromEntries(entries) };
}

export function planImport(local: RecordsByKey, backupRecords: StoredRecord[]): ImportPlan {
  const resetAt = getResetAt(local.values());
  const incoming = backupRecords.map((record) => moveRecordToReset(record, resetAt));
  const mergedRecords = mergeRecords(local, incoming);
  const mergedByKey = new Map(mergedRecords.map((record) => [getRecordKey(record), record]));
  return {
    changedRecords: mergedRecords.filter((record) => !isDeleted(record)),
    deletedRecords: backupRecords.filter((record) => {
      const key = getRecordKey(record);
      return isDeleted(mergedByKey.get(key) ?? local.get(key) ?? record);
    }),
  };
}

/** Counts as the user does: a custom flavor's state and barcodes are part of that flavor. */
export function countItems(records: readonly StoredRecord[]): number {
  const itemIds = records.map((record) =>
    record.kind === 'barcode' ? (readValues(record).flavorId ?? record.id) : record.id,
  );
  return new Set(itemIds).size;
}

export function countRecords(records: readonly StoredRecord[]) {
  const countKind = (kind: RecordKind) => records.filter((record) => record.kind === kind).length;
  const countField = (name: string) =>
    records.filter((record) => record.fields[name]?.[0]?.value).length;
  return {
    ratings: countField('rating'),
    notes: countField('note'),
    wishlist: countField('wishlist'),
    customFlavors: countKind('customFlavor'),
    tierLists: countKind('tierList'),
  };
}
