import { expect } from '../support/fixtures';
import { captureState } from '../support/screenshots';

const DEMO = { demo: 'collection' };

/** Both the overlay and the card fade in. */
function waitForFade(locator) {
  return expect
    .poll(() => locator.evaluate((element) => getComputedStyle(element.parentElement).opacity))
    .toBe('1');
}

for (const tab of ['tried', 'inStock', 'cards', 'boxes']) {
  captureState(`collection-${tab.toLowerCase()}`, async ({ page, openApp }) => {
    await openApp(`/collection/${tab}`, DEMO);
    await expect(page.getByRole('searchbox')).toBeVisible();
  });
}

captureState('collection-empty', async ({ page, openApp, t }) => {
  await openApp('/collection');
  await expect(
    page.getByText(t('collection.progress', { triedCount: 0, totalCount: 722 })),
  ).toBeVisible();
});

captureState('collection-no-match', async ({ page, openApp, t }) => {
  await openApp('/collection/wishlist', DEMO);
  await page.getByRole('searchbox').fill('xyz');
  await expect(page.getByText(t('collection.noMatch'))).toBeVisible();
});

captureState('collection-cards-loading', async ({ page, server, openApp }) => {
  await page.route(`${server.url}/catalog*`, () => {});
  await openApp('/collection/cards');
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('collection-cards-offline', async ({ page, server, openApp, t }) => {
  await server.stop();
  await openApp('/collection/cards');
  await expect(page.getByText(t('catalog.firstLaunchTitle'))).toBeVisible();
});

captureState('collection-cards-by-rarity', async ({ page, openApp, t }) => {
  await openApp('/collection/cards', { demo: 'collector' });
  await page.getByRole('button', { name: t('common.sortBy') }).click();
  await page.getByRole('radio', { name: t('cards.sort.rarity') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

captureState('collection-cards-locked', async ({ page, openApp, t }) => {
  await openApp('/collection/cards', DEMO);
  await page.getByRole('searchbox').fill(t('cards.rarity.rare'));
  await expect(page.getByRole('button', { name: t('cards.rarity.common') })).toHaveCount(0);
});

captureState('collection-cards-long-titles', async ({ page, server, openApp }) => {
  await server.query(
    `UPDATE cards SET title = (SELECT jsonb_object_agg(key, title -> 'de') FROM jsonb_each(title))`,
  );
  await server.query(
    `UPDATE cards SET active = title ->> 'de' ~ '\\S{12}', unlock_rule = '{"type": "tried", "count": 1}'`,
  );
  await page.setViewportSize({ width: 360, height: 780 });
  await openApp('/collection/cards', DEMO);
  await expect(page.getByText('Sehenswürdigkeit')).toBeAttached();
});

captureState('random-pick', async ({ page, openApp, t }) => {
  await openApp('/pick', DEMO);
  await waitForFade(page.getByRole('button', { name: t('collection.pick.lead') }));
});

captureState('random-pick-empty', async ({ page, openApp, t }) => {
  await openApp('/pick');
  await expect(page.getByText(t('collection.emptyTitle.inStock'))).toBeVisible();
});

captureState('sampler-box', async ({ page, openApp, t }) => {
  await openApp('/boxes/lmnt-variety-pack');
  await page.getByRole('button', { name: t('collection.boxes.add') }).click();
  await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
});

captureState('card-unlocked', async ({ page, openApp, t }) => {
  await openApp('/cards/poker-face', DEMO);
  await expect(page.getByRole('button', { name: t('cards.replay') })).toBeVisible();
});

captureState('card-locked', async ({ page, openApp, t }) => {
  await openApp('/cards/court-of-appeal', DEMO);
  await expect(page.getByText(t('cards.lockedHint'))).toBeVisible();
});

captureState('card-missing', async ({ page, openApp, t }) => {
  await openApp('/cards/unknown');
  await expect(page.getByText(t('cards.missing'))).toBeVisible();
});

captureState('card-unlock', async ({ page, server, openApp, t }) => {
  await server.query(
    `UPDATE cards SET active = id IN ('known-universe', 'the-oracle'), unlock_rule = '{"type": "tried", "count": 1}'`,
  );
  await openApp('/flavors/monster-mango-loco');
  await page.getByLabel(t('flavor.status.tried'), { exact: true }).click();
  await waitForFade(page.getByText(t('cards.achieved.tried.any', { count: 1 })));
});
