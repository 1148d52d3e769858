import { startArtworkPrefetch } from './artwork-prefetch';
import { buildStateChange } from '../../test/builders';
import { createTestRuntime } from '../../test/runtime';

const PEACH_URL = 'https://sipdex.example/media/lipton-peach.webp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startWithWishlist() {
  const changes = [buildStateChange('lipton-peach', { wishlist: true })];
  const runtime = await createTestRuntime({ changes });
  startArtworkPrefetch(runtime);
  return runtime;
}

test("prefetches the artwork of the user's flavors once", async () => {
  const { catalog, services } = await startWithWishlist();
  await jest.runAllTimersAsync();
  await catalog.refresh();
  await jest.runAllTimersAsync();
  expect(services.images.prefetchImage.mock.calls).toEqual([[PEACH_URL]]);
});

test('repeats a failed prefetch after the next catalog refresh', async () => {
  const { catalog, services } = await startWithWishlist();
  services.images.prefetchImage.mockResolvedValueOnce(false);
  await jest.runAllTimersAsync();
  await catalog.refresh();
  await jest.runAllTimersAsync();
  expect(services.images.prefetchImage).toHaveBeenCalledTimes(2);
});
