import * as fc from 'fast-check';

import { canMergeNotes, findMergeTarget, getMergeChanges, hasRatingConflict } from './flavor-merge';
import { RECORD_DEFAULTS } from './records/record-kinds';
import { buildFlavor, buildStates, NOW, RATINGS_BY_SCORE } from '../../test/builders';
import { buildRows } from '../../test/devices';
import { assertProperty } from '../../test/properties';

const CODE = '0036000291452';
const target = buildFlavor('target', { name: 'Piña Colada', brandName: 'HOLY', barcodes: [CODE] });

const buildState = (values) => ({ ...RECORD_DEFAULTS.flavorState, ...values });

/** The values that merging `custom` into `target` writes to one record. */
function getMergedValues(records, kind, id) {
  const emptyRecords = { flavorState: new Map(), barcode: new Map(), tierList: new Map() };
  const merge = { customFlavorId: 'custom', target };
  const changes = getMergeChanges(merge, { ...emptyRecords, ...records }, NOW);
  return changes.find((change) => change.kind === kind && change.id === id)?.values;
}

const mergeStates = (statesById) =>
  getMergedValues({ flavorState: buildStates(statesById) }, 'flavorState', 'target');

function mergeList(idsByTier, extraFlavorIds = []) {
  const tierList = new Map([['list', { rows: buildRows(idsByTier), extraFlavorIds }]]);
  return getMergedValues({ tierList }, 'tierList', 'list');
}

describe('findMergeTarget', () => {
  const buildCustom = (name, brandName) =>
    buildFlavor('custom', { name, brandName, isCustom: true });

  test('matches the folded brand and name', () => {
    const custom = buildCustom('pina colada', 'Holy');
    expect(findMergeTarget(custom, [custom, target], new Map())).toBe(target);
  });

  test('matches an assigned barcode', () => {
    const assignments = new Map([[CODE, { flavorId: 'custom' }]]);
    expect(findMergeTarget(buildCustom('Other', ''), [target], assignments)).toBe(target);
  });

  test('ignores the same name of another brand', () => {
    const custom = buildCustom('Piña Colada', 'Monin');
    expect(findMergeTarget(custom, [custom, target], new Map())).toBeUndefined();
  });
});

describe('the state', () => {
  test('moves whole to a flavor without one', () => {
    const custom = { rating: RATINGS_BY_SCORE[9], triedAt: NOW, inStock: true, note: 'Sweet' };
    expect(mergeStates({ custom })).toEqual(buildState(custom));
  });

  test('keeps the statuses of both', () => {
    const merged = mergeStates({ custom: { inStock: true }, target: { favorite: true } });
    expect(merged).toMatchObject({ inStock: true, favorite: true, wishlist: false });
  });

  test.each([
    ['neither is tried', {}, {}, true],
    ['the merge makes it tried', { triedAt: NOW }, {}, false],
    ['it was put there after it was tried', {}, { triedAt: NOW }, true],
  ])('has the expected wishlist status when %s', (_, custom, targetState, expected) => {
    const merged = mergeStates({ custom, target: { ...targetState, wishlist: true } });
    expect(merged.wishlist).toBe(expected);
  });

  test('keeps the rating of the catalog flavor', () => {
    const rating = RATINGS_BY_SCORE[6];
    expect(mergeStates({ target: { rating } }).rating).toEqual(rating);
  });

  test('keeps the earlier tried date', () => {
    expect(mergeStates({ custom: { triedAt: 1 }, target: { triedAt: 2 } }).triedAt).toBe(1);
  });

  test('keeps both notes', () => {
    const merged = mergeStates({ custom: { note: 'Sweet' }, target: { note: 'Fizzy' } });
    expect(merged.note).toBe('Fizzy\n\nSweet');
  });
});

test.each([
  [999, true],
  [1000, false],
])('canMergeNotes for notes of 999 and %i characters is %s', (length, expected) => {
  const source = buildState({ note: 'a'.repeat(999) });
  expect(canMergeNotes(source, buildState({ note: 'b'.repeat(length) }))).toBe(expected);
});

test.each([
  [9, 6, true],
  [9, 9, false],
  [9, null, false],
  [null, 9, false],
])('hasRatingConflict for scores %s and %s is %s', (sourceScore, targetScore, expected) => {
  const buildRated = (score) => buildState({ rating: RATINGS_BY_SCORE[score] ?? null });
  expect(hasRatingConflict(buildRated(sourceScore), buildRated(targetScore))).toBe(expected);
});

test('a barcode moves to the catalog flavor', () => {
  const barcode = new Map([['4006381333931', { flavorId: 'custom' }]]);
  expect(getMergedValues({ barcode }, 'barcode', '4006381333931').flavorId).toBe('target');
});

describe('tier lists', () => {
  test('the catalog flavor takes the position of the custom flavor', () => {
    const { rows } = mergeList({ A: ['first', 'custom', 'last'] });
    expect(rows).toEqual(buildRows({ A: ['first', 'target', 'last'] }));
  });

  test('a placed catalog flavor keeps its own position', () => {
    expect(mergeList({ S: ['custom'], C: ['target'] }).rows).toEqual(buildRows({ C: ['target'] }));
  });

  test('the pool has the catalog flavor once', () => {
    expect(mergeList({}, ['custom', 'target']).extraFlavorIds).toEqual(['target']);
  });

  test('the catalog flavor is placed exactly once wherever the two were', () => {
    const otherIds = fc.shuffledSubarray(['target', 'a', 'b', 'c']);
    const property = fc.property(otherIds, fc.nat(4), fc.nat(5), (ids, index, splitIndex) => {
      const placedIds = ids.toSpliced(index, 0, 'custom');
      const { rows } = mergeList({
        S: placedIds.slice(0, splitIndex),
        F: placedIds.slice(splitIndex),
      });
      const actualIds = rows.flatMap((row) => row.flavorIds);
      expect(actualIds.sort()).toEqual([...new Set([...ids, 'target'])].sort());
    });
    assertProperty(property);
  });
});
