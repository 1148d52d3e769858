import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { REVEAL_EFFECTS } from './use-reveal-animation';
import type { Rarity } from '../../../domain/cards';
import { CARD_COLORS, RARITY_COLORS } from '../../../theme/card-colors';
import { Glow } from '../cards/CardGraphics';
import { RARITY_SYMBOLS, SYMBOL_VIEW_BOX } from '../cards/RarityLabel';

/** Successive multiples spread evenly around a circle, whatever their number. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

interface BurstProps {
  rarity: Rarity;
  radius: number;
  /** Linear from 0 to 1; nothing is visible at either end. */
  progress: SharedValue<number>;
}

/** Alternately the rarity's symbol, which falls, and a soda bubble, which rises. */
function Particle({ rarity, radius, progress, index }: BurstProps & { index: number }) {
  const { particles } = RARITY_COLORS[rarity];
  const color = particles[index % particles.length];
  const isBubble = index % 5 < 2;
  const size = 10 + ((index * 7) % 17);
  const distance = radius * (0.55 + ((index * 5) % 11) / 16);
  const endX = Math.cos(index * GOLDEN_ANGLE) * distance * 0.8;
  const endY = Math.sin(index * GOLDEN_ANGLE) * distance * 1.1;
  const drift = radius * (isBubble ? -0.45 : 0.35);
  const spin = isBubble ? 0 : 140 * ((index % 7) - 3);

  const style = useAnimatedStyle(() => {
    const time = progress.get();
    const travel = 1 - (1 - time) ** 5;
    return {
      opacity: interpolate(time, [0, 0.02, 0.65, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: endX * travel },
        { translateY: endY * travel + drift * time ** 2 },
        { rotate: `${spin * time}deg` },
        { scale: interpolate(time, [0, 0.12, 1], [0.3, 1.2, 0.6]) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.centered, style]}>
      <Svg width={size} height={size} viewBox={SYMBOL_VIEW_BOX}>
        {isBubble ? (
          <>
            <Circle
              cx={12}
              cy={12}
              r={10.5}
              fill={color}
              fillOpacity={0.18}
              stroke={color}
              strokeWidth={1.6}
            />
            <Circle cx={8.5} cy={8} r={2.2} fill={CARD_COLORS.light} />
          </>
        ) : (
          <Path d={RARITY_SYMBOLS[rarity]} fill={color} />
        )}
      </Svg>
    </Animated.View>
  );
}

function Ring({ rarity, radius, progress, index }: BurstProps & { index: number }) {
  const style = useAnimatedStyle(() => {
    const time = clamp((progress.get() - index * 0.08) / 0.45, 0, 1);
    return {
      opacity: interpolate(time, [0, 0.05, 1], [0, 0.9, 0]),
      transform: [{ scale: 0.3 + 1.3 * (1 - (1 - time) ** 3) }],
    };
  });
  const shape = { width: 2 * radius, height: 2 * radius, borderRadius: radius };
  const borderColor = RARITY_COLORS[rarity].accent;
  return <Animated.View style={[styles.centered, styles.ring, shape, { borderColor }, style]} />;
}

/** A flash, shock waves and particles from the center of the parent; more for a rarer card. */
export function Burst(props: BurstProps) {
  const { rarity, radius, progress } = props;
  const { particleCount, ringCount } = REVEAL_EFFECTS[rarity];
  const flashStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.03, 0.22, 1], [0, 1, 0, 0]),
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.burst]}>
      <Animated.View
        style={[styles.centered, { width: 2 * radius, height: 2 * radius }, flashStyle]}
      >
        <Glow color={CARD_COLORS.light} opacity={0.9} />
      </Animated.View>
      {Array.from({ length: ringCount }, (_, index) => (
        <Ring key={index} index={index} {...props} />
      ))}
      {Array.from({ length: particleCount }, (_, index) => (
        <Particle key={index} index={index} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  burst: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  centered: { position: 'absolute' },
  ring: { borderWidth: 3 },
});
