import { expect } from '../support/fixtures';
import { captureState } from '../support/screenshots';

captureState('widgets', async ({ page, openApp, t }) => {
  await openApp('/', { demo: 'collection', widgets: 'show' });
  const widget = page.getByRole('link', { name: t('widgets.wishlist.title') }).first();
  await expect(widget.getByRole('link').first().locator('img')).toBeVisible();
});

captureState('widgets-empty', async ({ page, openApp, t }) => {
  await openApp('/', { widgets: 'show' });
  await expect(page.getByText(t('widgets.wishlist.empty')).first()).toBeVisible();
});

captureState('flavor-of-the-day-empty', async ({ page, openApp, t }) => {
  await openApp('/flavor-of-the-day');
  await expect(page.getByText(t('widgets.flavorOfTheDay.emptyTitle'))).toBeVisible();
});
