import { createRatingsCsv } from './ratings-csv';
import { createArchive, getPhotoFileNames, selectBackupRecords } from '../../domain/backup/archive';
import { formatIsoDate } from '../../domain/iso-date';
import type { Formatter } from '../../i18n/formatter';
import type { Runtime } from '../runtime';
import { trackEvent } from '../usage-events';

export async function exportBackup(runtime: Runtime): Promise<void> {
  const { services } = runtime;
  const records = selectBackupRecords(runtime.records.getState().storedRecords.values());
  const photosByFileName = new Map<string, Uint8Array>();
  for (const fileName of getPhotoFileNames(records)) {
    // The photos of a flavor that came through sync are on another device.
    const bytes = await services.photos.readPhoto(fileName);
    if (bytes) photosByFileName.set(fileName, bytes);
  }
  await services.sharing.shareFile({
    name: `sipdex-backup-${formatIsoDate(services.clock.now())}.zip`,
    mimeType: 'application/zip',
    content: createArchive({ records, photosByFileName }),
  });
  trackEvent(runtime, 'backup_exported');
}

export async function exportRatings(runtime: Runtime, formatter: Formatter): Promise<void> {
  await runtime.services.sharing.shareFile({
    name: `sipdex-ratings-${formatIsoDate(runtime.services.clock.now())}.csv`,
    mimeType: 'text/csv',
    content: createRatingsCsv(runtime, formatter),
  });
}
