import { mergeRecords } from './merge';
import {
  getLatestTimestamp,
  getRecordKey,
  isDeleted,
  readValues,
  type RecordChange,
  type StoredRecord,
} from './stored-record';

/** The change that writes all values of `record` again, which overrides a tombstone. */
export function createRestoration(record: StoredRecord): RecordChange {
  return { kind: record.kind, id: record.id, values: readValues(record) } as RecordChange;
}

/**
 * Returns the changes that restore each list or custom flavor among `mergedRecords` that one device
 * deleted and another edited later. A tombstone has no values, so they come from the undeleted
 * copies in `knownRecords`, the inputs of the merge.
 */
export function getRestorations(
  mergedRecords: readonly StoredRecord[],
  knownRecords: readonly StoredRecord[],
): RecordChange[] {
  const deletionTimes = new Map<string, number>();
  for (const record of mergedRecords.filter(isDeleted)) {
    deletionTimes.set(getRecordKey(record), record.fields.deleted?.[0]?.updatedAt ?? 0);
  }
  if (deletionTimes.size === 0) return [];

  const copies = knownRecords.filter(
    (record) => deletionTimes.has(getRecordKey(record)) && !isDeleted(record),
  );
  // With the settings, the merge drops what precedes a reset, including `createdAt`.
  const settings = knownRecords.filter((record) => record.kind === 'settings');
  return mergeRecords(new Map(), [...settings, ...copies])
    .filter((record) => record.fields.createdAt)
    .filter((record) => getLatestTimestamp(record) > (deletionTimes.get(getRecordKey(record)) ?? 0))
    .map(createRestoration);
}
