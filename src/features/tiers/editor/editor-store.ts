import { createStore } from 'zustand/vanilla';

import type { TierList } from '../../../domain/records/record-kinds';
import {
  autoFillRows,
  getPoolFlavors,
  moveToPool,
  placeFlavor,
  removeFlavor,
  sortRowsByScore,
  type Ranking,
  type TierPosition,
} from '../../../domain/tier-list';
import type { Runtime } from '../../../store/runtime';
import { updateTierList } from '../../../store/tier-list-actions';

export interface Edit {
  before: Ranking;
  after: Ranking;
}

function pickRanking({ rows, extraFlavorIds }: Ranking): Ranking {
  return { rows, extraFlavorIds };
}

function isSameRanking(left: Ranking, right: Ranking): boolean {
  return JSON.stringify(pickRanking(left)) === JSON.stringify(pickRanking(right));
}

/** The last edit, unless sync or another screen has changed `current` since: Undo would lose that. */
export function getUndoableEdit(edits: readonly Edit[], current: Ranking): Edit | null {
  const lastEdit = edits.at(-1);
  return lastEdit && isSameRanking(lastEdit.after, current) ? lastEdit : null;
}

/** The edits of one tier list and their undo stack. An edit returns whether it changed the list. */
export function createEditorStore(runtime: Runtime, tierListId: string) {
  const store = createStore<{ edits: Edit[] }>(() => ({ edits: [] }));
  const getTierList = () => runtime.records.getState().tierList.get(tierListId);
  const getStates = () => runtime.records.getState().flavorState;
  const getFlavorsById = () => runtime.flavors.getState().flavorsById;

  function applyEdit(getUpdate: (tierList: TierList) => Partial<Ranking>): boolean {
    const tierList = getTierList();
    if (!tierList) return false;
    const before = pickRanking(tierList);
    const after = { ...before, ...getUpdate(tierList) };
    if (isSameRanking(before, after)) return false;
    updateTierList(runtime, tierListId, () => after);
    store.setState(({ edits }) => ({ edits: [...edits, { before, after }] }));
    return true;
  }

  function undoEdit(): void {
    const { edits } = store.getState();
    const tierList = getTierList();
    const edit = tierList && getUndoableEdit(edits, tierList);
    if (!edit) return;
    updateTierList(runtime, tierListId, () => edit.before);
    store.setState({ edits: edits.slice(0, -1) });
  }

  return {
    ...store,
    undoEdit,
    /** A null `position` is the pool. Sync can delete the flavor during its drag. */
    moveFlavor: (flavorId: string, position: TierPosition | null) =>
      getFlavorsById().has(flavorId) &&
      applyEdit((tierList) =>
        position === null
          ? moveToPool(tierList, flavorId)
          : { rows: placeFlavor(tierList.rows, flavorId, position, getFlavorsById()) },
      ),
    removeFlavor: (flavorId: string) => applyEdit((tierList) => removeFlavor(tierList, flavorId)),
    autoFillRows: () =>
      applyEdit((tierList) => {
        const poolIds = getPoolFlavors(tierList, getFlavorsById(), getStates()).map(({ id }) => id);
        return { rows: autoFillRows(tierList.rows, poolIds, getStates()) };
      }),
    sortRows: () => applyEdit(({ rows }) => ({ rows: sortRowsByScore(rows, getStates()) })),
  };
}
