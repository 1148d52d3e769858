import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { Rarity } from '../../../domain/cards';
import { useServices } from '../../../store/hooks';

interface RevealEffects {
  /** How long the card trembles face down. */
  chargeMs: number;
  particleCount: number;
  ringCount: number;
  /** Of the rays that turn behind the card. */
  rayOpacity: number;
}

export const REVEAL_EFFECTS: Record<Rarity, RevealEffects> = {
  common: { chargeMs: 350, particleCount: 18, ringCount: 1, rayOpacity: 0.14 },
  rare: { chargeMs: 600, particleCount: 28, ringCount: 1, rayOpacity: 0.24 },
  epic: { chargeMs: 900, particleCount: 40, ringCount: 2, rayOpacity: 0.36 },
  legendary: { chargeMs: 1300, particleCount: 56, ringCount: 3, rayOpacity: 0.5 },
};

const ENTRANCE_MS = 380;
const FLIP_MS = 850;
const BURST_MS = 1700;
const IDLE_CYCLE_MS = 48_000;
const FADE_MS = 400;
const PULSE_INTERVAL_MS = 300;

/** The milliseconds from the mount until the card rests face up. */
export function getRevealDuration(rarity: Rarity): number {
  return ENTRANCE_MS + REVEAL_EFFECTS[rarity].chargeMs + FLIP_MS;
}

export type RevealAnimation = ReturnType<typeof useRevealAnimation>;

/**
 * Plays the reveal on mount, with its haptics. Each returned value runs from 0 to 1. Under
 * reduced motion the card starts face up and only `fade` changes.
 */
export function useRevealAnimation(rarity: Rarity) {
  const { device } = useServices();
  const isMotionReduced = useReducedMotion();
  const initialValue = isMotionReduced ? 1 : 0;
  const fade = useSharedValue(0);
  const entrance = useSharedValue(initialValue);
  const charge = useSharedValue(initialValue);
  const flip = useSharedValue(initialValue);
  const burst = useSharedValue(0);
  const idle = useSharedValue(0);

  useEffect(() => {
    fade.set(withTiming(1, { duration: FADE_MS, reduceMotion: ReduceMotion.Never }));
    if (isMotionReduced) {
      device.playHaptic('success');
      return;
    }

    const { chargeMs } = REVEAL_EFFECTS[rarity];
    const flipTime = ENTRANCE_MS + chargeMs;
    // The symmetric easing winds up, is edge-on at half time, and overshoots.
    const flipEasing = Easing.inOut(Easing.back(1.1));
    const burstTime = flipTime + FLIP_MS / 2;
    const runLinear = (duration: number) => withTiming(1, { duration, easing: Easing.linear });

    entrance.set(withSpring(1, { duration: ENTRANCE_MS, dampingRatio: 0.7 }));
    charge.set(withDelay(ENTRANCE_MS, runLinear(chargeMs)));
    flip.set(withDelay(flipTime, withTiming(1, { duration: FLIP_MS, easing: flipEasing })));
    burst.set(withDelay(burstTime, runLinear(BURST_MS)));
    idle.set(withRepeat(runLinear(IDLE_CYCLE_MS), -1));

    const pulses = Array.from({ length: Math.floor(chargeMs / PULSE_INTERVAL_MS) }, (_, index) =>
      setTimeout(() => device.playHaptic('impact'), ENTRANCE_MS + index * PULSE_INTERVAL_MS),
    );
    const timers = [...pulses, setTimeout(() => device.playHaptic('success'), burstTime)];
    return () => timers.forEach(clearTimeout);
  }, [rarity, isMotionReduced, device, fade, entrance, charge, flip, burst, idle]);

  return { isMotionReduced, fade, entrance, charge, flip, burst, idle };
}
