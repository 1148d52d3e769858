import { screen } from '@testing-library/react-native';

import { buildLargeCatalog } from '../../../../test/catalogs';
import { buildLinkChange, buildRows } from '../../../../test/devices';
import { createFakeServices } from '../../../../test/fakes/services';
import { advanceTime, renderApp } from '../../../../test/render';
import { buildSummerListChange, LIST_ID } from '../../../../test/tier-lists';

const NOTICE = 'Anyone with the link can see this list';
const FAILURE = "Couldn't create link, try again";

const getButton = (name) => screen.getByRole('button', { name });

async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(getButton(name));
    await advanceTime(10);
  }
}

async function openSheet({ changes = [buildSummerListChange()], services } = {}) {
  const app = await renderApp({ path: `tiers/${LIST_ID}`, changes, services });
  await pressButtons(app.user, 'Share');
  return app;
}

const shareFirstLink = (user) => pressButtons(user, /^Share link/, 'Create link');

test('publishes nothing until the notice is confirmed', async () => {
  const { user, services } = await openSheet();
  await pressButtons(user, /^Share link/);
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  expect(services.api.createTierList).not.toHaveBeenCalled();
});

test('passes the new link to the share sheet of the system', async () => {
  const { user, services } = await openSheet();
  await shareFirstLink(user);
  expect(services.sharing.shareUrl.mock.calls).toEqual([['https://sipdex.example/t/slug1xxxxx']]);
});

test('shows the notice only before the first share', async () => {
  const { user, services } = await openSheet();
  await shareFirstLink(user);
  await pressButtons(user, 'Share', /^Share link/);
  expect(services.sharing.shareUrl).toHaveBeenCalledTimes(2);
});

test('omits ids that this device does not know', async () => {
  const changes = [buildSummerListChange({ S: ['not-synced-yet', 'lipton-peach'] })];
  const { user, services } = await openSheet({ changes });
  await shareFirstLink(user);
  expect(services.api.createTierList.mock.lastCall[0].rows).toEqual(
    buildRows({ S: ['lipton-peach'] }),
  );
});

test('a failed request shows the message and changes no record', async () => {
  const { user, services, runtime } = await openSheet();
  const { storedRecords } = runtime.records.getState();
  services.api.isOffline = true;
  await shareFirstLink(user);
  expect(screen.getByText(FAILURE)).toBeOnTheScreen();
  expect(runtime.records.getState().storedRecords).toBe(storedRecords);
});

test('closing the sheet during the request does not open the share sheet', async () => {
  const { user, services } = await openSheet();
  const link = { slug: 'slow', url: '/t/slow', deleteToken: 'token' };
  services.api.createTierList.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 5_000, link)),
  );
  await shareFirstLink(user);
  await pressButtons(user, 'Close');
  await advanceTime(5_000);
  expect(services.sharing.shareUrl).not.toHaveBeenCalled();
});

test('an empty list cannot be shared', async () => {
  await openSheet({ changes: [buildSummerListChange({})] });
  expect(getButton('Share link, Place a flavor in a tier first.')).toBeDisabled();
});

test('a list of 1,001 flavors names the limit', async () => {
  const catalog = buildLargeCatalog(2);
  const changes = [
    buildSummerListChange({ A: catalog.flavors.slice(0, 1001).map(({ id }) => id) }),
  ];
  await openSheet({ changes, services: createFakeServices({ catalog }) });
  expect(screen.getByLabelText(/^Share link, A link holds up to 1,000 flavors/)).toBeDisabled();
});

describe('Stop sharing', () => {
  const changes = [
    buildSummerListChange(),
    buildLinkChange('first'),
    buildLinkChange('second'),
    buildLinkChange('other', 'other-list'),
  ];
  const stopSharing = (user) => pressButtons(user, /^Stop sharing, 2 links/, 'Stop sharing');

  test('is absent for a list without links', async () => {
    await openSheet();
    expect(screen.queryByText('Stop sharing')).toBeNull();
  });

  test('removes all links of this list', async () => {
    const { user, services } = await openSheet({ changes });
    await stopSharing(user);
    expect(services.api.deleteTierList.mock.calls.map(([slug]) => slug)).toEqual([
      'first',
      'second',
    ]);
    expect(screen.getByText('This list is no longer shared')).toBeOnTheScreen();
  });

  test('says that the removal is pending while offline', async () => {
    const { user, services } = await openSheet({ changes });
    services.api.isOffline = true;
    await stopSharing(user);
    expect(screen.getByText('Sharing stops as soon as you’re back online')).toBeOnTheScreen();
  });
});
