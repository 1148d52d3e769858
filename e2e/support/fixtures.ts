import { test as base, expect } from '@playwright/test';

import { createTestServer } from './server';

export { expect };

export const test = base.extend({
  /** Each test has its own server and database. */
  server: async ({ baseURL }, provide) => {
    const server = await createTestServer(baseURL);
    await server.start();
    await provide(server);
    await server.destroy();
  },

  /** Opens the preview at a deep link, by default past the introduction and with no records. */
  openApp: async ({ page, server }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(async (path = '/', options = {}) => {
      const entries = Object.entries({ server: server.url, demo: 'empty', ...options });
      await page.goto(`${path}?${new URLSearchParams(entries.filter(([, value]) => value))}`);
    });
    expect(pageErrors).toEqual([]);
  },
});
