import type { Runtime } from './runtime';
import type { Unsubscribe } from '../services/device';

/**
 * Removes those of `fileNames` that no custom flavor refers to. An unreadable record could refer to
 * any of them, so nothing is removed while one exists. Resolves to the number of failed removals,
 * which the next launch retries.
 */
export async function removeUnusedPhotos(
  { records, services }: Pick<Runtime, 'records' | 'services'>,
  fileNames: string[],
): Promise<number> {
  if (records.unreadableCount > 0) return 0;
  const customFlavors = [...records.getState().customFlavor.values()];
  const usedFileNames = new Set(customFlavors.flatMap((flavor) => flavor.photoFileNames));
  const unusedFileNames = fileNames.filter((fileName) => !usedFileNames.has(fileName));
  const results = await Promise.allSettled(
    unusedFileNames.map((name) => services.photos.removePhoto(name)),
  );
  return results.filter(({ status }) => status === 'rejected').length;
}

/**
 * Checks the whole directory only at launch. Later, an unreferenced file can belong to a flavor
 * that Undo may restore, or to a record that a save or an import is about to write.
 */
export function startPhotoCleanup(runtime: Runtime): Unsubscribe {
  runtime.services.photos.listFileNames().then(
    (fileNames) => removeUnusedPhotos(runtime, fileNames),
    () => {},
  );
  return () => {};
}
