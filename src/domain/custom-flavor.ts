import { z } from 'zod';

import { getAssignedCodes, type BarcodeAssignments } from './barcode';
import { CATEGORIES } from './catalog';
import type { TierList } from './records/record-kinds';
import type { RecordChange } from './records/stored-record';
import { removeFromRows } from './tier-list';

export const MAX_NAME_LENGTH = 80;
export const MAX_BRAND_LENGTH = 60;
export const MAX_TAG_COUNT = 10;
export const MAX_TAG_LENGTH = 30;
export const MAX_PHOTO_COUNT = 3;

/** `base64` holds the JPEG of a photo that is not stored yet. */
const photoSchema = z.object({ fileName: z.string(), base64: z.string().nullable() });

export const customFlavorInputSchema = z.object({
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  brand: z.string().trim().max(MAX_BRAND_LENGTH),
  category: z.enum(CATEGORIES),
  tags: z.array(z.string()).max(MAX_TAG_COUNT),
  photos: z.array(photoSchema).max(MAX_PHOTO_COUNT),
});

export type CustomFlavorInput = z.infer<typeof customFlavorInputSchema>;
export type PhotoInput = z.infer<typeof photoSchema>;

/** The records, other than its state, that can refer to a flavor. */
export interface FlavorReferences {
  barcode: BarcodeAssignments;
  tierList: ReadonlyMap<string, TierList>;
}

export function isPlaced({ rows }: Pick<TierList, 'rows'>, flavorId: string): boolean {
  return rows.some((row) => row.flavorIds.includes(flavorId));
}

/** The entries of `tierLists` that have `flavorId` in a tier or added to the pool. */
export function findTierLists(tierLists: FlavorReferences['tierList'], flavorId: string) {
  return [...tierLists].filter(
    ([, list]) => isPlaced(list, flavorId) || list.extraFlavorIds.includes(flavorId),
  );
}

/** Deletes a custom flavor with its state, its barcodes and its tier and pool entries. */
export function getDeletionChanges(flavorId: string, records: FlavorReferences): RecordChange[] {
  const barcodeChanges = getAssignedCodes(flavorId, records.barcode).map((id): RecordChange => ({
    kind: 'barcode',
    id,
    values: null,
  }));
  const tierListChanges = findTierLists(records.tierList, flavorId).map(
    ([id, list]): RecordChange => ({
      kind: 'tierList',
      id,
      values: {
        rows: removeFromRows(list.rows, flavorId),
        extraFlavorIds: list.extraFlavorIds.filter((extraId) => extraId !== flavorId),
      },
    }),
  );
  return [
    { kind: 'customFlavor', id: flavorId, values: null },
    { kind: 'flavorState', id: flavorId, values: null },
    ...barcodeChanges,
    ...tierListChanges,
  ];
}
