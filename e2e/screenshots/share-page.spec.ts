import { expect } from '../support/fixtures';
import { captureState } from '../support/screenshots';
import { createLink } from '../support/tier-sharing';

const ROWS = [
  { tier: 'S', flavorIds: ['monster-mango-loco', 'holy-peach-panther', 'lipton-peach'] },
  { tier: 'A', flavorIds: ['holy-blueberry-bear', 'custom'] },
  { tier: 'C', flavorIds: ['torani-caramel'] },
];

captureState('share-page', async ({ page, server }) => {
  const customFlavors = [{ id: 'custom', name: 'Garden Mint', brand: '' }];
  const { url } = await createLink(server, { name: 'Summer 2027', rows: ROWS, customFlavors });
  await page.goto(url);
  await expect(page.getByRole('heading', { name: 'Summer 2027' })).toBeVisible();
});

captureState('share-page-removed', async ({ page, server }) => {
  const response = await page.goto(`${server.url}/t/0000000000`);
  expect(response.status()).toBe(404);
});
