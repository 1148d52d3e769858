import { dismissCardUnlocks } from '../support/cards';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screenshots';
import {
  createLink,
  getShareOption,
  openShareSheet,
  shareFirstLink,
} from '../support/tier-sharing';

const DEMO = { demo: 'collection' };

async function openExport({ page, openApp, t }, format, demo = 'collection') {
  await dismissCardUnlocks(page);
  await openApp('/tiers/demo-1/export', { demo });
  await page.getByRole('radio', { name: t(`tierSharing.image.format.${format}`) }).click();
  const name = t('tierSharing.image.preview', { name: 'Summer 2027' });
  await expect(page.getByRole('img', { name })).toBeVisible({ timeout: 90_000 });
}

captureState('tier-export-full', (fixtures) => openExport(fixtures, 'full'));
captureState('tier-export-story', (fixtures) => openExport(fixtures, 'story'));
captureState('tier-export-paginated', (fixtures) => openExport(fixtures, 'post', 'collector'));

captureState('tier-export-rendering', async ({ page, openApp }) => {
  await page.route('**/canvaskit.wasm', () => {});
  await dismissCardUnlocks(page);
  await openApp('/tiers/demo-1/export', DEMO);
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('tier-export-failed', async ({ page, openApp, t }) => {
  await page.route('**/*Inter-ExtraBold*', (route) => route.fulfill({ body: '' }));
  await dismissCardUnlocks(page);
  await openApp('/tiers/demo-1/export', DEMO);
  await expect(page.getByText(t('tierSharing.image.failedTitle'))).toBeVisible();
});

captureState('tier-export-deleted', async ({ page, openApp, t }) => {
  await openApp('/tiers/unknown/export');
  await expect(page.getByText(t('tiers.missingTitle'))).toBeVisible();
});

captureState('tier-share-notice', async ({ page, openApp, t }) => {
  await dismissCardUnlocks(page);
  await openApp('/tiers/demo-1', DEMO);
  await openShareSheet(page, t);
  await getShareOption(page, t('tierSharing.link.action')).click();
  await expect(page.getByText(t('tierSharing.notice.title'))).toBeVisible();
});

captureState('tier-share-sheet', async ({ page, openApp, t }) => {
  await dismissCardUnlocks(page);
  await openApp('/tiers/demo-1', DEMO);
  await (await shareFirstLink(page, t)).close();
  await openShareSheet(page, t);
  await expect(getShareOption(page, t('tierSharing.stop.action'))).toBeInViewport({ ratio: 0.5 });
});

captureState('tier-share-failed', async ({ page, server, openApp, t }) => {
  await page.route(`${server.url}/tierlists`, (route) => route.abort());
  await dismissCardUnlocks(page);
  await openApp('/tiers/demo-1', DEMO);
  await openShareSheet(page, t);
  await getShareOption(page, t('tierSharing.link.action')).click();
  await page.getByRole('button', { name: t('tierSharing.notice.confirm') }).click();
  await expect(page.getByText(t('tierSharing.link.failed'))).toBeVisible();
  await expect(page.getByText(t('tierSharing.notice.title'))).toBeHidden();
});

captureState('shared-list', async ({ page, server, openApp }) => {
  const flavors = await server.query(
    `SELECT id FROM flavors WHERE id LIKE 'monster-%' ORDER BY id = 'monster-mango-loco' DESC, id`,
  );
  const getIds = (start, end) => flavors.slice(start, end).map(({ id }) => id);
  const { slug } = await createLink(server, {
    name: 'Every Monster, ranked',
    rows: [
      { tier: 'S', flavorIds: getIds(0, 3) },
      { tier: 'A', flavorIds: getIds(3, 9) },
      { tier: 'B', flavorIds: [...getIds(9, 11), 'custom-1'] },
      { tier: 'D', flavorIds: getIds(11, 13) },
    ],
    customFlavors: [{ id: 'custom-1', name: 'Yuzu Import', brand: 'Monster' }],
  });
  await dismissCardUnlocks(page);
  await openApp(`/t/${slug}`, { demo: 'collector' });
  await expect(page.getByRole('button', { name: /^Mango Loco/ })).toBeVisible();
});

captureState('shared-list-loading', async ({ page, server, openApp }) => {
  await page.route(`${server.url}/tierlists/*`, () => {});
  await openApp('/t/abcdefghij');
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('shared-list-removed', async ({ page, openApp, t }) => {
  await openApp('/t/abcdefghij');
  await expect(page.getByText(t('tierSharing.viewer.removedTitle'))).toBeVisible();
});

captureState('shared-list-offline', async ({ page, server, openApp, t }) => {
  await server.stop();
  await openApp('/t/abcdefghij');
  await expect(page.getByText(t('tierSharing.viewer.offlineTitle'))).toBeVisible();
});
