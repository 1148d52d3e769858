import { NativeModules } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';

import { renderAndroidWidget } from './render-widget';
import { buildRatingChange, buildStateChange, NOW } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/runtime';
import { getEpochDay } from '../../../domain/flavor-of-the-day';
import { createWidgetContent } from '../../../store/widget-content';

jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [{ widgetId: 1 }],
    drawWidgetById: jest.fn(),
  };
  return reactNative;
});

const TODAY = getEpochDay(NOW);
const THUMBNAIL = 'data:image/png;base64,AAAA';
const COLLECTION = [
  buildRatingChange('monster-mango-loco', 9),
  buildRatingChange('monster-pipeline-punch', 8),
  ...['lipton-peach', 'lipton-lemon', 'monster-green-apple'].map((id) =>
    buildStateChange(id, { wishlist: true }),
  ),
];

async function createSnapshot(changes) {
  return createWidgetContent(await createTestRuntime({ changes })).snapshot;
}

/** The light and dark trees that the library passes to its native module. */
async function drawWidget(widgetName, snapshot, overrides = {}) {
  const context = {
    width: 340,
    height: 160,
    fontScale: 1,
    epochDay: TODAY,
    readThumbnail: () => THUMBNAIL,
  };
  const tree = renderAndroidWidget(widgetName, snapshot, { ...context, ...overrides });
  const drawnTrees = new Promise((resolve) =>
    NativeModules.AndroidWidget.drawWidgetById.mockImplementation(resolve),
  );
  await requestWidgetUpdate({ widgetName, renderWidget: () => tree });
  return drawnTrees;
}

function listProps(tree, name) {
  return [tree.props[name] ?? [], ...tree.children.map((child) => listProps(child, name))].flat();
}

const listLinks = (tree) => listProps(tree, 'clickActionData').map(({ uri }) => uri);

test.each([
  ['FlavorOfTheDay', ['Flavor of the day', 'Mango Loco']],
  ['Progress', ['2', 'of 8 tried']],
  ['Wishlist', ['Wishlist', '3', 'Green Apple', 'Lemon', 'Peach']],
])('%s shows its content', async (widgetName, expectedTexts) => {
  const { light } = await drawWidget(widgetName, await createSnapshot(COLLECTION));
  expect(listProps(light, 'text')).toEqual(expectedTexts);
});

test.each([
  ['FlavorOfTheDay', 'Add a favorite to see it here', 'sipdex://flavor-of-the-day'],
  ['Progress', 'Try your first flavor', 'sipdex://collection/tried'],
  ['Wishlist', 'Save the flavors you want to try', 'sipdex://collection/wishlist'],
])('%s says what to do when it is empty', async (widgetName, expectedText, expectedLink) => {
  const { light } = await drawWidget(widgetName, await createSnapshot([]));
  expect(listProps(light, 'text')).toContain(expectedText);
  expect(listLinks(light)).toEqual([expectedLink]);
});

test('a widget opens the app if there is no snapshot', async () => {
  const { light } = await drawWidget('Progress', null);
  expect(listLinks(light)).toEqual(['sipdex://']);
});

test("the next date shows and opens that date's flavor", async () => {
  const snapshot = await createSnapshot(COLLECTION);
  const { light } = await drawWidget('FlavorOfTheDay', snapshot, { epochDay: TODAY + 1 });
  expect(light.props).toMatchObject({
    accessibilityLabel: 'Flavor of the day: Pipeline Punch, Monster · 8.0',
    clickActionData: { uri: 'sipdex://flavors/monster-pipeline-punch' },
  });
});

test('initials replace a missing thumbnail', async () => {
  const snapshot = await createSnapshot(COLLECTION);
  const { light } = await drawWidget('FlavorOfTheDay', snapshot, { readThumbnail: () => null });
  expect(listProps(light, 'text')).toContain('ML');
});

test('a narrow wishlist links to the flavors that fit', async () => {
  const { light } = await drawWidget('Wishlist', await createSnapshot(COLLECTION), { width: 180 });
  expect(listLinks(light)).toEqual([
    'sipdex://collection/wishlist',
    'sipdex://flavors/monster-green-apple',
    'sipdex://flavors/lipton-lemon',
  ]);
});

test('a compact flavor of the day omits its title', async () => {
  const { light } = await drawWidget('FlavorOfTheDay', await createSnapshot(COLLECTION), {
    width: 110,
  });
  expect(listProps(light, 'text')).toEqual(['Mango Loco']);
});

test('the wishlist shrinks its pictures to fit large text', async () => {
  const snapshot = await createSnapshot(COLLECTION);
  const normal = await drawWidget('Wishlist', snapshot);
  const large = await drawWidget('Wishlist', snapshot, { fontScale: 2 });
  const [normalHeight] = listProps(normal.light, 'imageHeight');
  expect(listProps(large.light, 'imageHeight')[0]).toBeLessThan(normalHeight);
});

test('each color scheme has its own background', async () => {
  const { light, dark } = await drawWidget('Progress', await createSnapshot(COLLECTION));
  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(['#FFFFFF', '#1B2733']);
});
