import { getAssignedCodes, getAssignmentChange, type BarcodeAssignments } from './barcode';
import { findTierLists, isPlaced, type FlavorReferences } from './custom-flavor';
import type { Flavor } from './flavor';
import { getFlavorState, type FlavorStates } from './flavor-state';
import { ratingSchema, type Rating } from './rating';
import { MAX_NOTE_LENGTH, type FlavorState, type TierList } from './records/record-kinds';
import type { RecordChange } from './records/stored-record';
import { foldText } from './text';
import { removeFromRows, type Ranking } from './tier-list';

const RATING_COMPONENTS = ratingSchema.keyof().options;

export interface FlavorMerge {
  customFlavorId: string;
  target: Flavor;
  /** The user's choice if both flavors are rated. */
  rating?: Rating | null;
}

/** The catalog flavor with one of `customFlavor`'s barcodes, or else with its brand and name. */
export function findMergeTarget(
  customFlavor: Flavor,
  flavors: readonly Flavor[],
  assignments: BarcodeAssignments,
): Flavor | undefined {
  const codes = getAssignedCodes(customFlavor.id, assignments);
  const foldedBrand = foldText(customFlavor.brandName);
  const hasSameCode = (flavor: Flavor) => codes.some((code) => flavor.barcodes.includes(code));
  const hasSameName = (flavor: Flavor) =>
    !flavor.isCustom &&
    flavor.foldedName === customFlavor.foldedName &&
    foldText(flavor.brandName) === foldedBrand;
  return flavors.find(hasSameCode) ?? flavors.find(hasSameName);
}

function mergeNotes(source: FlavorState, target: FlavorState): string {
  return [...new Set([target.note, source.note])].filter(Boolean).join('\n\n');
}

/** Whether both notes fit into one. A merge never truncates them. */
export function canMergeNotes(source: FlavorState, target: FlavorState): boolean {
  return mergeNotes(source, target).length <= MAX_NOTE_LENGTH;
}

/** Whether both flavors are rated, and differently, so that the user has to choose a rating. */
export function hasRatingConflict({ rating }: FlavorState, target: FlavorState): boolean {
  if (!rating || !target.rating) return false;
  return RATING_COMPONENTS.some((component) => rating[component] !== target.rating?.[component]);
}

function mergeStates(
  source: FlavorState,
  target: FlavorState,
  rating?: Rating | null,
): FlavorState {
  const triedTimes = [source.triedAt, target.triedAt].filter((time) => time !== null);
  // As everywhere else, a flavor that becomes tried leaves the wishlist.
  const staysOnWishlist = ({ wishlist, triedAt }: FlavorState) =>
    wishlist && (triedAt !== null || triedTimes.length === 0);
  return {
    rating: rating ?? target.rating ?? source.rating,
    triedAt: triedTimes.length === 0 ? null : Math.min(...triedTimes),
    wishlist: staysOnWishlist(source) || staysOnWishlist(target),
    inStock: source.inStock || target.inStock,
    favorite: source.favorite || target.favorite,
    note: mergeNotes(source, target),
  };
}

/** Gives the source's position to the target, unless the target already has one in `list`. */
function mergeRanking(list: TierList, sourceId: string, targetId: string): Ranking {
  const replaceId = (ids: string[]) => ids.map((id) => (id === sourceId ? targetId : id));
  return {
    rows: isPlaced(list, targetId)
      ? removeFromRows(list.rows, sourceId)
      : list.rows.map((row) => ({ ...row, flavorIds: replaceId(row.flavorIds) })),
    extraFlavorIds: [...new Set(replaceId(list.extraFlavorIds))],
  };
}

/** Moves a custom flavor's state, barcodes and tier positions to `target`, and deletes it. */
export function getMergeChanges(
  { customFlavorId, target, rating }: FlavorMerge,
  records: FlavorReferences & { flavorState: FlavorStates },
  now: number,
): RecordChange[] {
  const mergedState = mergeStates(
    getFlavorState(records.flavorState, customFlavorId),
    getFlavorState(records.flavorState, target.id),
    rating,
  );
  const barcodeChanges = getAssignedCodes(customFlavorId, records.barcode).map((code) =>
    getAssignmentChange(code, target, now),
  );
  const tierListChanges = findTierLists(records.tierList, customFlavorId).map(
    ([id, list]): RecordChange => ({
      kind: 'tierList',
      id,
      values: mergeRanking(list, customFlavorId, target.id),
    }),
  );
  return [
    { kind: 'flavorState', id: target.id, values: mergedState },
    ...barcodeChanges,
    ...tierListChanges,
    { kind: 'flavorState', id: customFlavorId, values: null },
    { kind: 'customFlavor', id: customFlavorId, values: null },
  ];
}
