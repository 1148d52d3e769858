import { expect, test } from './support/fixtures';
import { addPhotos } from './support/scanner';
import { createI18n } from '../src/i18n/create-i18n';

const { t } = createI18n('en');

test.beforeEach(async ({ page, openApp }) => {
  await openApp('/custom-flavor');
  await page.getByRole('textbox', { name: 'Name' }).fill('Garden Mint');
  await page.getByRole('textbox', { name: 'Brand' }).fill('Monster');
  await addPhotos(page, t, ['assets/icon.png']);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Garden Mint' })).toBeVisible();
});

test('a custom flavor and its photo survive a restart', async ({ page }) => {
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Garden Mint' })).toBeVisible();
  await expect(page.locator('img[src^="blob:"]:visible')).toHaveJSProperty('naturalWidth', 1024);
});

test('a custom flavor merges into the flavor that a curator adds later', async ({
  page,
  server,
}) => {
  await page.getByLabel('Private note').fill('Tastes like summer');
  await page.getByLabel('Private note').blur();
  await server.query(
    `INSERT INTO flavors (id, brand_id, name, category, tags)
     VALUES ('monster-garden-mint', 'monster', 'Garden Mint', 'energy', '{mint}')`,
  );
  await page.reload();
  await page.getByRole('button', { name: 'Merge into catalog flavor' }).click();
  await page.getByRole('button', { name: 'Merge', exact: true }).click();

  await expect(page).toHaveURL(/flavors\/monster-garden-mint/);
  await expect(page.getByLabel('Private note')).toHaveValue('Tastes like summer');
});
