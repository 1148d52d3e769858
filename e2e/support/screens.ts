import { expect } from './fixtures';

/** Assign Barcode has no deep link, so `openScreen` scans a code for this path. */
const UNKNOWN_BARCODE_PATH = '/scan?unknown';

/** A deep link to every screen, for the demo collection. Shared lists need a link of their own. */
export const SCREEN_PATHS = [
  '/',
  '/flavors/monster-mango-loco',
  '/flavors/monster-mango-loco?isRating=true',
  '/scan',
  UNKNOWN_BARCODE_PATH,
  '/custom-flavor',
  '/collection/tried',
  '/collection/inStock',
  '/collection/cards',
  '/collection/boxes',
  '/cards/first-sip',
  '/boxes/lmnt-variety-pack',
  '/pick',
  '/charts',
  '/tiers',
  '/tiers/demo-1',
  '/tiers/demo-1/export',
  '/more',
  '/taste-profile',
  '/sync',
  '/backup',
  '/introduction',
  '/about',
];

/** Opens `path` in the running preview, whose options persist, and waits until it has loaded. */
export async function openScreen(page, path) {
  await page.goto(path);
  await expect(page.getByRole('button').first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  if (path === UNKNOWN_BARCODE_PATH) {
    const detail = { type: 'ean13', data: '4006381333931' };
    await page.evaluate((init) => dispatchEvent(new CustomEvent('scan', init)), { detail });
    await expect(page.getByRole('searchbox')).toBeVisible();
  }
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}
