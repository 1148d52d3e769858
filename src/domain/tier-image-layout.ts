import type { Flavor } from './flavor';
import type { Tier } from './tier';
import { countFlavors, type FlavorRow } from './tier-list';

export const TIER_IMAGE_FORMATS = ['full', 'post', 'story'] as const;

export type TierImageFormat = (typeof TIER_IMAGE_FORMATS)[number];

/** In pixels, from the top left corner of the page. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TierImageRow {
  tier: Tier;
  frame: Frame;
  labelFrame: Frame;
  tiles: { flavor: Flavor; frame: Frame }[];
}

export interface TierImagePage {
  width: number;
  height: number;
  headerFrame: Frame;
  rows: TierImageRow[];
}

interface Grid {
  columnCount: number;
  tileWidth: number;
  tileHeight: number;
}

const PAGE_WIDTH = 1080;
const MARGIN = 48;
const HEADER_HEIGHT = 168;
const HEADER_GAP = 20;
const LABEL_WIDTH = 108;
const GAP = 12;
const EMPTY_ROW_HEIGHT = 76;
const ROW_WIDTH = PAGE_WIDTH - 2 * MARGIN;

/**
 * Largest tiles first. Six lines of 204 pixels fill a story, and six of 143 a post. With more than
 * 7 columns, names are too small to read on a phone.
 */
const TILE_SIZES = [
  { columnCount: 4, tileHeight: 232 },
  { columnCount: 4, tileHeight: 204 },
  { columnCount: 5, tileHeight: 184 },
  { columnCount: 6, tileHeight: 156 },
  { columnCount: 6, tileHeight: 143 },
  { columnCount: 7, tileHeight: 133 },
];

/** Social apps cover the top and the bottom of a story with their controls. */
const STORY_INSET = 150;

const FORMATS: Record<TierImageFormat, { maxHeight: number; inset: number }> = {
  // Messengers shrink a taller image until its names are unreadable.
  full: { maxHeight: 4800, inset: MARGIN },
  post: { maxHeight: 1350, inset: MARGIN },
  story: { maxHeight: 1920, inset: STORY_INSET },
};

function createGrid({ columnCount, tileHeight }: Omit<Grid, 'tileWidth'>): Grid {
  const tileWidth = Math.floor((ROW_WIDTH - LABEL_WIDTH - GAP) / columnCount) - GAP;
  return { columnCount, tileWidth, tileHeight };
}

function getRowHeight(flavorCount: number, { columnCount, tileHeight }: Grid): number {
  if (flavorCount === 0) return EMPTY_ROW_HEIGHT;
  return Math.ceil(flavorCount / columnCount) * (tileHeight + GAP) + GAP;
}

function getRowsHeight(rows: FlavorRow[], grid: Grid): number {
  return rows.reduce((height, row) => height + getRowHeight(row.flavors.length, grid) + GAP, -GAP);
}

/** Fills pages line by line. A tier that does not fit continues on the next page. */
function paginateRows(rows: readonly FlavorRow[], grid: Grid, maxHeight: number) {
  const pages: FlavorRow[][] = [];
  let page: FlavorRow[] = [];
  for (const { tier, flavors } of rows) {
    for (let index = 0; index === 0 || index < flavors.length; index += grid.columnCount) {
      const line = flavors.slice(index, index + grid.columnCount);
      const precedingFlavors = page.find((row) => row.tier === tier)?.flavors ?? [];
      const extendedPage = [
        ...page.filter((row) => row.tier !== tier),
        { tier, flavors: [...precedingFlavors, ...line] },
      ];
      if (getRowsHeight(extendedPage, grid) <= maxHeight) {
        page = extendedPage;
      } else {
        pages.push(page);
        page = [{ tier, flavors: line }];
      }
    }
  }
  return [...pages, page];
}

/** Positions `rows` from `top` downwards, each `extraHeight` taller than its tiles require. */
function positionRows(rows: FlavorRow[], grid: Grid, top: number, extraHeight: number) {
  const { columnCount, tileWidth, tileHeight } = grid;
  let y = top;
  return rows.map(({ tier, flavors }): TierImageRow => {
    const height = getRowHeight(flavors.length, grid) + extraHeight;
    const frame = { x: MARGIN, y, width: ROW_WIDTH, height };
    const tilesTop = y + GAP + Math.floor(extraHeight / 2);
    const tiles = flavors.map((flavor, index) => ({
      flavor,
      frame: {
        x: MARGIN + LABEL_WIDTH + GAP + (index % columnCount) * (tileWidth + GAP),
        y: tilesTop + Math.floor(index / columnCount) * (tileHeight + GAP),
        width: tileWidth,
        height: tileHeight,
      },
    }));
    y += height + GAP;
    return { tier, frame, labelFrame: { ...frame, width: LABEL_WIDTH }, tiles };
  });
}

/** Lays out `rows` on the fewest pages of `format`, with the largest tiles that these allow. */
export function layOutTierImage(
  rows: readonly FlavorRow[],
  format: TierImageFormat,
): TierImagePage[] {
  const { maxHeight, inset } = FORMATS[format];
  const headerFrame = { x: MARGIN, y: inset, width: ROW_WIDTH, height: HEADER_HEIGHT };
  const rowsTop = inset + HEADER_HEIGHT + HEADER_GAP;
  const maxRowsHeight = maxHeight - rowsTop - inset;

  const { grid, pages } = TILE_SIZES.map(createGrid)
    .map((grid) => ({ grid, pages: paginateRows(rows, grid, maxRowsHeight) }))
    .reduce((best, candidate) => (candidate.pages.length < best.pages.length ? candidate : best));

  // Empty tiers at the end of a paginated list are not worth a page of their own.
  const visiblePages = pages.filter((pageRows, index) => index === 0 || countFlavors(pageRows) > 0);

  return visiblePages.map((pageRows) => {
    const unusedHeight = maxRowsHeight - getRowsHeight(pageRows, grid);
    const shouldFillPage = format !== 'full' && pages.length === 1;
    const extraHeight = shouldFillPage ? Math.floor(unusedHeight / pageRows.length) : 0;
    return {
      width: PAGE_WIDTH,
      height: format === 'full' ? maxHeight - unusedHeight : maxHeight,
      headerFrame,
      rows: positionRows(pageRows, grid, rowsTop, extraHeight),
    };
  });
}
