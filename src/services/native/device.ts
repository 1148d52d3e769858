import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, Appearance, AppState, BackHandler } from 'react-native';

import type { Device, HapticEffect } from '../device';

const SCREEN_READER_TIMEOUT_MS = 60_000;

const HAPTIC_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function createDevice(): Device {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    takeInitialUrl() {
      // Unlike React Native's Linking, this includes a link that Siri opens just after launch.
      const url = getLinkingURL();
      clearInitialURL();
      return url;
    },
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
    subscribeToBackButton(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
    moveScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    async getAccessibleTimeout(timeoutMs) {
      const hasScreenReader = await AccessibilityInfo.isScreenReaderEnabled();
      // Only Android has a system setting; iOS returns the argument.
      return AccessibilityInfo.getRecommendedTimeoutMillis(
        hasScreenReader ? Math.max(timeoutMs, SCREEN_READER_TIMEOUT_MS) : timeoutMs,
      );
    },
    playHaptic: (effect) => void HAPTIC_EFFECTS[effect](),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
