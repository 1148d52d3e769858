import { isStoreInternal } from './barcode';
import type { Flavor } from './flavor';
import type { FlavorStates } from './flavor-state';
import { calculateScore } from './rating';
import type { RecordValues } from './records/record-kinds';

/** What a device shares with the community. */
export interface Contributions {
  /** Scores by flavor id. */
  scores: ReadonlyMap<string, number>;
  /** Flavor ids by barcode. */
  barcodes: ReadonlyMap<string, string>;
}

interface ContributionSources {
  flavorState: FlavorStates;
  barcode: ReadonlyMap<string, RecordValues['barcode']>;
}

export const NO_CONTRIBUTIONS: Contributions = { scores: new Map(), barcodes: new Map() };

/**
 * The scores and barcode assignments of catalog flavors. A flavor in `previous` still counts as
 * one while `flavorsById` lacks it, so that losing the catalog cache withdraws nothing.
 */
export function collectContributions(
  records: ContributionSources,
  flavorsById: ReadonlyMap<string, Flavor>,
  previous: Contributions = NO_CONTRIBUTIONS,
): Contributions {
  const isInCatalog = (flavorId: string) => flavorsById.get(flavorId)?.isCustom === false;
  const scores = new Map<string, number>();
  const barcodes = new Map<string, string>();

  records.flavorState.forEach(({ rating }, flavorId) => {
    const score = calculateScore(rating);
    if (score === null) return;
    if (isInCatalog(flavorId) || previous.scores.has(flavorId)) scores.set(flavorId, score);
  });
  records.barcode.forEach(({ flavorId }, code) => {
    if (flavorId === null || isStoreInternal(code)) return;
    if (isInCatalog(flavorId) || previous.barcodes.get(code) === flavorId) {
      barcodes.set(code, flavorId);
    }
  });
  return { scores, barcodes };
}

/** The entries that `current` adds or changes, and the keys that it removes. */
export function diffMaps<Value>(
  previous: ReadonlyMap<string, Value>,
  current: ReadonlyMap<string, Value>,
) {
  const updatedEntries: [string, Value][] = [];
  current.forEach((value, key) => {
    if (previous.get(key) !== value) updatedEntries.push([key, value]);
  });
  return { updatedEntries, removedKeys: [...previous.keys()].filter((key) => !current.has(key)) };
}
