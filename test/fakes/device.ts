function subscribe(listeners, listener) {
  listeners.push(listener);
  return () => listeners.splice(listeners.indexOf(listener), 1);
}

/** A `Device` with `setForeground` and `pressBackButton` for tests to call. */
export function createFakeDevice() {
  const foregroundListeners = [];
  const backListeners = [];
  const device = {
    appVersion: '1.2.3',
    languageTags: ['en-GB'],
    getLanguageTags: () => device.languageTags,
    takeInitialUrl: jest.fn(() => null),
    subscribeToForeground: (listener) => subscribe(foregroundListeners, listener),
    subscribeToBackButton: (listener) => subscribe(backListeners, listener),
    setAppearance: jest.fn(),
    moveScreenReaderFocus: jest.fn(),
    getAccessibleTimeout: jest.fn(async (timeoutMs) => timeoutMs),
    playHaptic: jest.fn(),
    hideSplashScreen: jest.fn(),
    setForeground: (isForeground) =>
      [...foregroundListeners].forEach((listener) => listener(isForeground)),
    pressBackButton: () => backListeners.at(-1)?.(),
  };
  return device;
}
