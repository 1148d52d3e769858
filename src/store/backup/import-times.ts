import { z } from 'zod';

import { moveRecordToReset } from '../../domain/backup/import-plan';
import { getRecordKey, type StoredRecord } from '../../domain/records/stored-record';
import { defineDeviceValue } from '../device-values';
import type { Runtime } from '../runtime';

type ImportRuntime = Pick<Runtime, 'records' | 'deviceValues'>;

/**
 * When each record was last imported, by record key. Imported records keep their old timestamps,
 * so a reset that preceded the import but syncs after it would otherwise drop them.
 */
export const IMPORT_TIMES = defineDeviceValue('importTimes', z.record(z.string(), z.number()), {});

export function saveImportTimes(
  { records, deviceValues }: ImportRuntime,
  imported: StoredRecord[],
) {
  const importedAt = records.createTimestamp();
  const importTimes = { ...deviceValues.get(IMPORT_TIMES) };
  for (const record of imported) importTimes[getRecordKey(record)] = importedAt;
  deviceValues.set(IMPORT_TIMES, importTimes);
}

/** Copies of the records that were imported after `resetAt`, with timestamps that it retains. */
export function getImportsAfterReset({ records, deviceValues }: ImportRuntime, resetAt: number) {
  const { storedRecords } = records.getState();
  return Object.entries(deviceValues.get(IMPORT_TIMES))
    .filter(([, importedAt]) => importedAt > resetAt)
    .flatMap(([recordKey]) => storedRecords.get(recordKey) ?? [])
    .map((record) => moveRecordToReset(record, resetAt));
}
