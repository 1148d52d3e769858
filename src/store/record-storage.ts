import type { WriteQueue } from './write-queue';
import {
  parseRecord,
  RECORD_FORMAT_VERSION,
  RECORD_MIGRATIONS,
} from '../domain/records/record-format';
import { getRecordKey, type StoredRecord } from '../domain/records/stored-record';

const RECORD_PREFIX = 'record:';
const QUARANTINE_PREFIX = 'unreadable:';

export type RecordStorage = ReturnType<typeof openRecordStorage>;

/**
 * Reads the records in `entries`, one per key, and never writes while doing so. An unreadable
 * record stays under its key, and is copied to a quarantine key before that key is written.
 */
export function openRecordStorage(
  entries: ReadonlyMap<string, string>,
  writeQueue: WriteQueue,
  migrations = RECORD_MIGRATIONS,
) {
  const records: StoredRecord[] = [];
  const unreadableTexts = new Map<string, string>();
  const quarantineKeys: string[] = [];

  for (const [key, text] of entries) {
    if (key.startsWith(QUARANTINE_PREFIX)) quarantineKeys.push(key);
    if (!key.startsWith(RECORD_PREFIX)) continue;
    try {
      const { formatVersion, record } = JSON.parse(text);
      records.push(parseRecord(record, formatVersion, migrations));
    } catch {
      unreadableTexts.set(key, text);
    }
  }

  function replaceValue(recordKey: string, text: string | null): void {
    const key = RECORD_PREFIX + recordKey;
    const unreadableText = unreadableTexts.get(key);
    if (unreadableText !== undefined) {
      const quarantineKey = `${QUARANTINE_PREFIX}${quarantineKeys.length}:${recordKey}`;
      writeQueue.enqueue(quarantineKey, unreadableText);
      quarantineKeys.push(quarantineKey);
      unreadableTexts.delete(key);
    }
    writeQueue.enqueue(key, text);
  }

  return {
    records,
    unreadableCount: unreadableTexts.size + quarantineKeys.length,
    saveRecord(record: StoredRecord): void {
      const text = JSON.stringify({ formatVersion: RECORD_FORMAT_VERSION, record });
      replaceValue(getRecordKey(record), text);
    },
    removeRecord: (record: StoredRecord) => replaceValue(getRecordKey(record), null),
    removeUnreadableRecords(): void {
      for (const key of [...unreadableTexts.keys(), ...quarantineKeys.splice(0)]) {
        writeQueue.enqueue(key, null);
      }
      unreadableTexts.clear();
    },
  };
}
