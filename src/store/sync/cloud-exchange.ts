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
  /** Set if the text failed validation. */
  skipReason?: SkipReason;
}

/** Sorted by key, so that the text of an unchanged state is the same after a restart. */
function createStateFile(storedRecords: RecordsByKey): StateFile {
  const records = [...storedRecords.keys()].sort().flatMap((key) => storedRecords.get(key) ?? []);
  return { text: serializeRecordFile('sipdex-state', records), resetAt: getResetAt(records) };
}

function parseStateFile(text: string): { file: StateFile; records: StoredRecord[] } {
  try {
    const records = parseRecordFile('sipdex-state', text);
    return { file: { text, resetAt: getResetAt(records) }, records };
  } catch (error) {
    const isNewer = error instanceof RecordFileError && error.reason === 'newerFormat';
    const skipReason = isNewer ? 'newerFormat' : 'damaged';
    return { file: { text, resetAt: 0, skipReason }, records: [] };
  }
}

/** Returns the function that runs one sync: read every state file, merge, write this device's. */
export function createCloudExchange(runtime: SyncRuntime) {
  const { records, services, writeQueue, deviceValues } = runtime;
  const ownFileName = `state-${records.replicaId}.json`;
  /** The files of the last sync, by name. The store has the records of the valid ones. */
  let knownFiles = new Map<string, StateFile>();
  let serializedState: { storedRecords: RecordsByKey; file: StateFile } | null = null;

  function serializeState() {
    const { storedRecords } = records.getState();
    if (serializedState?.storedRecords !== storedRecords) {
      serializedState = { storedRecords, file: createStateFile(storedRecords) };
    }
    return serializedState;
  }

  async function mergeStateFiles(): Promise<Map<string, SkipReason>> {
    const fileNames = await services.cloud.listFileNames();
    // Validation is the slowest step, so a text whose result is known is not parsed again.
    const candidates = [...knownFiles.values(), serializeState().file];
    const currentFiles = new Map<string, StateFile>();
    const skippedFiles = new Map<string, SkipReason>();
    const incoming: StoredRecord[][] = [];

    for (const fileName of fileNames.filter((name) => STATE_FILE_PATTERN.test(name))) {
      const text = await services.cloud.readFile(fileName);
      if (text === null) {
        skippedFiles.set(fileName, 'notDownloaded');
        continue;
      }
      const knownFile = candidates.find((candidate) => candidate.text === text);
      const parsed = knownFile ? { file: knownFile, records: [] } : parseStateFile(text);
      currentFiles.set(fileName, parsed.file);
      incoming.push(parsed.records);
      if (parsed.file.skipReason) skippedFiles.set(fileName, parsed.file.skipReason);
    }

    // One merge for all files, so that records which another file's reset drops never appear.
    await applyIncomingRecords(runtime, incoming.flat());
    knownFiles = currentFiles;
    return skippedFiles;
  }

  /** A lost or retired device never rewrites its file, so a device that knows the reset removes it. */
  async function removeFilesBeforeReset(resetAt: number, skippedFiles: Map<string, SkipReason>) {
    for (const [fileName, file] of knownFiles) {
      if (file.skipReason || file.resetAt >= resetAt) continue;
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
    const { storedRecords, file: ownFile } = serializeState();
    const ownSkipReason = skippedFiles.get(ownFileName);

    // A file that can still become readable may hold records that this device has lost.
    if (ownSkipReason !== 'notDownloaded' && ownSkipReason !== 'newerFormat') {
      if (ownFile.text !== knownFiles.get(ownFileName)?.text) {
        await services.cloud.writeFile(ownFileName, ownFile.text);
        knownFiles.set(ownFileName, ownFile);
        skippedFiles.delete(ownFileName);
      }
      await removeFilesBeforeReset(ownFile.resetAt, skippedFiles);
    }
    const skipReasons = [...new Set(skippedFiles.values())];
    return { storedRecords, resetAt: ownFile.resetAt, skipReasons };
  };
}
