import * as fc from 'fast-check';

import { TIERS } from './tier';
import { layOutTierImage, TIER_IMAGE_FORMATS } from './tier-image-layout';
import { buildFlavorRows } from '../../test/tier-lists';

const LARGE_LIST = { S: 20, A: 60, B: 30, C: 20, D: 15, F: 5 };

const countsArbitrary = fc.dictionary(fc.constantFrom(...TIERS), fc.nat(70));

function assertForAllLists(assertLayout) {
  fc.assert(
    fc.property(countsArbitrary, fc.constantFrom(...TIER_IMAGE_FORMATS), (counts, format) => {
      const rows = buildFlavorRows(counts);
      assertLayout(layOutTierImage(rows, format), rows);
    }),
    { seed: 1, numRuns: 60, examples: TIER_IMAGE_FORMATS.map((format) => [LARGE_LIST, format]) },
  );
}

function isInside(inner, outer) {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

function hasOverlap(frames) {
  const isBefore = (left, right) =>
    left.x + left.width <= right.x || left.y + left.height <= right.y;
  return frames.some((frame, index) =>
    frames.slice(index + 1).some((other) => !isBefore(frame, other) && !isBefore(other, frame)),
  );
}

test('every flavor appears once, in its tier and in order', () => {
  assertForAllLists((pages, rows) => {
    const actual = pages
      .flatMap((page) => page.rows)
      .flatMap(({ tier, tiles }) => tiles.map(({ flavor }) => [tier, flavor.id]));
    expect(actual).toEqual(
      rows.flatMap(({ tier, flavors }) => flavors.map(({ id }) => [tier, id])),
    );
  });
});

test('every row is inside its page, and every tile inside its row', () => {
  assertForAllLists((pages) => {
    for (const { rows, width, height } of pages) {
      for (const row of rows) {
        expect(isInside(row.frame, { x: 0, y: 0, width, height })).toBe(true);
        expect(row.tiles.filter((tile) => !isInside(tile.frame, row.frame))).toEqual([]);
      }
    }
  });
});

test('the header, labels and tiles do not overlap', () => {
  assertForAllLists((pages) => {
    for (const { headerFrame, rows } of pages) {
      const frames = rows.flatMap((row) => [
        row.labelFrame,
        ...row.tiles.map(({ frame }) => frame),
      ]);
      expect(hasOverlap([headerFrame, ...frames])).toBe(false);
    }
  });
});

test('no page of a list with flavors consists of empty tiers only', () => {
  assertForAllLists((pages) => {
    const emptyPages = pages.filter((page) => page.rows.every((row) => row.tiles.length === 0));
    expect(pages.length > 1 ? emptyPages : []).toEqual([]);
  });
});

test.each([
  ['post', 1350],
  ['story', 1920],
])('every %s page is 1080 × %d', (format, height) => {
  const pages = layOutTierImage(buildFlavorRows(LARGE_LIST), format);
  expect(new Set(pages.map((page) => `${page.width} × ${page.height}`))).toEqual(
    new Set([`1080 × ${height}`]),
  );
});

test('a full image grows with the list', () => {
  const [shortPage] = layOutTierImage(buildFlavorRows({ A: 3 }), 'full');
  const [tallPage] = layOutTierImage(buildFlavorRows({ A: 30 }), 'full');
  expect(tallPage.height).toBeGreaterThan(shortPage.height);
});

test('150 flavors fit into one full image', () => {
  expect(layOutTierImage(buildFlavorRows(LARGE_LIST), 'full')).toHaveLength(1);
});

test('tiles shrink so that an empty last tier stays on the page', () => {
  const [page] = layOutTierImage(buildFlavorRows({ S: 3, A: 3, C: 1, D: 1 }), 'post');
  expect(page.rows.map((row) => row.tier)).toEqual(TIERS);
});

test('a post holds one line in each of the six tiers', () => {
  const rows = buildFlavorRows(Object.fromEntries(TIERS.map((tier) => [tier, 7])));
  expect(layOutTierImage(rows, 'post')).toHaveLength(1);
});
