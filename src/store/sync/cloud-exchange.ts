import { applyIncomingRecords } from './incoming-records';
import type { SkipReason, SyncRuntime } from './sync-state';
import { getResetAt } from '../../domain/records/merge';
import {
  parseRecordFile,
  RecordFileError,
  serializeRecordFile,
} from '../../domain/records/record-file';
import type { StoredRecord } from '../../domain/records/stored-record';

const STATE_FILE_PATTERN = /^state-.+\.json$/;

interface MergedFile {
  text: string;
  resetAt: number;
}

/** Returns the function that runs one sync: read every state file, merge, write this device's. */
export function createCloudExchange(runtime: SyncRuntime) {
  const { records, services, writeQueue } = runtime;
  const ownFileName = `state-${records.replicaId}.json`;
  // Validation is the slowest step, so a file is parsed again only when its text has changed.
  let mergedFiles = new Map<string, MergedFile>();

  async function mergeStateFiles(): Promise<Map<string, SkipReason>> {
    const fileNames = await services.cloud.listFileNames();
    const readableFiles = new Map<string, MergedFile>();
    const skippedFiles = new Map<string, SkipReason>();
    const incoming: StoredRecord[][] = [];

    for (const fileName of fileNames.filter((name) => STATE_FILE_PATTERN.test(name))) {
      const text = await services.cloud.readFile(fileName);
      const mergedFile = mergedFiles.get(fileName);
      if (text === null) skippedFiles.set(fileName, 'notDownloaded');
      else if (text === mergedFile?.text) readableFiles.set(fileName, mergedFile);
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

  /** A lost or retired device never rewrites its file, so the device that knows the reset does. */
  async function removeFilesBeforeReset(resetAt: number): Promise<void> {
    for (const [fileName, file] of mergedFiles) {
      if (file.resetAt >= resetAt) continue;
      // The file may hold the only other copy of the delete tokens that are now in the outbox.
      if (!(await writeQueue.flush())) throw new Error(`cannot store the merge of ${fileName}`);
      await services.cloud.removeFile(fileName);
    }
  }

  return async function exchangeRecords() {
    const skippedFiles = await mergeStateFiles();
    const { storedRecords } = records.getState();
    const resetAt = getResetAt(storedRecords.values());
    const ownSkipReason = skippedFiles.get(ownFileName);

    // A file that can still become readable may hold records that this device has lost.
    if (ownSkipReason !== 'notDownloaded' && ownSkipReason !== 'newerFormat') {
      const text = serializeRecordFile('sipdex-state', [...storedRecords.values()]);
      if (text !== mergedFiles.get(ownFileName)?.text) {
        await services.cloud.writeFile(ownFileName, text);
        mergedFiles.set(ownFileName, { text, resetAt });
        skippedFiles.delete(ownFileName);
      }
      await removeFilesBeforeReset(resetAt);
    }
    return { storedRecords, resetAt, skipReasons: [...new Set(skippedFiles.values())] };
  };
}
