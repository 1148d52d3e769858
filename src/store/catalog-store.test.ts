import { buildRatingChange, NOW } from '../../test/builders';
import { buildLargeCatalog } from '../../test/catalogs';
import { createFakeServices } from '../../test/fakes/services';
import { createFakeStorage } from '../../test/fakes/storage';
import { createTestRuntime } from '../../test/runtime';
import { createFlavorSearch } from '../domain/search';

const HOUR_MS = 60 * 60 * 1000;

afterEach(() => jest.useRealTimers());

test("a refresh sends the server's cursor", async () => {
  const { catalog, services } = await createTestRuntime();
  await catalog.refresh();
  expect(services.api.getCatalog.mock.calls).toEqual([
    [undefined],
    [services.api.catalog.nextCursor],
  ]);
});

test.each([
  [6 * HOUR_MS - 1, 1],
  [6 * HOUR_MS, 2],
])(
  '%d ms after a refresh, refreshIfStale makes a total of %d requests',
  async (elapsedMs, expected) => {
    const { catalog, services } = await createTestRuntime();
    services.clock.time += elapsedMs;
    await catalog.refreshIfStale();
    expect(services.api.getCatalog).toHaveBeenCalledTimes(expected);
  },
);

test('a response that is not a catalog counts as offline and keeps the cache', async () => {
  const { catalog, services } = await createTestRuntime();
  const expected = catalog.getState().catalog;
  services.api.catalog = { message: 'sign in to this network' };
  await catalog.refresh();
  expect(catalog.getState()).toMatchObject({ isOffline: true, syncedAt: NOW, catalog: expected });
});

test('a corrupt cache file is replaced by the whole catalog', async () => {
  const { services } = await createTestRuntime();
  services.documentFiles.files.set('catalog.json', '{"buster":');
  // The persister logs the parse error.
  console.error.mockImplementation(() => {});
  console.warn.mockImplementation(() => {});
  const { catalog } = await createTestRuntime({ services });
  expect(catalog.getState().catalog.flavors).toEqual(services.api.catalog.flavors);
});

test('a 5 MB catalog and 150 ratings survive a failed refresh and 30 days offline', async () => {
  const storage = createFakeStorage({ maxValueLength: 2_000_000 });
  const services = createFakeServices({ catalog: buildLargeCatalog(25), storage });
  const changes = services.api.catalog.flavors
    .slice(0, 150)
    .map(({ id }) => buildRatingChange(id, 9));
  const { catalog } = await createTestRuntime({ services, changes });
  expect(services.documentFiles.files.get('catalog.json').length).toBeGreaterThan(5_000_000);
  services.api.isOffline = true;
  await catalog.refresh();

  jest.useFakeTimers({ now: Date.now() + 30 * 24 * HOUR_MS });
  const restarted = await createTestRuntime({ services });

  const { flavors, tagsById } = restarted.flavors.getState();
  const search = createFlavorSearch({ tagsById, language: 'en', localBarcodes: new Map() });
  expect(search('mango loco', flavors)[0].name).toBe('Mango Loco');
  expect(restarted.records.getState().flavorState.size).toBe(150);
});
