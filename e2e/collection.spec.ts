import { dismissCardUnlocks } from './support/cards';
import { expect, test } from './support/fixtures';

async function rateFlavor(page, openApp, flavorId) {
  await openApp(`/flavors/${flavorId}`);
  await page.getByRole('button', { name: 'Rate', exact: true }).click();
  await page.getByRole('radio', { name: 'Taste: Thumbs up' }).click();
  await page.getByRole('button', { name: 'Save rating' }).click();
}

async function openCollectionTab(page, name) {
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Collection' }).click();
  await page.getByRole('tab', { name }).click();
}

test('acceptance check 7: sampler box', async ({ page, openApp }) => {
  await openApp('/collection/inStock');
  await expect(page.getByText('Nothing in stock – mark some flavors')).toBeVisible();

  await page.getByRole('tab', { name: 'Sampler boxes' }).click();
  await page.getByRole('searchbox').fill('lmnt');
  await page.getByRole('button', { name: 'Add to stash: LMNT Variety Pack' }).click();
  await page.getByRole('tab', { name: 'In stock 4' }).click();

  await expect(page.getByRole('button', { name: /, In stock$/ })).toContainText([
    'Citrus Salt',
    'Orange Salt',
    'Raspberry Salt',
    'Watermelon Salt',
  ]);
});

test('acceptance check 8: random pick', async ({ page, openApp }) => {
  for (const flavorId of ['monster-mango-loco', 'lmnt-citrus-salt']) {
    await openApp(`/flavors/${flavorId}`);
    await page.getByLabel('In stock', { exact: true }).check();
  }
  await openCollectionTab(page, 'In stock 2');

  async function pickFlavor() {
    await page.getByRole('button', { name: 'What should I drink?' }).click();
    const result = page.getByRole('button', { name: 'The dice say:' });
    const name = await result.getByText(/Mango Loco|Citrus Salt/).textContent();
    await page.getByRole('button', { name: 'Back' }).click();
    return name;
  }

  const names = [await pickFlavor(), await pickFlavor()];
  expect(names.sort()).toEqual(['Citrus Salt', 'Mango Loco']);
});

test('the first rating unlocks the first card', async ({ page, openApp }) => {
  await rateFlavor(page, openApp, 'lmnt-citrus-salt');
  const overlay = page.getByRole('dialog', { name: 'New card!' });
  await expect(overlay).toContainText('First Sip');

  await overlay.getByRole('button', { name: 'Add to collection' }).click();
  await openCollectionTab(page, 'Cards 1');
  await page.getByRole('button', { name: 'First Sip' }).click();
  await expect(page.getByText('Every great collection begins')).toBeVisible();
});

test('skipped cards are in the collection', async ({ page, server, openApp }) => {
  await server.query(`UPDATE cards SET unlock_rule = '{"type": "rated", "count": 1}'`);
  await rateFlavor(page, openApp, 'lmnt-citrus-salt');
  await expect(page.getByRole('dialog', { name: 'New card!' })).toContainText('1 of 64');

  await dismissCardUnlocks(page);
  await openCollectionTab(page, 'Cards 64');
  await expect(page.getByText('64 of 64 unlocked')).toBeVisible();
});

for (const [reducedMotion, backCount] of [
  ['no-preference', 1],
  ['reduce', 0],
]) {
  test.describe(() => {
    test.use({ contextOptions: { reducedMotion } });
    const name = backCount === 0 ? 'fades in without a flip' : 'flips from its back to its face';

    test(`with reduced motion set to ${reducedMotion}, a card ${name}`, async ({
      page,
      openApp,
    }) => {
      await rateFlavor(page, openApp, 'lmnt-citrus-salt');
      await expect(page.getByTestId('card-front')).toHaveCSS('opacity', '1');
      await expect(page.getByTestId('card-back')).toHaveCount(backCount);
    });
  });
}
