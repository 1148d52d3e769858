import { z } from 'zod';

import type { SharedFile } from '../../services/sharing';
import { defineDeviceValue } from '../device-values';
import type { Runtime } from '../runtime';

type ExportRuntime = Pick<Runtime, 'deviceValues' | 'services'>;

/** Sharing leaves a copy in the cache directory, which the receiving app may read later. */
const EXPORTED_FILE_NAMES = defineDeviceValue('exportedFiles', z.array(z.string()), []);

export function shareExportedFile({ deviceValues, services }: ExportRuntime, file: SharedFile) {
  const fileNames = new Set([...deviceValues.get(EXPORTED_FILE_NAMES), file.name]);
  deviceValues.set(EXPORTED_FILE_NAMES, [...fileNames]);
  return services.sharing.shareFile(file);
}

export async function removeExportedFiles({ deviceValues, services }: ExportRuntime) {
  for (const fileName of deviceValues.get(EXPORTED_FILE_NAMES)) {
    await services.cacheFiles.removeItem(fileName);
  }
  deviceValues.set(EXPORTED_FILE_NAMES, []);
}
