import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

const SETTLE_DELAY_MS = 600;

/** For a message that changes with each keystroke: speaks it once typing pauses. */
export function useSettledAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return;
    const announce = () => AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(announce, SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
