import type { Device } from '../../src/services/device';

/** Escape stands in for Android's back button, and the tab's visibility for the foreground. */
export function createDevice(): Device {
  const backListeners: (() => void)[] = [];
  document.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') backListeners.at(-1)?.();
  });

  return {
    appVersion: 'preview',
    getLanguageTags: () => [...navigator.languages],
    // In a browser, React Navigation reads the address bar instead.
    takeInitialUrl: () => null,
    subscribeToForeground(listener) {
      const notify = () => listener(document.visibilityState === 'visible');
      document.addEventListener('visibilitychange', notify);
      return () => document.removeEventListener('visibilitychange', notify);
    },
    subscribeToBackButton(listener) {
      backListeners.push(listener);
      return () => backListeners.splice(backListeners.indexOf(listener), 1);
    },
    setAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    moveScreenReaderFocus: () => {},
    getAccessibleTimeout: async (timeoutMs) => timeoutMs,
    playHaptic: () => {},
    hideSplashScreen: () => {},
  };
}
