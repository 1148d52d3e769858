import { saveImportTimes } from './import-times';
import {
  assertBackupSize,
  getPhotoFileNames,
  readArchive,
  type Backup,
} from '../../domain/backup/archive';
import { countItems, planImport } from '../../domain/backup/import-plan';
import { createRestoration } from '../../domain/records/restoration';
import { getRecordKey } from '../../domain/records/stored-record';
import type { Runtime } from '../runtime';

export interface BackupPreview {
  fileName: string;
  backup: Backup;
  /** The number of items that were deleted since the backup, and can be restored. */
  deletedCount: number;
}

export interface ImportSummary {
  changedCount: number;
  restoredCount: number;
  missingPhotoCount: number;
}

/** Changes nothing. Resolves to null if the user cancels; a refusal is a `RecordFileError`. */
export async function pickBackup({ services, records }: Runtime): Promise<BackupPreview | null> {
  const file = await services.filePicker.pickFile();
  if (!file) return null;
  assertBackupSize(file.byteCount);
  const backup = readArchive(await file.readBytes());
  const { deletedRecords } = planImport(records.getState().storedRecords, backup.records);
  return { fileName: file.name, backup, deletedCount: countItems(deletedRecords) };
}

/** Writes those of `fileNames` that the device lacks, and returns how many the backup lacks too. */
async function importPhotos({ services }: Runtime, backup: Backup, fileNames: string[]) {
  const existingNames = new Set(await services.photos.listFileNames());
  let missingCount = 0;
  for (const fileName of fileNames.filter((name) => !existingNames.has(name))) {
    const bytes = backup.photosByFileName.get(fileName);
    if (bytes) await services.photos.writePhoto(fileName, bytes);
    else missingCount += 1;
  }
  return missingCount;
}

/** Photos are written first, so that a full disk rejects before any record has changed. */
export async function importBackup(
  runtime: Runtime,
  backup: Backup,
  { restoresDeleted }: { restoresDeleted: boolean },
): Promise<ImportSummary> {
  const { records } = runtime;
  const createPlan = () => planImport(records.getState().storedRecords, backup.records);
  const skippedKeys = new Set(restoresDeleted ? [] : createPlan().deletedRecords.map(getRecordKey));
  const importedRecords = backup.records.filter((record) => !skippedKeys.has(getRecordKey(record)));
  const missingPhotoCount = await importPhotos(runtime, backup, getPhotoFileNames(importedRecords));

  // A sync may have changed the records while the photos were written.
  const { changedRecords, deletedRecords } = createPlan();
  const restoredRecords = restoresDeleted ? deletedRecords : [];
  records.replaceRecords(changedRecords);
  records.write(restoredRecords.map(createRestoration));
  saveImportTimes(runtime, importedRecords);
  return {
    changedCount: countItems(changedRecords),
    restoredCount: countItems(restoredRecords),
    missingPhotoCount,
  };
}
