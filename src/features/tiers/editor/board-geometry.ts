import { TIER_GAP, TIER_LABEL_WIDTH } from '../../../components/TierRow';
import { TIER_TILE_SIZE } from '../../../components/TierTile';
import { SPACING } from '../../../theme/tokens';

// The board's layout follows from its width and its rows' tile counts, so a drag measures nothing.
// A worklet is not hoisted: each one has to be declared before the worklets that call it.

export const BOARD_PADDING = SPACING.md;
export const BOARD_TOP_PADDING = SPACING.xs;

/** The distance from the board's left edge to the first tile of a row. */
export const GRID_LEFT = BOARD_PADDING + TIER_LABEL_WIDTH + TIER_GAP;

/** A drop in the gap between two tiles, or this close before it, lands between them. */
const GAP_TOLERANCE = 8;

const AUTO_SCROLL_ZONE = 56;
const MAX_AUTO_SCROLL_POINTS_PER_MS = 0.9;

export interface Grid {
  columnCount: number;
  tileSize: number;
  /** The distance between the origins of adjacent tiles. */
  pitch: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A row that has `tileCount` tiles and shows `slotCount` slots, one more for an incoming tile. */
export interface RowSize {
  tileCount: number;
  slotCount: number;
}

export function createGrid(boardWidth: number): Grid {
  const gridWidth = boardWidth - GRID_LEFT - BOARD_PADDING;
  const columnCount = Math.max(1, Math.floor(gridWidth / TIER_TILE_SIZE));
  const tileSize = Math.min(TIER_TILE_SIZE, Math.floor(gridWidth / columnCount) - TIER_GAP);
  return { columnCount, tileSize, pitch: tileSize + TIER_GAP };
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.max(minimum, Math.min(maximum, value));
}

function getLineCount(grid: Grid, tileCount: number): number {
  'worklet';
  return Math.max(1, Math.ceil(tileCount / grid.columnCount));
}

export function getGridHeight(grid: Grid, tileCount: number): number {
  'worklet';
  return getLineCount(grid, tileCount) * grid.pitch - TIER_GAP;
}

/** The distance from the top of the board's content to the first tile of row `rowIndex`. */
export function getGridTop(grid: Grid, tileCounts: number[], rowIndex: number): number {
  'worklet';
  return tileCounts
    .slice(0, rowIndex)
    .reduce(
      (top, tileCount) => top + getGridHeight(grid, tileCount) + 3 * TIER_GAP,
      BOARD_TOP_PADDING + TIER_GAP,
    );
}

export function getContentHeight(grid: Grid, tileCounts: number[]): number {
  'worklet';
  return getGridTop(grid, tileCounts, tileCounts.length) - 2 * TIER_GAP + BOARD_PADDING;
}

/**
 * A full last line shrinks to fit an incoming tile. A row that grew instead would move the rows
 * below it, and with them the drop target under the finger.
 */
function getLineScale(grid: Grid, { tileCount, slotCount }: RowSize, line: number): number {
  'worklet';
  const lineCount = getLineCount(grid, tileCount);
  const isOverfull = line === lineCount - 1 && slotCount > lineCount * grid.columnCount;
  return isOverfull ? grid.columnCount / (grid.columnCount + 1) : 1;
}

/** The translation within the row's grid, and the scale about its center, of the tile at `index`. */
export function getSlot(grid: Grid, size: RowSize, index: number): Point & { scale: number } {
  'worklet';
  const lastLine = getLineCount(grid, size.tileCount) - 1;
  const line = Math.min(Math.floor(index / grid.columnCount), lastLine);
  const scale = getLineScale(grid, size, line);
  const left = (index - line * grid.columnCount) * grid.pitch * scale;
  return { x: left - (grid.tileSize * (1 - scale)) / 2, y: line * grid.pitch, scale };
}

/** The index of the slot nearest to `point`, which is relative to the row's grid. */
export function findSlotIndex(grid: Grid, size: RowSize, point: Point): number {
  'worklet';
  const lastLine = getLineCount(grid, size.tileCount) - 1;
  const line = clampValue(Math.floor((point.y + TIER_GAP / 2) / grid.pitch), 0, lastLine);
  const scale = getLineScale(grid, size, line);
  const lastColumn = scale < 1 ? grid.columnCount : grid.columnCount - 1;
  const column = Math.floor((point.x + TIER_GAP + GAP_TOLERANCE) / (grid.pitch * scale));
  return Math.min(line * grid.columnCount + clampValue(column, 0, lastColumn), size.slotCount - 1);
}

/** The index of the row nearest to `contentY`, which is relative to the board's content. */
export function findRowIndex(grid: Grid, tileCounts: number[], contentY: number): number {
  'worklet';
  let rowIndex = tileCounts.length - 1;
  while (rowIndex > 0 && contentY < getGridTop(grid, tileCounts, rowIndex) - 1.5 * TIER_GAP) {
    rowIndex -= 1;
  }
  return rowIndex;
}

/**
 * The vertical translation that centers a row's letter on the visible part of its grid.
 * `gridTop` is relative to the viewport.
 */
export function getLetterOffset(
  grid: Grid,
  tileCount: number,
  gridTop: number,
  viewportHeight: number,
): number {
  'worklet';
  const height = getGridHeight(grid, tileCount);
  const hiddenAbove = Math.max(0, -gridTop);
  const hiddenBelow = Math.max(0, gridTop + height - viewportHeight);
  const maxOffset = (height - grid.tileSize) / 2;
  return clampValue((hiddenAbove - hiddenBelow) / 2, -maxOffset, maxOffset);
}

/** Points per millisecond for a tile at `y`: faster nearer to an edge, and zero over the pool. */
export function getAutoScrollSpeed(y: number, viewportHeight: number): number {
  'worklet';
  if (y > viewportHeight) return 0;
  const zone = Math.min(AUTO_SCROLL_ZONE, viewportHeight / 4);
  const overshoot = y - clampValue(y, zone, viewportHeight - zone);
  return clampValue(overshoot / zone, -1, 1) * MAX_AUTO_SCROLL_POINTS_PER_MS;
}
