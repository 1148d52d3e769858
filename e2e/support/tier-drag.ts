import { expect } from './fixtures';

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Opens the demo collector's list of 150 flavors from the Tiers tab. */
export async function openLargeList(page, openApp) {
  await openApp('/tiers', { demo: 'collector' });
  await page.getByRole('button', { name: /^Summer 2027, / }).click();
  await page.getByTestId('tier-board').waitFor();
}

/** Presses the center of `tile` until it lifts, and leaves the button down. */
export async function liftTile(page, tile) {
  await tile.hover();
  await page.mouse.down();
  await expect(page.getByTestId('dragged-tile')).toBeVisible();
}

export async function movePointer(page, { x, y }, steps = 8) {
  await page.mouse.move(x, y, { steps });
}

export async function dropTile(page) {
  await page.mouse.up();
  await expect(page.getByTestId('dragged-tile')).toBeHidden();
}

/** The buttons of the placed tiles, in order. Their labels end in the tier and the position. */
export function getPlacedTiles(page, tier = '.') {
  return page.getByRole('button', { name: new RegExp(`, ${tier} tier, position \\d+$`) });
}

export function getPoolTiles(page) {
  return page.getByRole('button', { name: /, unplaced$/ });
}
