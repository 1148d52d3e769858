import { preventCardUnlocks } from './support/cards';
import { expect, test } from './support/fixtures';
import {
  dropTile,
  getCenter,
  getPlacedTiles,
  getPoolTiles,
  liftTile,
  movePointer,
  openLargeList,
} from './support/tier-drag';

const COLLECTION = { demo: 'collection' };

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** The tile's label without its location: the flavor's name and brand. */
async function getFlavorLabel(tile) {
  const label = await tile.getAttribute('aria-label');
  return label.replace(/, (unplaced|. tier, position \d+)$/, '');
}

async function dragTile(page, tile, point) {
  await liftTile(page, tile);
  await movePointer(page, point);
  await dropTile(page);
}

async function rateFlavor(page, flavorName, choices) {
  await page.getByRole('searchbox').fill(`${flavorName} monster`);
  await page.getByRole('button', { name: new RegExp(`^${flavorName}, Monster, Energy`) }).click();
  await getButton(page, 'Rate').click();
  for (const [index, component] of ['Taste', 'Aroma', 'Value', 'Sweetness', 'Sourness'].entries()) {
    await page.getByRole('radio', { name: `${component}: ${choices[index]}` }).click();
  }
  await getButton(page, 'Save rating').click();
  await getButton(page, 'Back').click();
}

// No rating gives a score of 9.5, so this uses 9; tier.test.ts covers 9.5.
test('acceptance check 5: tier auto-fill', async ({ page, server, openApp }) => {
  const [up, down, right, high] = ['Thumbs up', 'Thumbs down', 'Just right', 'Too much'];
  await preventCardUnlocks(server);
  await openApp();
  await rateFlavor(page, 'Mango Loco', [up, up, up, right, high]);
  await rateFlavor(page, 'Pipeline Punch', [up, down, down, right, right]);
  await rateFlavor(page, 'Pacific Punch', [down, down, down, high, high]);
  await page.getByRole('tab', { name: 'Tiers' }).click();
  await getButton(page, 'New tier list').click();
  await getButton(page, 'Create').click();
  await getButton(page, 'Auto-fill').click();
  await expect(getPlacedTiles(page, 'S')).toHaveAccessibleName(/^Mango Loco/);
  await expect(getPlacedTiles(page, 'B')).toHaveAccessibleName(/^Pipeline Punch/);
  await expect(getPlacedTiles(page, 'F')).toHaveAccessibleName(/^Pacific Punch/);
});

test('a drop between the sixth and seventh of eight flavors lands at index 6', async ({
  page,
  openApp,
}) => {
  await openApp('/tiers/demo-1', COLLECTION);
  const tiles = getPlacedTiles(page, 'A');
  await expect(tiles).toHaveCount(2);
  for (let count = 3; count <= 8; count++) {
    await getPoolTiles(page).first().click();
    await page.getByRole('radio', { name: /^A tier/ }).click();
    await expect(tiles).toHaveCount(count);
  }
  const [sixth, seventh] = [await getCenter(tiles.nth(5)), await getCenter(tiles.nth(6))];
  expect(sixth.y).toBeGreaterThan((await getCenter(tiles.first())).y);
  const flavorLabel = await getFlavorLabel(getPoolTiles(page).first());

  await dragTile(page, getPoolTiles(page).first(), { x: (sixth.x + seventh.x) / 2, y: sixth.y });
  await expect(tiles.nth(6)).toHaveAccessibleName(`${flavorLabel}, A tier, position 7`);
});

test('a drag to an F row that is off screen scrolls, and the flavor appears once', async ({
  page,
  openApp,
}) => {
  await openLargeList(page, openApp);
  const tile = getPlacedTiles(page, 'S').first();
  const flavorLabel = await getFlavorLabel(tile);
  const lastTile = getPlacedTiles(page, 'F').last();
  await expect(lastTile).not.toBeInViewport();
  const board = await page.getByTestId('tier-board').boundingBox();

  await liftTile(page, tile);
  await movePointer(page, { x: board.width - 40, y: board.y + board.height - 10 });
  await expect(lastTile).toBeInViewport({ ratio: 0.99 });
  await dropTile(page);
  await expect(page.getByRole('button', { name: `${flavorLabel}, ` })).toHaveAccessibleName(
    /F tier/,
  );
});

test('a drag within a row previews the drop index', async ({ page, openApp }) => {
  await openApp('/tiers/demo-2', COLLECTION);
  const tiles = getPlacedTiles(page, 'S');
  const [firstSlot, secondSlot] = [await getCenter(tiles.nth(0)), await getCenter(tiles.nth(1))];
  await liftTile(page, tiles.first());
  await movePointer(page, secondSlot);
  await expect.poll(() => getCenter(page.getByTestId('drop-slot-S'))).toEqual(secondSlot);
  await expect.poll(() => getCenter(tiles.nth(1))).toEqual(firstSlot);
});

test('a drag to the pool can be undone', async ({ page, openApp }) => {
  await openApp('/tiers/demo-1', COLLECTION);
  const tile = getPlacedTiles(page, 'S').first();
  const flavorLabel = await getFlavorLabel(tile);
  await dragTile(page, tile, await getCenter(getPoolTiles(page).nth(2)));
  await expect(getPoolTiles(page).first()).toHaveAccessibleName(`${flavorLabel}, unplaced`);
  await getButton(page, 'Undo move').click();
  await expect(tile).toHaveAccessibleName(`${flavorLabel}, S tier, position 1`);
});

test('a drag from a scrolled pool takes the pressed tile', async ({ page, openApp }) => {
  await openApp('/tiers/demo-1', COLLECTION);
  const tile = getPoolTiles(page).nth(8);
  const flavorLabel = await getFlavorLabel(tile);
  const firstTile = getPlacedTiles(page, 'S').first();
  await dragTile(page, tile, await getCenter(firstTile));
  await expect(firstTile).toHaveAccessibleName(`${flavorLabel}, S tier, position 1`);
});

test('a search returns a scrolled pool to its start', async ({ page, openApp }) => {
  await openApp('/tiers/demo-1', COLLECTION);
  await getPoolTiles(page).nth(8).hover();
  await page.getByRole('searchbox', { name: 'Find a flavor' }).fill('energy');
  await expect(getPoolTiles(page).first()).toBeInViewport({ ratio: 1 });
});

test('a long press without movement changes nothing', async ({ page, openApp }) => {
  await openApp('/tiers/demo-1', COLLECTION);
  await liftTile(page, getPlacedTiles(page, 'S').first());
  await dropTile(page);
  await expect(getButton(page, 'Undo move')).toBeDisabled();
  await expect(page.getByRole('dialog')).toBeHidden();
});
