import { RECORD_DEFAULTS, SETTINGS_ID, type Settings } from './record-kinds';
import {
  isDeleted,
  writeValues,
  type RecordChange,
  type Stamp,
  type StoredRecord,
} from './stored-record';

/** The record whose merge drops every version older than `stamp`. Only `language` is carried over. */
export function createResetRecord(stamp: Stamp, language: Settings['language']): StoredRecord {
  const emptySettings: StoredRecord = { kind: 'settings', id: SETTINGS_ID, fields: {} };
  return writeValues(emptySettings, { resetAt: stamp.updatedAt, language }, stamp).record;
}

/** The newest value of `fieldName`, if it is a non-empty string that `resetAt` drops. */
function getDroppedText(record: StoredRecord, fieldName: string, resetAt: number): string | null {
  const version = record.fields[fieldName]?.[0];
  if (!version || version.updatedAt >= resetAt || typeof version.value !== 'string') return null;
  return version.value || null;
}

/** What the server needs to delete the links and ratings whose records `resetAt` drops. */
export function findDroppedCredentials(records: readonly StoredRecord[], resetAt: number) {
  const deleteTokensBySlug = new Map<string, string>();
  const deviceKeys = new Set<string>();
  for (const record of records) {
    const deleteToken = getDroppedText(record, 'deleteToken', resetAt);
    const deviceKey = getDroppedText(record, 'deviceKey', resetAt);
    if (deleteToken) deleteTokensBySlug.set(record.id, deleteToken);
    if (deviceKey) deviceKeys.add(deviceKey);
  }
  return { deleteTokensBySlug, deviceKeys };
}

/**
 * An edit from a device that did not know of a reset yet outlives the rest of its record. Returns
 * the changes that remove such partial records, since a list without a name is of no use.
 */
export function getPartialRecordCleanup(records: readonly StoredRecord[]): RecordChange[] {
  return records
    .filter(({ kind, fields }) => 'createdAt' in RECORD_DEFAULTS[kind] && !fields.createdAt)
    .filter((record) => Object.keys(record.fields).length > 0 && !isDeleted(record))
    .map(({ kind, id }) => ({ kind, id, values: null }));
}
