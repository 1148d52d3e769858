import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect } from './fixtures';

/** Rates `flavorId` as another device does. */
export async function rateAsOtherDevice(server, flavorId, score) {
  const response = await fetch(`${server.url}/ratings/${flavorId}`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json', 'X-Device-Key': randomUUID() },
    body: JSON.stringify({ score }),
  });
  expect(response.ok).toBe(true);
}

/** Inserts the demo ratings and waits until the server's charts have them. */
export async function loadDemoRatings(server) {
  await server.query(readFileSync('dev/demo/community-ratings.sql', 'utf8'));
  const fetchChart = async () => (await (await fetch(`${server.url}/charts`)).json()).entries;
  await expect.poll(fetchChart).toHaveLength(50);
}
