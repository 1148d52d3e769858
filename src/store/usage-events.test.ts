import { STATS_ENABLED } from './preferences';
import { trackEvent } from './usage-events';
import { createTestRuntime } from '../../test/runtime';

test('no event is sent by default', async () => {
  const runtime = await createTestRuntime();
  trackEvent(runtime, 'flavor_rated');
  expect(runtime.services.api.recordEvent).not.toHaveBeenCalled();
});

test('an event carries only its name', async () => {
  const runtime = await createTestRuntime();
  runtime.deviceValues.set(STATS_ENABLED, true);
  trackEvent(runtime, 'flavor_rated');
  expect(runtime.services.api.recordEvent.mock.calls).toEqual([['flavor_rated']]);
});

test('a failed event is not sent again', async () => {
  const runtime = await createTestRuntime();
  const { api } = runtime.services;
  runtime.deviceValues.set(STATS_ENABLED, true);
  api.isOffline = true;
  trackEvent(runtime, 'flavor_rated');
  api.isOffline = false;
  trackEvent(runtime, 'app_opened');
  await runtime.outbox.flush();
  expect(api.recordEvent.mock.calls).toEqual([['flavor_rated'], ['app_opened']]);
});
