import { applyIncomingRecords } from './incoming-records';
import { createResetRecord } from '../../domain/records/reset';
import { selectSettings } from '../record-store';
import type { Runtime } from '../runtime';

/** Empties this device at once. The server and the cloud follow as soon as they are reachable. */
export async function deleteAllData(runtime: Runtime): Promise<void> {
  const { records, sync } = runtime;
  const stamp = { updatedAt: records.createTimestamp(), replicaId: records.replicaId };
  const { language } = selectSettings(records.getState());
  await applyIncomingRecords(runtime, [createResetRecord(stamp, language)]);
  void sync.syncNow();
}
