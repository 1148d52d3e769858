import { startWidgetUpdates } from './widget-updates';
import { buildStateChange, NOW } from '../../test/builders';
import { buildSmallCatalog } from '../../test/catalogs';
import { createTestRuntime } from '../../test/runtime';
import { SETTINGS_ID } from '../domain/records/record-kinds';

const ADD_PEACH = buildStateChange('lipton-peach', { wishlist: true });
const ADD_LEMON = buildStateChange('lipton-lemon', { wishlist: true });
const IMAGE_BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const waitForUpdate = () => jest.advanceTimersByTimeAsync(1_000);

async function startUpdates() {
  const runtime = await createTestRuntime();
  startWidgetUpdates(runtime);
  await waitForUpdate();
  async function writeChanges(...changes) {
    runtime.records.write(changes);
    await waitForUpdate();
  }
  return { runtime, writeChanges, ...runtime.services };
}

describe('snapshot', () => {
  test('is written once for a burst of changes', async () => {
    const { runtime, widgets, writeChanges } = await startUpdates();
    widgets.writeSnapshot.mockClear();
    runtime.records.write([ADD_PEACH]);
    await jest.advanceTimersByTimeAsync(500);
    await writeChanges(ADD_LEMON);
    expect(widgets.writeSnapshot).toHaveBeenCalledTimes(1);
    expect(widgets.displayed.snapshot.wishlist.countText).toBe('2');
  });

  test('is not rewritten for a change that no widget shows', async () => {
    const { widgets, writeChanges } = await startUpdates();
    await writeChanges(buildStateChange('lipton-peach', { note: 'Best cold' }));
    expect(widgets.writeSnapshot).toHaveBeenCalledTimes(1);
  });

  test('follows the language setting', async () => {
    const { widgets, writeChanges } = await startUpdates();
    await writeChanges({ kind: 'settings', id: SETTINGS_ID, values: { language: 'ca' } });
    expect(widgets.displayed.snapshot.flavorOfTheDay.title).toBe('Sabor del dia');
  });

  test('follows the catalog', async () => {
    const { runtime, api, widgets } = await startUpdates();
    const flavors = buildSmallCatalog().flavors.slice(0, 5);
    api.catalog = buildSmallCatalog({ flavors });
    await runtime.catalog.refresh();
    await waitForUpdate();
    expect(widgets.displayed.snapshot.progress.caption).toBe('of 5 tried');
  });

  test('is written without delay when the app leaves the foreground', async () => {
    const { runtime, device, widgets } = await startUpdates();
    runtime.records.write([ADD_PEACH]);
    device.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(widgets.displayed.snapshot.wishlist.countText).toBe('1');
  });

  test('is written again after a failure', async () => {
    const { device, widgets, writeChanges } = await startUpdates();
    widgets.writeSnapshot.mockRejectedValueOnce(new Error('disk is full'));
    await writeChanges(ADD_PEACH);
    device.setForeground(true);
    await waitForUpdate();
    expect(widgets.displayed.snapshot.wishlist.countText).toBe('1');
  });

  test('does not wait for a picture download', async () => {
    const { images, widgets, writeChanges } = await startUpdates();
    images.readImage.mockReturnValue(new Promise(() => {}));
    await writeChanges(ADD_PEACH);
    await writeChanges(ADD_LEMON);
    expect(widgets.displayed.snapshot.wishlist.countText).toBe('2');
  });
});

describe('thumbnail', () => {
  test("is created from a catalog flavor's artwork", async () => {
    const { api, images, widgets, writeChanges } = await startUpdates();
    images.readImage.mockResolvedValue(IMAGE_BYTES);
    await writeChanges(ADD_PEACH);
    const { snapshot, thumbnailNames } = widgets.displayed;
    expect(images.readImage).toHaveBeenCalledWith(`${api.serverUrl}/media/lipton-peach.webp`);
    expect(thumbnailNames).toEqual([snapshot.wishlist.flavors[0].thumbnailName]);
  });

  test("is created from a custom flavor's first photo", async () => {
    const { photos, widgets, writeChanges } = await startUpdates();
    photos.files.set('first.jpg', IMAGE_BYTES);
    const values = { name: 'Tea', photoFileNames: ['first.jpg', 'second.jpg'], createdAt: NOW };
    await writeChanges(
      { kind: 'customFlavor', id: 'custom-tea', values },
      buildStateChange('custom-tea', { favorite: true }),
    );
    expect([...widgets.thumbnails.values()]).toEqual([IMAGE_BYTES]);
  });

  test('is created only once', async () => {
    const { images, widgets, writeChanges } = await startUpdates();
    images.readImage.mockResolvedValue(IMAGE_BYTES);
    await writeChanges(ADD_PEACH);
    await writeChanges(ADD_LEMON);
    expect(widgets.writeThumbnail).toHaveBeenCalledTimes(2);
  });

  test('is added later if its download fails', async () => {
    const { device, images, widgets, writeChanges } = await startUpdates();
    await writeChanges(ADD_PEACH);
    expect(widgets.displayed.thumbnailNames).toEqual([]);
    images.readImage.mockResolvedValue(IMAGE_BYTES);
    device.setForeground(true);
    await waitForUpdate();
    expect(widgets.displayed.thumbnailNames).toHaveLength(1);
  });

  test('is removed when no widget shows its flavor', async () => {
    const { images, widgets, writeChanges } = await startUpdates();
    images.readImage.mockResolvedValue(IMAGE_BYTES);
    await writeChanges(ADD_PEACH);
    await writeChanges(buildStateChange('lipton-peach', null));
    expect(widgets.thumbnails.size).toBe(0);
  });
});
