import { z } from 'zod';

import { parseRecord, RECORD_FORMAT_VERSION } from './record-format';
import type { StoredRecord } from './stored-record';

export type RecordFileFormat = 'sipdex-state' | 'sipdex-backup';
export type FileRefusal = 'foreign' | 'damaged' | 'newerFormat' | 'tooLarge';

export const MAX_RECORD_FILE_BYTES = 32_000_000;

export class RecordFileError extends Error {
  constructor(
    readonly reason: FileRefusal,
    message: string,
  ) {
    super(message);
  }
}

const headerSchema = z.object({ format: z.string(), formatVersion: z.number() });
const bodySchema = z.object({ records: z.array(z.unknown()) });

/** The text is ASCII, because the Drive client sends a string's length as its Content-Length. */
export function serializeRecordFile(format: RecordFileFormat, records: readonly StoredRecord[]) {
  return JSON.stringify({ format, formatVersion: RECORD_FORMAT_VERSION, records }).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns all records, migrated and validated, or throws a `RecordFileError`. */
export function parseRecordFile(format: RecordFileFormat, text: string): StoredRecord[] {
  if (text.length > MAX_RECORD_FILE_BYTES) {
    throw new RecordFileError('tooLarge', `${format} file has ${text.length} characters`);
  }
  try {
    const data: unknown = JSON.parse(text);
    const header = headerSchema.safeParse(data).data;
    if (header?.format !== format) throw new RecordFileError('foreign', `format is not ${format}`);
    if (header.formatVersion > RECORD_FORMAT_VERSION) {
      throw new RecordFileError('newerFormat', `formatVersion is ${header.formatVersion}`);
    }
    return bodySchema.parse(data).records.map((item) => parseRecord(item, header.formatVersion));
  } catch (error) {
    throw error instanceof RecordFileError ? error : new RecordFileError('damaged', String(error));
  }
}
