import { expect, test } from './support/fixtures';

test('the widget opens the same flavor of the day as the shortcut', async ({ page, openApp }) => {
  await openApp('/flavor-of-the-day', { demo: 'collection', widgets: 'show' });
  await expect(page).toHaveURL(/\/flavors\//);
  const { pathname } = new URL(page.url());

  await openApp('/more');
  await page.getByRole('link', { name: 'Flavor of the day' }).first().click();

  await expect(page).toHaveURL((url) => url.pathname === pathname);
});
