import type { Page } from '@playwright/test';

import { cards } from '../../src/i18n/messages/cards';

const UNLOCK_TITLES = new RegExp(
  Object.values(cards)
    .map((messages) => messages.newCard)
    .join('|'),
);

/** Closes the card unlock overlay, in any language, whenever it covers the page. */
export async function dismissCardUnlocks(page: Page): Promise<void> {
  const overlay = page.getByRole('dialog', { name: UNLOCK_TITLES });
  // The first button is "Skip" for several cards and "Add to collection" for one.
  await page.addLocatorHandler(overlay, () => overlay.getByRole('button').first().click());
}

/** For tests of other features: an unlock opens after a delay, and can swallow a click. */
export async function preventCardUnlocks(server, { exceptId = '' } = {}) {
  const unreachableRule = { type: 'tried', count: 10_000 };
  await server.query('UPDATE cards SET unlock_rule = $1 WHERE id <> $2', [
    unreachableRule,
    exceptId,
  ]);
}
