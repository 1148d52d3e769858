import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BACKUP_BYTES, type Backup } from '../../domain/backup/archive';
import { MAX_RECORD_FILE_BYTES, RecordFileError } from '../../domain/records/record-file';
import { useFormatter } from '../../i18n/hooks';
import { exportBackup, exportRatings } from '../../store/backup/export-files';
import {
  importBackup,
  pickBackup,
  type BackupPreview,
  type ImportSummary,
} from '../../store/backup/import-backup';
import { useRuntime } from '../../store/hooks';

const BYTES_PER_MEGABYTE = 1_000_000;

type Task = 'backup' | 'csv' | 'import';

function describeFailure(t: TFunction, task: Task, error: unknown) {
  const cause = t(`backup.cause.${error instanceof RecordFileError ? error.reason : 'storage'}`, {
    total: MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE,
    records: MAX_RECORD_FILE_BYTES / BYTES_PER_MEGABYTE,
  });
  return task === 'import'
    ? { title: t('backup.importFailed'), message: `${cause} ${t('backup.nothingChanged')}` }
    : { title: t('backup.exportFailed'), message: cause };
}

function describeImport(t: TFunction, summary: ImportSummary) {
  const { changedCount, restoredCount, missingPhotoCount } = summary;
  const lines = [
    changedCount + restoredCount === 0 && t('backup.unchanged'),
    changedCount > 0 && t('backup.changed', { count: changedCount }),
    restoredCount > 0 && t('backup.restored', { count: restoredCount }),
    missingPhotoCount > 0 && t('backup.missingPhotos', { count: missingPhotoCount }),
  ];
  return { title: t('backup.imported'), message: lines.filter(Boolean).join('\n') };
}

/** Runs one task at a time, and holds the preview or the result that it leaves to be shown. */
export function useBackupActions() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatter = useFormatter();
  const [activeTask, setActiveTask] = useState<Task | null>(null);
  const [preview, setPreview] = useState<BackupPreview | null>(null);
  const [result, setResult] = useState<{ title: string; message: string } | null>(null);

  function runTask(task: Task, operation: () => Promise<void>) {
    if (activeTask) return;
    setActiveTask(task);
    void operation()
      .catch((error: unknown) => setResult(describeFailure(t, task, error)))
      .finally(() => setActiveTask(null));
  }

  return {
    activeTask,
    preview,
    result,
    closePreview: () => setPreview(null),
    closeResult: () => setResult(null),
    createBackup: () => runTask('backup', () => exportBackup(runtime)),
    createCsv: () => runTask('csv', () => exportRatings(runtime, formatter)),
    pickFile: () => runTask('import', () => pickBackup(runtime).then(setPreview)),
    confirmImport(backup: Backup, options: { restoresDeleted: boolean }) {
      setPreview(null);
      runTask('import', async () =>
        setResult(describeImport(t, await importBackup(runtime, backup, options))),
      );
    },
  };
}
