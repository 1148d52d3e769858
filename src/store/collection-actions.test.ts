import * as fc from 'fast-check';

import { addBoxToStash, pickFlavorInStock, unlockEarnedCards } from './collection-actions';
import { removeRating, saveRating, setStatus } from './flavor-actions';
import { buildStateChange, RATINGS_BY_SCORE } from '../../test/builders';
import { buildCard } from '../../test/card-builders';
import { buildSmallCatalog } from '../../test/catalogs';
import { createFakeServices } from '../../test/fakes/services';
import { createTestRuntime } from '../../test/runtime';

const CATALOG = buildSmallCatalog({
  cards: [
    buildCard('one-rated', { type: 'rated', count: 1 }),
    buildCard('three-tried', { type: 'tried', count: 3 }),
    buildCard('lipton', { type: 'brandComplete', brandId: 'lipton' }),
    buildCard('peach', { type: 'rated' }, { flavorId: 'lipton-peach' }),
  ],
});
const FLAVOR_IDS = CATALOG.flavors.map((flavor) => flavor.id);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

function createRuntime(inStockIds = []) {
  return createTestRuntime({
    services: createFakeServices({ catalog: CATALOG }),
    changes: inStockIds.map((id) => buildStateChange(id, { inStock: true })),
  });
}

function getInStockIds(runtime) {
  return FLAVOR_IDS.filter((id) => runtime.records.getState().flavorState.get(id)?.inStock);
}

test('the last pick survives a restart', async () => {
  const runtime = await createRuntime(['lipton-peach', 'lipton-lemon']);
  const firstId = pickFlavorInStock(runtime);
  await runtime.writeQueue.flush();
  const secondId = pickFlavorInStock(await createTestRuntime({ services: runtime.services }));
  expect([firstId, secondId].sort()).toEqual(['lipton-lemon', 'lipton-peach']);
});

test('a flavor that is unknown on this device is not picked', async () => {
  expect(pickFlavorInStock(await createRuntime(['unknown']))).toBeNull();
});

describe('for any stock and any box', () => {
  function assertForAnyBox(check) {
    const flavorIds = fc.subarray(FLAVOR_IDS);
    const property = fc.asyncProperty(flavorIds, flavorIds, async (stockIds, boxIds) =>
      check(await createRuntime(stockIds), stockIds, boxIds),
    );
    return fc.assert(property, PROPERTY_OPTIONS);
  }

  test('adding the box puts its flavors in stock', () =>
    assertForAnyBox((runtime, stockIds, boxIds) => {
      addBoxToStash(runtime, boxIds);
      expect(new Set(getInStockIds(runtime))).toEqual(new Set([...stockIds, ...boxIds]));
    }));

  test('adding the box a second time changes nothing', () =>
    assertForAnyBox((runtime, _, boxIds) => {
      addBoxToStash(runtime, boxIds);
      const expected = runtime.records.getState();
      addBoxToStash(runtime, boxIds);
      expect(runtime.records.getState()).toBe(expected);
    }));

  test('undo restores the previous stock', () =>
    assertForAnyBox((runtime, stockIds, boxIds) => {
      runtime.records.write(addBoxToStash(runtime, boxIds));
      expect(getInStockIds(runtime)).toEqual(stockIds);
    }));
});

test('a card unlocks once and stays unlocked, whatever is edited later', async () => {
  const edits = {
    rate: (runtime, id) => saveRating(runtime, id, RATINGS_BY_SCORE[8]),
    removeRating,
    markTried: (runtime, id) => setStatus(runtime, id, 'tried', true),
    markUntried: (runtime, id) => setStatus(runtime, id, 'tried', false),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(edits)), fc.constantFrom(...FLAVOR_IDS));
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 20, maxLength: 40 }),
    async (steps) => {
      const runtime = await createRuntime();
      const unlockEvents = steps.flatMap(([editName, flavorId]) => {
        runtime.services.clock.time += 1000;
        edits[editName](runtime, flavorId);
        return unlockEarnedCards(runtime).map(({ card, unlockedAt }) => [card.id, { unlockedAt }]);
      });
      expect(unlockEvents).not.toHaveLength(0);
      expect([...runtime.records.getState().cardUnlock]).toEqual(unlockEvents);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});
