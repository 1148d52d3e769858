import { applyIncomingRecords } from './incoming-records';
import { createResetRecord } from '../../domain/records/reset';
import { IMPORT_TIMES } from '../backup/import-times';
import { selectSettings } from '../record-store';
import type { Runtime } from '../runtime';

/** Empties this device at once. The server and the cloud follow as soon as they are reachable. */
export async function deleteAllData(runtime: Runtime): Promise<void> {
  const { records, deviceValues, writeQueue, sync } = runtime;
  const stamp = { updatedAt: records.createTimestamp(), replicaId: records.replicaId };
  const { language } = selectSettings(records.getState());
  // Every import on this device precedes the reset, even if the clock was set back since.
  deviceValues.set(IMPORT_TIMES, {});
  await applyIncomingRecords(runtime, [createResetRecord(stamp, language)]);
  if (!(await writeQueue.flush())) throw new Error(`cannot store resetAt ${stamp.updatedAt}`);
  void sync.syncNow();
}
