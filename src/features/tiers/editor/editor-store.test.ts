import * as fc from 'fast-check';

import { createEditorStore } from './editor-store';
import { buildRatingChange, buildStateChange, NOW } from '../../../../test/builders';
import { buildRows } from '../../../../test/devices';
import { createTestRuntime } from '../../../../test/runtime';
import { buildTierListChange, LIST_ID } from '../../../../test/tier-lists';
import { TIERS } from '../../../domain/tier';
import { getPoolFlavors } from '../../../domain/tier-list';

const MANGO = 'monster-mango-loco';
const PEACH = 'lipton-peach';
const UNTRIED_ID = 'holy-apple-alligator';
const KNOWN_IDS = [MANGO, PEACH, 'lipton-lemon', 'monster-green-apple', UNTRIED_ID];

const CHANGES = [
  buildRatingChange(MANGO, 9),
  buildRatingChange(PEACH, 6),
  buildRatingChange('lipton-lemon', 10),
  buildStateChange('monster-green-apple', { triedAt: NOW }),
  buildTierListChange(LIST_ID, { A: ['unknown', UNTRIED_ID, MANGO] }),
];

async function openEditor() {
  const runtime = await createTestRuntime({ changes: CHANGES });
  const getTierList = () => runtime.records.getState().tierList.get(LIST_ID);
  return { runtime, getTierList, editor: createEditorStore(runtime, LIST_ID) };
}

const positionArbitrary = fc.record({ tier: fc.constantFrom(...TIERS), index: fc.nat(6) });

const commandsArbitrary = fc.array(
  fc.oneof(
    fc.tuple(
      fc.constant('moveFlavor'),
      fc.constantFrom(...KNOWN_IDS),
      fc.option(positionArbitrary),
    ),
    fc.tuple(fc.constantFrom('autoFillRows', 'sortRows', 'undoEdit')),
  ),
  { maxLength: 30, size: 'max' },
);

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

test('no sequence of moves, auto-fills, sorts and undos loses or duplicates a flavor', () =>
  fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      const { runtime, editor, getTierList } = await openEditor();
      const { flavorsById } = runtime.flavors.getState();
      for (const [name, ...args] of commands) {
        editor[name](...args);
        const pool = getPoolFlavors(
          getTierList(),
          flavorsById,
          runtime.records.getState().flavorState,
        );
        const placedIds = getTierList().rows.flatMap((row) => row.flavorIds);
        const listedIds = [...placedIds, ...pool.map((flavor) => flavor.id)];
        expect(listedIds.sort()).toEqual([...KNOWN_IDS, 'unknown'].sort());
      }
    }),
    PROPERTY_OPTIONS,
  ));

test('undoing every edit of any sequence restores the list', () =>
  fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      const { editor, getTierList } = await openEditor();
      const initialList = getTierList();
      for (const [name, ...args] of commands) editor[name](...args);
      commands.forEach(() => editor.undoEdit());
      expect(getTierList()).toEqual(initialList);
    }),
    PROPERTY_OPTIONS,
  ));

test('a move that changes nothing adds no undo step', async () => {
  const { editor } = await openEditor();
  editor.moveFlavor(MANGO, { tier: 'A', index: 1 });
  expect(editor.getState().edits).toEqual([]);
});

test('a flavor that no longer exists is not placed', async () => {
  const { editor, getTierList } = await openEditor();
  const initialList = getTierList();
  editor.moveFlavor('deleted', { tier: 'S', index: 0 });
  expect(getTierList()).toEqual(initialList);
});

test('undo does not overwrite a later change from elsewhere', async () => {
  const { runtime, editor, getTierList } = await openEditor();
  const rows = buildRows({ F: [PEACH] });
  editor.moveFlavor(MANGO, { tier: 'S', index: 0 });
  runtime.records.write([{ kind: 'tierList', id: LIST_ID, values: { rows } }]);
  editor.undoEdit();
  expect(getTierList().rows).toEqual(rows);
});

test('a move does not restore a deleted list', async () => {
  const { runtime, editor, getTierList } = await openEditor();
  runtime.records.write([{ kind: 'tierList', id: LIST_ID, values: null }]);
  editor.moveFlavor(MANGO, { tier: 'S', index: 0 });
  expect(getTierList()).toBeUndefined();
});
