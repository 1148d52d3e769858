import { act, render, userEvent } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LoadedApp } from '../src/App';
import { createFakeServices } from './fakes/services';
import { createTestRuntime } from './runtime';
import { INTRODUCTION_SEEN } from '../src/store/preferences';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs the timers and promises of the next `durationMs`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on fake services and fake timers, opened by the deep link `path`. */
export async function renderApp({
  services = createFakeServices(),
  changes = [],
  path = '',
  isIntroductionSeen = true,
} = {}) {
  const runtime = await createTestRuntime({ services, changes });
  runtime.deviceValues.set(INTRODUCTION_SEEN, isIntroductionSeen);
  services.device.takeInitialUrl.mockReturnValueOnce(`sipdex://${path}`);
  const { unmount } = await render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <LoadedApp runtime={runtime} />
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  await advanceTime();
  const user = userEvent.setup({ advanceTimers: advanceTime });
  return { runtime, services, user, unmount };
}
