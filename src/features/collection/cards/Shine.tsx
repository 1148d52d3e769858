import { useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Layer } from './CardGraphics';
import { CARD_COLORS } from '../../../theme/card-colors';

/** The opacities across the band of light: a broad streak, then a narrow one. */
const SHINE_PROFILE = [0, 0.1, 0.45, 0.1, 0, 0.25, 0];
const SWEEP_MS = 850;
const PAUSE_MS = 2600;

interface ShineProps {
  width: number;
  /** From the mount to the first sweep. */
  delayMs: number;
  isRepeating?: boolean;
}

/** A band of light that sweeps across a card. Draws nothing under reduced motion. */
export function Shine({ width, delayMs, isRepeating = false }: ShineProps) {
  const id = useId();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isMotionReduced) return;
    const cycle = withSequence(
      withTiming(1, { duration: SWEEP_MS }),
      withDelay(PAUSE_MS, withTiming(0, { duration: 0 })),
    );
    progress.set(withDelay(delayMs, isRepeating ? withRepeat(cycle, -1) : cycle));
  }, [delayMs, isRepeating, isMotionReduced, progress]);

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(progress.get(), [0, 1], [-1.5 * width, 1.8 * width]) },
      { rotate: '20deg' },
    ],
  }));

  if (isMotionReduced) return null;
  return (
    <Animated.View style={[styles.shine, style]}>
      <Layer>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
            {SHINE_PROFILE.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (SHINE_PROFILE.length - 1)}
                stopColor={CARD_COLORS.light}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Layer>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  shine: { position: 'absolute', top: '-25%', bottom: '-25%', left: 0, width: '70%' },
});
