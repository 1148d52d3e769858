import { applyIncomingRecords } from './incoming-records';
import { LAST_SYNC, type SkipReason, type SyncRuntime } from './sync-state';
import { getResetAt, type RecordsByKey } from '../../domain/records/merge';
import {
  parseRecordFile,
  RecordFileError,
  serializeRecordFile,
} from '../../domain/records/record-file';
import type { StoredRecord } from '../../domain/records/stored-record';

const STATE_FILE_PATTERN = /^state-.+\.json$/;

interface StateFile {
  text: string;
  resetAt: number;
}

/** Sorted by key, so that the text of an unchanged state is the same after a restart. */
function createStateFile(storedRecords: RecordsByKey): StateFile {
  const records = [...storedRecords.keys()].sort().flatMap((key) => storedRecords.get(key) ?? []);
  return { text: serializeRecordFile('sipdex-state', records), resetAt: getResetAt(records) };
}

/** Returns the function that runs one sync: read every state file, merge, write this device's. */
export function createCloudExchange(runtime: SyncRuntime) {
  const { records, services, writeQueue, deviceValues } = runtime;
  const ownFileName = `state-${records.replicaId}.json`;
  let mergedFiles = new Map<string, StateFile>();

  async function mergeStateFiles(): Promise<Map<string, SkipReason>> {
    const fileNames = await services.cloud.listFileNames();
    // Validation is the slowest step, so a text whose records the store has is not parsed.
    const knownFiles = [...mergedFiles.values(), createStateFile(records.getState().storedRecords)];
    const readableFiles = new Map<string, StateFile>();
    const skippedFiles = new Map<string, SkipReason>();
    const incoming: StoredRecord[][] = [];

    for (const fileName of fileNames.filter((name) => STATE_FILE_PATTERN.test(name))) {
      const text = await services.cloud.readFile(fileName);
      const knownFile = knownFiles.find((file) => file.text === text);
      if (text === null) skippedFiles.set(fileName, 'notDownloaded');
      else if (knownFile) readableFiles.set(fileName, knownFile);
      else {
        try {
          const fileRecords = parseRecordFile('sipdex-state', text);
          incoming.push(fileRecords);
          readableFiles.set(fileName, { text, resetAt: getResetAt(fileRecords) });
        } catch (error) {
          const isNewer = error instanceof RecordFileError && error.reason === 'newerFormat';
          skippedFiles.set(fileName, isNewer ? 'newerFormat' : 'damaged');
        }
      }
    }

    // One merge for all files, so that records which another file's reset drops never appear.
    await applyIncomingRecords(runtime, incoming.flat());
    mergedFiles = readableFiles;
    return skippedFiles;
  }

  /** A lost or retired device never rewrites its file, so a device that knows the reset removes it. */
  async function removeFilesBeforeReset(resetAt: number, skippedFiles: Map<string, SkipReason>) {
    for (const [fileName, file] of mergedFiles) {
      if (file.resetAt >= resetAt) continue;
      // The file may hold the only other copy of the delete tokens that are now in the outbox.
      if (!(await writeQueue.flush())) throw new Error(`cannot store the merge of ${fileName}`);
      await services.cloud.removeFile(fileName);
    }
    const isNewReset = resetAt > (deviceValues.get(LAST_SYNC)?.resetAt ?? 0);
    for (const [fileName, skipReason] of skippedFiles) {
      if (!isNewReset || skipReason !== 'damaged') continue;
      await services.cloud.removeFile(fileName);
      skippedFiles.delete(fileName);
    }
  }

  return async function exchangeRecords() {
    const skippedFiles = await mergeStateFiles();
    const { storedRecords } = records.getState();
    const ownFile = createStateFile(storedRecords);
    const ownSkipReason = skippedFiles.get(ownFileName);

    // A file that can still become readable may hold records that this device has lost.
    if (ownSkipReason !== 'notDownloaded' && ownSkipReason !== 'newerFormat') {
      if (ownFile.text !== mergedFiles.get(ownFileName)?.text) {
        await services.cloud.writeFile(ownFileName, ownFile.text);
        mergedFiles.set(ownFileName, ownFile);
        skippedFiles.delete(ownFileName);
      }
      await removeFilesBeforeReset(ownFile.resetAt, skippedFiles);
    }
    const skipReasons = [...new Set(skippedFiles.values())];
    return { storedRecords, resetAt: ownFile.resetAt, skipReasons };
  };
}
