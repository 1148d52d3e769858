import { expect } from '../support/fixtures';
import { captureState } from '../support/screenshots';

const DEMO = { demo: 'collection' };

captureState('catalog-cards', async ({ page, openApp, t }) => {
  await openApp('/', DEMO);
  await page.getByRole('button', { name: t('common.sort.newest') }).click();
  await page.getByRole('radio', { name: t('common.sort.score') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

captureState('catalog-rows-offline', async ({ page, server, openApp, t }) => {
  await openApp('/', DEMO);
  await page.getByRole('button', { name: t('catalog.showRows') }).click();
  await page.getByRole('searchbox').fill('mango');
  await page.waitForLoadState('networkidle');
  await page.route(`${server.url}/catalog*`, (route) => route.abort());
  await page.reload();
  await page.getByRole('searchbox').fill('mango');
  await expect(page.getByText(t('catalog.offline', { date: '' }))).toBeVisible();
});

captureState('catalog-loading', async ({ page, server, openApp }) => {
  await page.route(`${server.url}/catalog*`, () => {});
  await openApp();
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('catalog-first-launch-offline', async ({ page, server, openApp, t }) => {
  await server.stop();
  await openApp();
  await expect(page.getByText(t('catalog.firstLaunchTitle'))).toBeVisible();
});

captureState('catalog-no-match', async ({ page, openApp, t }) => {
  await openApp();
  await page.getByRole('checkbox', { name: t('flavor.limited') }).click();
  await page.getByRole('searchbox').fill('mango loco');
  await expect(page.getByRole('button', { name: t('catalog.clearFilters') })).toBeVisible();
});

captureState('catalog-category-filter', async ({ page, openApp, t }) => {
  await openApp();
  await page.getByRole('button', { name: t('common.category'), exact: true }).click();
  await page.getByRole('checkbox', { name: t('flavor.category.icedtea') }).click();
});

captureState('catalog-brand-filter', async ({ page, openApp, t }) => {
  await openApp();
  await page.getByRole('button', { name: t('common.brand'), exact: true }).click();
  await page.getByRole('checkbox', { name: 'Alani Nu' }).click();
});

captureState('flavor-detail', async ({ page, openApp }) => {
  await openApp('/flavors/monster-mango-loco', DEMO);
  await expect(page.getByRole('heading', { name: 'Mango Loco' })).toBeVisible();
});

captureState('flavor-missing', async ({ page, openApp, t }) => {
  await openApp('/flavors/unknown');
  await expect(page.getByText(t('flavor.missingTitle'))).toBeVisible();
});

captureState('rating-sheet', async ({ page, openApp, t }) => {
  await openApp('/flavors/monster-mango-loco');
  await page.getByRole('button', { name: t('flavor.rate'), exact: true }).click();
  for (const [component, choice] of Object.entries({
    taste: 'up',
    aroma: 'down',
    sweet: 'right',
  })) {
    const name = `${t(`rating.component.${component}`)}: ${t(`rating.choice.${choice}`)}`;
    await page.getByRole('radio', { name }).click();
  }
});

captureState('storage-full', async ({ page, openApp, t }) => {
  await openApp('/flavors/monster-mango-loco', { storage: 'full' });
  await expect(page.getByText(t('common.saveFailedTitle'))).toBeVisible();
});

captureState('storage-unreadable', async ({ page, openApp, t }) => {
  await openApp('/', { storage: 'unreadable', demo: null });
  await expect(page.getByText(t('common.crashTitle'))).toBeVisible();
});
