import type { Runtime } from './runtime';
import type { Unsubscribe } from '../services/device';

/**
 * Removes those of `fileNames` that no custom flavor refers to. An unreadable record could refer to
 * any of them, so nothing is removed while one exists. The next launch retries a failed removal.
 */
export async function removeUnusedPhotos({ records, services }: Runtime, fileNames: string[]) {
  if (records.unreadableCount > 0) return;
  const customFlavors = [...records.getState().customFlavor.values()];
  const usedFileNames = new Set(customFlavors.flatMap((flavor) => flavor.photoFileNames));
  const unusedFileNames = fileNames.filter((fileName) => !usedFileNames.has(fileName));
  await Promise.allSettled(unusedFileNames.map((name) => services.photos.removePhoto(name)));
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
