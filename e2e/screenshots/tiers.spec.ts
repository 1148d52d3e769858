import { expect } from '../support/fixtures';
import { showKeyboard } from '../support/keyboard';
import { captureState } from '../support/screenshots';
import { getCenter, liftTile, movePointer, openLargeList } from '../support/tier-drag';

const DEMO = { demo: 'collection' };

const getButton = (page, name) => page.getByRole('button', { name }).first();

/** Focuses `field` and shrinks the viewport by the height of a keyboard. */
async function openKeyboard(page, field) {
  await field.focus();
  await showKeyboard(page);
  await expect(field).toBeInViewport();
}

captureState('tiers', async ({ page, openApp }) => {
  await openApp('/tiers', DEMO);
  await expect(page.getByText('Summer 2027')).toBeVisible();
});

captureState('tiers-empty', async ({ page, openApp, t }) => {
  await openApp('/tiers');
  await expect(page.getByText(t('tiers.emptyTitle'))).toBeVisible();
});

captureState('tiers-new', async ({ page, openApp, t }) => {
  await openApp('/tiers', DEMO);
  await getButton(page, t('tiers.newList')).click();
  await page.getByRole('radio', { name: t('tiers.scope.category') }).click();
  await page.getByRole('radio', { name: t('flavor.category.energy') }).click();
  await expect(page.getByRole('radio', { name: t('flavor.category.syrup') })).toBeHidden();
});

captureState('tiers-new-keyboard', async ({ page, openApp, t }) => {
  await openApp('/tiers', DEMO);
  await getButton(page, t('tiers.newList')).click();
  await openKeyboard(page, page.getByRole('textbox', { name: t('tiers.name') }));
});

captureState('tiers-rename-keyboard', async ({ page, openApp, t }) => {
  await openApp('/tiers', DEMO);
  await getButton(page, t('tiers.options', { name: 'Summer 2027' })).click();
  await getButton(page, t('tiers.rename')).click();
  const field = page.getByRole('textbox', { name: t('tiers.name') });
  await field.clear();
  await field.press('Enter');
  await openKeyboard(page, field);
});

captureState('tiers-limit', async ({ page, openApp, t }) => {
  await openApp('/tiers', { demo: 'collector' });
  await getButton(page, t('tiers.newList')).click();
  await expect(page.getByText(t('tiers.limitTitle'))).toBeVisible();
});

captureState('tier-editor-drag', async ({ page, openApp, t }) => {
  await openApp('/tiers/demo-2', DEMO);
  await liftTile(page, getButton(page, new RegExp(`, ${t('tiers.pool.location')}$`)));
  const { x, y } = await getCenter(
    getButton(page, t('tiers.location', { tier: 'A', position: 2 })),
  );
  await movePointer(page, { x: x + 16, y: y + 24 });
  await expect(page.getByTestId('drop-slot-A')).toHaveCSS('opacity', '1');
});

captureState('tier-editor-new', async ({ page, openApp, t }) => {
  await openApp('/tiers', DEMO);
  await getButton(page, t('tiers.newList')).click();
  await getButton(page, t('tiers.create')).click();
  await expect(getButton(page, t('tiers.autoFill'))).toBeVisible();
});

captureState('tier-editor-no-match', async ({ page, openApp, t }) => {
  await openLargeList(page, openApp);
  await page.getByRole('searchbox', { name: t('tiers.pool.search') }).fill('xyzzy');
  await expect(page.getByText(t('tiers.pool.noMatch'))).toBeVisible();
});

captureState('tier-editor-keyboard', async ({ page, openApp, t }) => {
  await openApp('/tiers/demo-1', DEMO);
  const field = page.getByRole('searchbox', { name: t('tiers.pool.search') });
  await field.fill('lemon');
  await openKeyboard(page, field);
});

captureState('tier-editor-add', async ({ page, openApp, t }) => {
  await openApp('/tiers/demo-1', DEMO);
  await getButton(page, t('tiers.pool.add')).click();
  await page.getByRole('dialog').getByRole('searchbox').hover();
});

captureState('tier-editor-move', async ({ page, openApp, t }) => {
  await openApp('/tiers/demo-1', DEMO);
  await getButton(page, t('tiers.location', { tier: 'S', position: 2 })).click();
  await getButton(page, t('tiers.move.showFlavor')).hover();
});

captureState('tier-editor-menu', async ({ page, openApp, t }) => {
  await openApp('/tiers/demo-1', DEMO);
  await getButton(page, t('tiers.options', { name: 'Summer 2027' })).click();
  await getButton(page, t('common.delete')).hover();
});

captureState('tier-editor-missing', async ({ page, openApp, t }) => {
  await openApp('/tiers/unknown');
  await expect(page.getByText(t('tiers.missingTitle'))).toBeVisible();
});

captureState('add-to-tier-list', async ({ page, openApp, t }) => {
  await openApp('/flavors/monster-mango-loco', DEMO);
  await getButton(page, t('flavor.addToTierList')).click();
  await page.getByRole('radio', { name: 'Road trip picks' }).click();
});
