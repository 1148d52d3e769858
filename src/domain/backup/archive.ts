import { strFromU8, strToU8, unzipSync, zipSync, type Zippable } from 'fflate';

import {
  MAX_RECORD_FILE_BYTES,
  parseRecordFile,
  RecordFileError,
  serializeRecordFile,
} from '../records/record-file';
import type { CustomFlavor, RecordKind } from '../records/record-kinds';
import {
  getLatestTimestamp,
  isDeleted,
  readValues,
  type StoredRecord,
} from '../records/stored-record';

/** The limit of the archive, and of the sum of its unpacked entries. */
export const MAX_BACKUP_BYTES = 200_000_000;

const RECORDS_ENTRY_NAME = 'sipdex-backup.json';
const ZIP_SIGNATURE = 'PK';
/** Later writes count up from an imported timestamp, so it has to leave room for them. */
const MAX_TIMESTAMP = Date.UTC(10_000, 0);

/** Settings and share links are left out: they hold switches, keys, tokens and the reset. */
const BACKUP_KINDS: RecordKind[] = [
  'flavorState',
  'customFlavor',
  'tierList',
  'cardUnlock',
  'barcode',
];

export interface Backup {
  records: StoredRecord[];
  photosByFileName: Map<string, Uint8Array>;
}

/** Tombstones are left out too, so that an import never deletes a record. */
export function selectBackupRecords(records: Iterable<StoredRecord>): StoredRecord[] {
  return [...records].filter((record) => BACKUP_KINDS.includes(record.kind) && !isDeleted(record));
}

export function getPhotoFileNames(records: readonly StoredRecord[]): string[] {
  const customFlavors = records.filter((record) => record.kind === 'customFlavor');
  const fileNames = customFlavors.flatMap(
    (record) => (readValues(record) as CustomFlavor).photoFileNames,
  );
  return [...new Set(fileNames)];
}

export function assertBackupSize(byteCount: number, maxByteCount = MAX_BACKUP_BYTES): void {
  if (byteCount > maxByteCount) {
    throw new RecordFileError('tooLarge', `${byteCount} bytes exceed the limit of ${maxByteCount}`);
  }
}

const getPhotoEntryName = (fileName: string) => `photos/${fileName}`;

/** Throws a `RecordFileError` rather than create an archive that `readArchive` would refuse. */
export function createArchive({ records, photosByFileName }: Backup): Uint8Array {
  const recordBytes = strToU8(serializeRecordFile('sipdex-backup', records));
  assertBackupSize(recordBytes.length, MAX_RECORD_FILE_BYTES);
  const entries: Zippable = { [RECORDS_ENTRY_NAME]: recordBytes };
  photosByFileName.forEach((bytes, fileName) => {
    entries[getPhotoEntryName(fileName)] = [bytes, { level: 0 }];
  });
  const archive = zipSync(entries);
  assertBackupSize(archive.length);
  return archive;
}

/** Unpacks only `entryNames`. fflate allocates an entry's declared size and never more. */
function extractEntries(archive: Uint8Array, entryNames: Set<string>, maxByteCount: number) {
  let byteCount = 0;
  try {
    return unzipSync(archive, {
      filter({ name, size, originalSize }) {
        if (!entryNames.has(name)) return false;
        byteCount += Math.max(size, originalSize);
        assertBackupSize(byteCount, maxByteCount);
        return true;
      },
    });
  } catch (error) {
    if (error instanceof RecordFileError) throw error;
    const isZipFile = strFromU8(archive.subarray(0, ZIP_SIGNATURE.length)) === ZIP_SIGNATURE;
    throw new RecordFileError(isZipFile ? 'damaged' : 'foreign', String(error));
  }
}

/**
 * Validates the whole archive, or throws a `RecordFileError`. Photo names come from validated
 * records and never from the archive's entries, so none of them can be a path.
 */
export function readArchive(archive: Uint8Array): Backup {
  const entries = extractEntries(archive, new Set([RECORDS_ENTRY_NAME]), MAX_RECORD_FILE_BYTES);
  const recordBytes = entries[RECORDS_ENTRY_NAME];
  if (!recordBytes) throw new RecordFileError('foreign', `no entry ${RECORDS_ENTRY_NAME}`);
  const records = selectBackupRecords(parseRecordFile('sipdex-backup', strFromU8(recordBytes)));
  if (records.some((record) => getLatestTimestamp(record) > MAX_TIMESTAMP)) {
    throw new RecordFileError('damaged', `updatedAt exceeds ${MAX_TIMESTAMP}`);
  }

  const fileNames = getPhotoFileNames(records);
  const photoEntryNames = new Set(fileNames.map(getPhotoEntryName));
  const photoEntries = extractEntries(archive, photoEntryNames, MAX_BACKUP_BYTES);
  const photosByFileName = new Map<string, Uint8Array>();
  for (const fileName of fileNames) {
    const bytes = photoEntries[getPhotoEntryName(fileName)];
    if (bytes) photosByFileName.set(fileName, bytes);
  }
  return { records, photosByFileName };
}
