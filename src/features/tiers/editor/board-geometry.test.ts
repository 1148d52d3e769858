import {
  createGrid,
  findRowIndex,
  findSlotIndex,
  getAutoScrollSpeed,
  getGridHeight,
  getGridTop,
  getLetterOffset,
  getSlot,
} from './board-geometry';

const GRID = createGrid(390);
const { tileSize, pitch } = GRID;

test.each([
  [320, 3],
  [390, 4],
  [430, 5],
])('a board of %d points has %d columns', (width, expectedCount) => {
  expect(createGrid(width).columnCount).toBe(expectedCount);
});

describe('findSlotIndex', () => {
  test.each([
    ['full', 390],
    ['partial', 430],
  ])('between the sixth and seventh of eight tiles, on a %s line, is index 6', (_, width) => {
    const grid = createGrid(width);
    const size = { tileCount: 8, slotCount: 9 };
    const seventh = getSlot(grid, { tileCount: 8, slotCount: 8 }, 6);
    expect(findSlotIndex(grid, size, { x: seventh.x - 3, y: seventh.y + 30 })).toBe(6);
  });

  test.each([
    ['a partial line', 2, 2],
    ['a full line', 4, 4],
    ['an empty row', 0, 0],
  ])('past the end of %s appends', (_, tileCount, expectedIndex) => {
    const size = { tileCount, slotCount: tileCount + 1 };
    expect(findSlotIndex(GRID, size, { x: 1000, y: 30 })).toBe(expectedIndex);
  });

  test('past the end of the first of two lines stays on that line', () => {
    expect(findSlotIndex(GRID, { tileCount: 6, slotCount: 7 }, { x: 1000, y: 30 })).toBe(3);
  });

  test('over the tier letter is the start of the line', () => {
    expect(findSlotIndex(GRID, { tileCount: 6, slotCount: 7 }, { x: -30, y: pitch })).toBe(4);
  });

  test.each([5, 8, 12])('finds each previewed slot of a row of %d by its center', (tileCount) => {
    const size = { tileCount, slotCount: tileCount + 1 };
    const indexes = Array.from({ length: size.slotCount }, (_, index) => index);
    const foundIndexes = indexes.map((index) => {
      const { x, y } = getSlot(GRID, size, index);
      return findSlotIndex(GRID, size, { x: x + tileSize / 2, y: y + tileSize / 2 });
    });
    expect(foundIndexes).toEqual(indexes);
  });
});

describe('findRowIndex', () => {
  const tileCounts = [9, 0, 4, 1, 1, 1];

  test.each([
    ['above the board', -50, 0],
    ['the third line of a row', getGridTop(GRID, tileCounts, 0) + 2.5 * pitch, 0],
    ['an empty row', getGridTop(GRID, tileCounts, 1), 1],
    ['below the board', 5000, 5],
  ])('%s', (_, contentY, expectedIndex) => {
    expect(findRowIndex(GRID, tileCounts, contentY)).toBe(expectedIndex);
  });
});

test('the letter of a row that is higher than the viewport stays in the middle of the viewport', () => {
  const [tileCount, gridTop, viewportHeight] = [60, -100, 500];
  const rowCenter = gridTop + getGridHeight(GRID, tileCount) / 2;
  expect(rowCenter + getLetterOffset(GRID, tileCount, gridTop, viewportHeight)).toBe(250);
});

test.each([
  ['the top edge', 10, -1],
  ['the middle', 250, 0],
  ['the bottom edge', 490, 1],
  ['the pool', 510, 0],
])('auto-scroll at %s', (_, y, expectedDirection) => {
  expect(Math.sign(getAutoScrollSpeed(y, 500))).toBe(expectedDirection);
});
