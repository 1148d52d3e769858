import { createCustomFlavors, type Flavor } from './flavor';
import { RECORD_DEFAULTS, type CustomFlavor } from './records/record-kinds';
import { foldText } from './text';
import type { FlavorRow, FlavorsById, TierRows } from './tier-list';
import type { components } from '../services/api/schema.gen';

/** The server refuses a longer list. */
export const MAX_SNAPSHOT_FLAVORS = 1000;

const FNV_OFFSET_BASIS = 0xcbf29ce484222325n;
const FNV_PRIME = 0x100000001b3n;

/** Everything that a share link makes public. */
export type TierSnapshot = Required<components['schemas']['TierListInput']>;

type SharedCustomFlavor = TierSnapshot['customFlavors'][number];

export function createSnapshot(name: string, rows: readonly FlavorRow[]): TierSnapshot {
  return {
    name,
    rows: rows.map(({ tier, flavors }) => ({ tier, flavorIds: flavors.map(({ id }) => id) })),
    customFlavors: rows
      .flatMap((row) => row.flavors.filter((flavor) => flavor.isCustom))
      .map((flavor) => ({ id: flavor.id, name: flavor.name, brand: flavor.brandName })),
  };
}

/** The 64-bit FNV-1a hash of `snapshot`. It detects changes and is not cryptographic. */
export function hashSnapshot(snapshot: TierSnapshot): string {
  let hash = FNV_OFFSET_BASIS;
  for (const byte of new TextEncoder().encode(JSON.stringify(snapshot))) {
    hash = BigInt.asUintN(64, (hash ^ BigInt(byte)) * FNV_PRIME);
  }
  return hash.toString(16);
}

/** A snapshot has no category, tags or photos, so these get their defaults. */
function toCustomFlavor({ name, brand }: SharedCustomFlavor): CustomFlavor {
  return { ...RECORD_DEFAULTS.customFlavor, name, brand };
}

/** The user's own custom flavors by the id in `snapshot` with the same brand and name. */
function matchOwnFlavors(snapshot: TierSnapshot, flavorsById: FlavorsById): Map<string, Flavor> {
  const candidates = new Set([...flavorsById.values()].filter((flavor) => flavor.isCustom));
  const matches = new Map<string, Flavor>();
  for (const { id, name, brand } of snapshot.customFlavors) {
    const [foldedName, foldedBrand] = [foldText(name), foldText(brand)];
    const match = [...candidates].find(
      (flavor) => flavor.foldedName === foldedName && foldText(flavor.brandName) === foldedBrand,
    );
    if (!match) continue;
    matches.set(id, match);
    // A second match would put the flavor into a copy of the list twice.
    candidates.delete(match);
  }
  return matches;
}

export interface ResolvedSnapshot {
  /** The flavor to show for each id in the snapshot's rows that this device can resolve. */
  flavorsById: FlavorsById;
  /** The custom flavors that the user does not have, by their id in the snapshot. */
  foreignFlavors: ReadonlyMap<string, CustomFlavor>;
}

export function resolveSnapshot(
  snapshot: TierSnapshot,
  flavorsById: FlavorsById,
): ResolvedSnapshot {
  const ownFlavors = matchOwnFlavors(snapshot, flavorsById);
  const foreignFlavors = new Map(
    snapshot.customFlavors
      .filter(({ id }) => !ownFlavors.has(id))
      .map((flavor) => [flavor.id, toCustomFlavor(flavor)]),
  );
  const resolvedFlavors = new Map([...flavorsById, ...ownFlavors]);
  for (const flavor of createCustomFlavors(foreignFlavors, [], new Map())) {
    resolvedFlavors.set(flavor.id, flavor);
  }
  return { flavorsById: resolvedFlavors, foreignFlavors };
}

/**
 * The rows of a copy of `snapshot`, and the custom flavors to create for them. A catalog id that
 * this device does not know is retained, so that its flavor appears after a catalog refresh.
 */
export function copySnapshot(
  snapshot: TierSnapshot,
  ownFlavorsById: FlavorsById,
  createId: () => string,
): { rows: TierRows; customFlavors: Map<string, CustomFlavor> } {
  const { flavorsById, foreignFlavors } = resolveSnapshot(snapshot, ownFlavorsById);
  const customFlavors = new Map<string, CustomFlavor>();

  function copyFlavorId(id: string): string {
    const foreignFlavor = foreignFlavors.get(id);
    if (!foreignFlavor) return flavorsById.get(id)?.id ?? id;
    const newId = createId();
    customFlavors.set(newId, foreignFlavor);
    return newId;
  }

  const rows = snapshot.rows.map((row) => ({ ...row, flavorIds: row.flavorIds.map(copyFlavorId) }));
  return { rows, customFlavors };
}
