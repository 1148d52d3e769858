import type { TierList } from './records/record-kinds';

type Rows = TierList['rows'];

function filterRows(rows: Rows, isRetained: (flavorId: string) => boolean): Rows {
  return rows.map(({ tier, flavorIds }) => ({ tier, flavorIds: flavorIds.filter(isRetained) }));
}

/** The flavors whose position, as `getPosition` describes it, is the same in every version. */
function findUnmovedIds(versions: Rows[], getPosition: (tier: string, index: number) => string) {
  const [first = [], ...others] = versions.map((rows) =>
    rows.flatMap(({ tier, flavorIds }) =>
      flavorIds.map((flavorId, index) => [flavorId, getPosition(tier, index)] as const),
    ),
  );
  const otherPositions = others.map((entries) => new Map(entries));
  const unmovedEntries = first.filter(([flavorId, position]) =>
    otherPositions.every((positions) => positions.get(flavorId) === position),
  );
  return new Set(unmovedEntries.map(([flavorId]) => flavorId));
}

/** Reduces each version to the flavors that differ in tier or in order, without empty rows. */
export function getDifferingRows(versions: Rows[]): Rows[] {
  const sameTierIds = findUnmovedIds(versions, (tier) => tier);
  // Order is compared among those flavors only, so that an insertion does not shift its neighbors.
  const commonRows = versions.map((rows) => filterRows(rows, (id) => sameTierIds.has(id)));
  const unmovedIds = findUnmovedIds(commonRows, (tier, index) => `${tier}:${index}`);
  return versions.map((rows) =>
    filterRows(rows, (id) => !unmovedIds.has(id)).filter((row) => row.flavorIds.length > 0),
  );
}
