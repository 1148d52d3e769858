import { createWidgetContent } from './widget-content';
import { buildRatingChange, buildStateChange, NOW } from '../../test/builders';
import { buildSmallCatalog } from '../../test/catalogs';
import { createFakeServices } from '../../test/fakes/services';
import { createTestRuntime } from '../../test/runtime';
import { getEpochDay } from '../domain/flavor-of-the-day';
import { findDailyFlavor } from '../domain/widget-snapshot';

const TODAY = getEpochDay(NOW);
const FLAVOR_IDS = buildSmallCatalog().flavors.map(({ id }) => id);

const buildChanges = (count, values) =>
  FLAVOR_IDS.slice(0, count).map((id) => buildStateChange(id, values));

async function createSnapshot(changes, languageTag = 'en-GB') {
  const services = createFakeServices();
  services.device.languageTags = [languageTag];
  return createWidgetContent(await createTestRuntime({ services, changes })).snapshot;
}

test('dates 14 entries from today', async () => {
  const { entries } = (await createSnapshot(buildChanges(3, { favorite: true }))).flavorOfTheDay;
  expect(entries.map(({ epochDay }) => epochDay - TODAY)).toEqual([...Array(14).keys()]);
});

test('repeats the entries after their last date', async () => {
  const { entries } = (await createSnapshot(buildChanges(3, { favorite: true }))).flavorOfTheDay;
  expect(findDailyFlavor(entries, TODAY + 15)).toBe(entries[1].flavor);
});

test('describes a flavor by brand and score, with its deep link', async () => {
  const snapshot = await createSnapshot([buildRatingChange('monster-mango-loco', 9)]);
  expect(snapshot.flavorOfTheDay.entries[0].flavor).toMatchObject({
    name: 'Mango Loco',
    detail: 'Monster · 9.0',
    url: 'sipdex://flavors/monster-mango-loco',
  });
});

test('counts tried flavors against the catalog', async () => {
  const { progress } = await createSnapshot(buildChanges(2, { triedAt: NOW }));
  expect(progress).toMatchObject({ fraction: 0.25, countText: '2', caption: 'of 8 tried' });
});

test('lists four flavors of the wishlist and counts all', async () => {
  const { wishlist } = await createSnapshot(buildChanges(6, { wishlist: true }));
  expect(wishlist.flavors).toHaveLength(4);
  expect(wishlist.countText).toBe('6');
});

test('is empty before the first catalog download', async () => {
  const services = createFakeServices({ catalog: buildSmallCatalog({ flavors: [] }) });
  expect(createWidgetContent(await createTestRuntime({ services })).snapshot).toMatchObject({
    flavorOfTheDay: { entries: [] },
    progress: { fraction: 0 },
    wishlist: { flavors: [] },
  });
});

test('the Catalan snapshot shares no text with the English one', async () => {
  const changes = [
    buildRatingChange('monster-mango-loco', 9),
    buildStateChange('lipton-peach', { wishlist: true }),
  ];
  const listWords = (snapshot) =>
    Object.values(snapshot)
      .flatMap((content) => Object.values(content))
      .filter((value) => typeof value === 'string' && !value.startsWith('sipdex://'))
      .flatMap((text) => text.toLowerCase().match(/\p{L}{2,}/gu) ?? []);
  const englishWords = listWords(await createSnapshot(changes));
  const snapshot = await createSnapshot(changes, 'ca-ES');

  expect(englishWords).toContain('wishlist');
  expect(listWords(snapshot).filter((word) => englishWords.includes(word))).toEqual([]);
  expect(snapshot.flavorOfTheDay.entries[0].flavor.detail).toBe('Monster · 9,0');
});
