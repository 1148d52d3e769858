import type { HostInstance } from 'react-native';

export type AppearanceSetting = 'system' | 'light' | 'dark';
export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';
export type Unsubscribe = () => void;

/** The operating system around the app. */
export interface Device {
  appVersion: string;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** The link that opened the app. Null from the second call on, so a retry starts at the tabs. */
  takeInitialUrl(): string | null;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** While subscribed, the newest listener receives Android's back button instead of navigation. */
  subscribeToBackButton(listener: () => void): Unsubscribe;
  /** Applies the setting to system UI, such as the keyboard. */
  setAppearance(appearance: AppearanceSetting): void;
  moveScreenReaderFocus(view: HostInstance): void;
  /** `timeoutMs`, extended for a user whose accessibility settings need more time to act. */
  getAccessibleTimeout(timeoutMs: number): Promise<number>;
  playHaptic(effect: HapticEffect): void;
  hideSplashScreen(): void;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface RandomSource {
  createUuid(): string;
  /** Uniform in [0, 1). */
  createFraction(): number;
}
