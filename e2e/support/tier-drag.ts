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
  // react-native-web detects a long press 50 ms late; an earlier move makes the release a tap.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 50)));
}

/** Jumps by default: on a busy machine, a step that ends at the board's edge would scroll it. */
export async function movePointer(page, { x, y }, steps = 1) {
  // In a browser, gesture-handler reports no update for the move that leaves the gesture's area.
  await page.mouse.move(x, y + 1, { steps });
  await page.mouse.move(x, y);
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
