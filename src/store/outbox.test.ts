import { PENDING_OPERATIONS } from './outbox';
import { createFakeServices } from '../../test/fakes/services';
import { createTestRuntime } from '../../test/runtime';
import { ApiError } from '../services/api/api';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const buildPut = (flavorId, score = 5) => ({
  type: 'putRating',
  deviceKey: 'key',
  flavorId,
  score,
});

async function startOutbox(services = createFakeServices()) {
  const creation = createTestRuntime({ services });
  await jest.advanceTimersByTimeAsync(0);
  const { outbox, deviceValues } = await creation;
  const stop = outbox.start();
  await outbox.flush();
  const getPending = () => deviceValues.get(PENDING_OPERATIONS);
  return { services, api: services.api, outbox, stop, getPending };
}

/** Makes the next `putRating` hang, and returns the function that completes it. */
function suspendNextPut(api) {
  let resolveRequest;
  api.putRating.mockImplementationOnce(() => new Promise((resolve) => (resolveRequest = resolve)));
  return () => resolveRequest();
}

test.each([
  [{ type: 'putRating', deviceKey: 'key', flavorId: 'a', score: 0 }, ['key', 'a', 0]],
  [{ type: 'deleteRating', deviceKey: 'key', flavorId: 'a' }, ['key', 'a']],
  [{ type: 'deleteAllRatings', deviceKey: 'key' }, ['key']],
  [{ type: 'submitBarcode', deviceKey: 'key', code: '1', flavorId: 'a' }, ['key', '1', 'a']],
  [{ type: 'withdrawBarcode', deviceKey: 'key', code: '1' }, ['key', '1']],
  [{ type: 'deleteTierList', slug: 'slug', deleteToken: 'token' }, ['slug', 'token']],
])('sends $type once', async (operation, expectedArguments) => {
  const { api, outbox } = await startOutbox();
  outbox.enqueue([operation]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(api[operation.type].mock.calls).toEqual([expectedArguments]);
});

test('keeps only the newest operation for a flavor', async () => {
  const { api, outbox, getPending } = await startOutbox();
  api.isOffline = true;
  outbox.enqueue([buildPut('a', 1), buildPut('b')]);
  outbox.enqueue([buildPut('a', 2)]);
  expect(getPending()).toEqual([buildPut('b'), buildPut('a', 2)]);
});

test('sends one operation at a time', async () => {
  const { api, outbox } = await startOutbox();
  suspendNextPut(api);
  outbox.enqueue([buildPut('a')]);
  await jest.advanceTimersByTimeAsync(0);
  outbox.enqueue([buildPut('b')]);
  await jest.advanceTimersByTimeAsync(0);
  expect(api.putRating).toHaveBeenCalledTimes(1);
});

test('sends the replacement of an operation that is in flight', async () => {
  const { api, outbox } = await startOutbox();
  const completeRequest = suspendNextPut(api);
  outbox.enqueue([buildPut('a', 1)]);
  await jest.advanceTimersByTimeAsync(0);
  outbox.enqueue([buildPut('a', 2)]);
  completeRequest();
  await outbox.flush();
  expect(api.putRating).toHaveBeenLastCalledWith('key', 'a', 2);
});

test.each([
  [null, 1],
  [408, 1],
  [429, 1],
  [503, 1],
  [400, 0],
  [404, 0],
])('after status %s, %i operations remain', async (status, expectedCount) => {
  const { api, outbox, getPending } = await startOutbox();
  api.putRating.mockRejectedValue(new ApiError('failed', status));
  outbox.enqueue([buildPut('a')]);
  await outbox.flush();
  expect(getPending()).toHaveLength(expectedCount);
});

test('the retry delay doubles up to a minute', async () => {
  const { api, outbox } = await startOutbox();
  const startTime = Date.now();
  const attemptSeconds = [];
  api.putRating.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    throw new ApiError('Network Error', null);
  });
  outbox.enqueue([buildPut('a')]);
  await jest.advanceTimersByTimeAsync(200_000);
  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('pending operations survive a restart', async () => {
  const { services, api, outbox, stop } = await startOutbox();
  stop();
  outbox.enqueue([buildPut('a')]);
  await outbox.flush();
  expect(api.putRating).not.toHaveBeenCalled();
  await startOutbox(services);
  expect(api.putRating).toHaveBeenCalledTimes(1);
});

test('an operation is not sent until it is stored', async () => {
  const { services, api, outbox } = await startOutbox();
  services.storage.isFull = true;
  outbox.enqueue([buildPut('a')]);
  await outbox.flush();
  expect(api.putRating).not.toHaveBeenCalled();
  services.storage.isFull = false;
  await jest.advanceTimersByTimeAsync(2_000);
  expect(api.putRating).toHaveBeenCalledTimes(1);
});

test('a long queue is not rewritten for each operation', async () => {
  const { services, api, outbox } = await startOutbox();
  const multiSet = jest.spyOn(services.storage, 'multiSet');
  outbox.enqueue(Array.from({ length: 500 }, (_, index) => buildPut(`flavor-${index}`)));
  await outbox.flush();
  expect(api.putRating).toHaveBeenCalledTimes(500);
  expect(multiSet.mock.calls.length).toBeLessThan(20);
});

test('a refused opt-out stays pending', async () => {
  const { api, outbox, getPending } = await startOutbox();
  const optOut = { type: 'deleteAllRatings', deviceKey: 'key' };
  api.deleteAllRatings.mockRejectedValue(new ApiError('Forbidden', 403));
  outbox.enqueue([optOut]);
  await outbox.flush();
  expect(getPending()).toEqual([optOut]);
});
