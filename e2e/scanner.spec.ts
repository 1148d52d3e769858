import { expect, test } from './support/fixtures';
import { scanBarcode } from './support/scanner';

const UNKNOWN_CODE = '4006381333931';

test('acceptance check 3: unknown barcode', async ({ page, server, openApp }) => {
  await openApp('/more');
  await page.getByRole('switch', { name: /^Community/ }).click();
  await page.getByRole('tab', { name: 'Catalog' }).click();
  await page.getByRole('button', { name: 'Scan', exact: true }).click();

  await scanBarcode(page, UNKNOWN_CODE);
  await page.getByRole('searchbox').fill('mango loco');
  await page.getByRole('button', { name: /^Mango Loco/ }).click();
  await page.getByRole('button', { name: 'Confirm' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await scanBarcode(page, UNKNOWN_CODE);

  await expect(page.getByRole('heading', { name: 'Mango Loco' })).toBeVisible();
  await expect
    .poll(() => server.query('SELECT code, flavor_id, status FROM barcode_submissions'))
    .toEqual([{ code: UNKNOWN_CODE, flavor_id: 'monster-mango-loco', status: 'pending' }]);
});

test('acceptance check 4: camera permission denied', async ({ page, openApp }) => {
  await openApp('/', { camera: 'blocked' });
  await page.getByRole('button', { name: 'Scan', exact: true }).click();

  await expect(page.getByText('Sipdex needs the camera to read barcodes')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Search', exact: true })).toBeVisible();
});

test('a UPC-A code of the served catalog opens its flavor', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await scanBarcode(page, '070847029014', 'upc_a');
  await expect(page.getByRole('heading', { name: 'Mango Loco' })).toBeVisible();
});
