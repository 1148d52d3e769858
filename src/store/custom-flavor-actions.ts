import { assignBarcode } from './barcode-actions';
import { offerUndo } from './flavor-actions';
import { removeUnusedPhotos } from './photo-cleanup';
import type { Runtime } from './runtime';
import { trackEvent } from './usage-events';
import {
  getDeletionChanges,
  type CustomFlavorInput,
  type PhotoInput,
} from '../domain/custom-flavor';
import { getMergeChanges, type FlavorMerge } from '../domain/flavor-merge';
import type { CustomFlavor } from '../domain/records/record-kinds';
import type { RecordChange } from '../domain/records/stored-record';

async function storeNewPhotos({ services }: Runtime, photos: PhotoInput[]): Promise<void> {
  for (const { fileName, base64 } of photos) {
    if (base64 === null) continue;
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    await services.photos.writePhoto(fileName, bytes);
  }
}

function omitUnchangedFields(values: CustomFlavor, original: CustomFlavor): Partial<CustomFlavor> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(original[name as keyof CustomFlavor]),
  );
  return Object.fromEntries(changedEntries);
}

/**
 * Fields that equal `original`, the flavor as the form first showed it, are not written, so an edit
 * that synced meanwhile survives. Rejects, having written no record, if a photo cannot be stored.
 */
export async function saveCustomFlavor(
  runtime: Runtime,
  flavorId: string,
  { photos, ...fields }: CustomFlavorInput,
  original?: CustomFlavor,
): Promise<void> {
  const { records, services } = runtime;
  await storeNewPhotos(runtime, photos);
  const previous = records.getState().customFlavor.get(flavorId);
  const createdAt = previous?.createdAt ?? services.clock.now();
  const photoFileNames = photos.map((photo) => photo.fileName);
  const allValues = { ...fields, photoFileNames, createdAt };
  const values = previous && original ? omitUnchangedFields(allValues, original) : allValues;
  records.write([{ kind: 'customFlavor', id: flavorId, values }]);
  await removeUnusedPhotos(runtime, previous?.photoFileNames ?? []);
}

/** Resolves to the new flavor's id. `barcode` is a 13-digit code to assign to it. */
export async function createCustomFlavor(
  runtime: Runtime,
  input: CustomFlavorInput,
  barcode: string | null,
): Promise<string> {
  const id = runtime.services.random.createUuid();
  await saveCustomFlavor(runtime, id, input);
  if (barcode !== null) assignBarcode(runtime, barcode, { id, barcodes: [] });
  trackEvent(runtime, 'custom_flavor_created');
  return id;
}

/** Writes `changes`, which delete `flavorId`, and keeps its photo files until Undo expires. */
function removeWithUndo(
  runtime: Runtime,
  flavorId: string,
  changes: RecordChange[],
  message: string,
): void {
  const { records } = runtime;
  const fileNames = records.getState().customFlavor.get(flavorId)?.photoFileNames ?? [];
  offerUndo(runtime, message, records.write(changes), () => {
    void removeUnusedPhotos(runtime, fileNames);
  });
}

export function deleteCustomFlavor(runtime: Runtime, flavorId: string): void {
  const changes = getDeletionChanges(flavorId, runtime.records.getState());
  removeWithUndo(runtime, flavorId, changes, runtime.i18n.t('customFlavor.deleted'));
}

export function mergeCustomFlavor(runtime: Runtime, merge: FlavorMerge): void {
  const { records, services, i18n } = runtime;
  const changes = getMergeChanges(merge, records.getState(), services.clock.now());
  removeWithUndo(runtime, merge.customFlavorId, changes, i18n.t('customFlavor.merged'));
}
