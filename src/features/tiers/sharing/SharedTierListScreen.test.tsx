import { screen } from '@testing-library/react-native';

import { buildCatalogFlavor, buildRatingChange } from '../../../../test/builders';
import { buildRows } from '../../../../test/devices';
import { createFakeServices } from '../../../../test/fakes/services';
import { advanceTime, renderApp } from '../../../../test/render';
import { buildSummerListChange } from '../../../../test/tier-lists';
import { MAX_TIER_LISTS, resolveRows } from '../../../domain/tier-list';
import { ApiError } from '../../../services/api/api';

const SHARED_LIST = {
  slug: 'abcdefghij',
  name: 'Their summer',
  rows: buildRows({ S: ['lipton-peach', 'their-yuzu'], F: ['monster-mango-loco'] }),
  customFlavors: [{ id: 'their-yuzu', name: 'Yuzu', brand: 'Homemade' }],
  previewImageUrl: '/t/abcdefghij/preview.jpg',
  createdAt: '2027-04-01T12:00:00Z',
};
const NEWER_LIST = { ...SHARED_LIST, rows: buildRows({ S: ['monster-new'] }), customFlavors: [] };

async function openLink({ respond = async () => SHARED_LIST, changes } = {}) {
  const services = createFakeServices();
  services.api.getTierList.mockImplementation(() => respond(services.api));
  const app = await renderApp({ path: `t/${SHARED_LIST.slug}`, services, changes });
  await advanceTime(10);
  return app;
}

const pressButton = (user, name) => user.press(screen.getByRole('button', { name }));

test('shows the own score beside a flavor', async () => {
  await openLink({ changes: [buildRatingChange('monster-mango-loco', 9)] });
  expect(screen.getByLabelText('Mango Loco, Monster, Your score 9.0')).toBeOnTheScreen();
});

test('shows the custom flavor of the sender without saving it', async () => {
  const { runtime } = await openLink();
  expect(screen.getByLabelText('Yuzu, Homemade')).toBeOnTheScreen();
  expect(runtime.records.getState().customFlavor.size).toBe(0);
});

test('Save a copy creates a list with every flavor in its tier', async () => {
  const { user, runtime } = await openLink();
  await pressButton(user, 'Save a copy');
  const [copy] = runtime.records.getState().tierList.values();
  const entries = resolveRows(copy.rows, runtime.flavors.getState().flavorsById).flatMap((row) =>
    row.flavors.map((flavor) => `${row.tier} ${flavor.name}`),
  );
  expect(copy.name).toBe('Their summer');
  expect(entries).toEqual(['S Peach', 'S Yuzu', 'F Mango Loco']);
});

test('Save a copy at the list limit explains it and saves nothing', async () => {
  const changes = Array.from({ length: MAX_TIER_LISTS }, (_, index) => ({
    ...buildSummerListChange(),
    id: `list-${index}`,
  }));
  const { user, runtime } = await openLink({ changes });
  const { storedRecords } = runtime.records.getState();
  await pressButton(user, 'Save a copy');
  expect(screen.getByText('No room for another list')).toBeOnTheScreen();
  expect(runtime.records.getState().storedRecords).toBe(storedRecords);
});

test('refreshes the catalog for a flavor that is newer than it', async () => {
  async function respond(api) {
    await new Promise((resolve) => setTimeout(resolve, 5));
    const flavors = [buildCatalogFlavor({ id: 'monster-new', name: 'Brand New' })];
    api.catalog = { ...api.catalog, flavors };
    return NEWER_LIST;
  }
  await openLink({ respond });
  await advanceTime(10);
  expect(screen.getByLabelText('Brand New, Monster')).toBeOnTheScreen();
});

test('counts the flavors that the catalog still lacks', async () => {
  await openLink({ respond: async () => NEWER_LIST });
  await advanceTime(10);
  expect(screen.getByText('1 flavor appears once your catalog has updated.')).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  await openLink({ respond: () => new Promise(() => {}) });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([404, 400])('status %d shows that the list is not available', async (status) => {
  await openLink({ respond: () => Promise.reject(new ApiError('refused', status)) });
  expect(screen.getByText('This list isn’t available')).toBeOnTheScreen();
});

test('Retry loads the list after a connection failure', async () => {
  const respond = jest.fn(async () => SHARED_LIST);
  respond.mockRejectedValueOnce(new ApiError('Network Error', null));
  const { user } = await openLink({ respond });
  await pressButton(user, 'Retry');
  await advanceTime(10);
  expect(screen.getByText('Their summer')).toBeOnTheScreen();
});
