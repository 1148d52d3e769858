import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { getRevealDuration, type RevealAnimation } from './use-reveal-animation';
import mark from '../../../../assets/monochrome-icon.png';
import type { Rarity } from '../../../domain/cards';
import type { Card } from '../../../domain/catalog';
import { RARITY_COLORS } from '../../../theme/card-colors';
import { CardFace, CardFrame } from '../cards/CardFace';
import { Glow } from '../cards/CardGraphics';
import { Shine } from '../cards/Shine';

const RESTING_ANGLE = -3;
const SHAKE_COUNT = 7;
const SWAYS_PER_IDLE_CYCLE = 10;

function CardBack({ rarity, width }: { rarity: Rarity; width: number }) {
  const { accent } = RARITY_COLORS[rarity];
  return (
    <CardFrame rarity={rarity} width={width}>
      <Glow color={accent} opacity={0.3} radius={70} />
      <Glow color={accent} opacity={0.22} radius={95} hasRays />
      <View style={[styles.backInset, { borderColor: accent }]}>
        <Image
          source={mark}
          tintColor={accent}
          style={{ width: width * 0.8, height: width * 0.8 }}
        />
      </View>
    </CardFrame>
  );
}

interface FlippingCardProps {
  card: Card;
  width: number;
  animation: RevealAnimation;
}

/** Rises face down, trembles, flips over, and then sways and shines. */
export function FlippingCard({ card, width, animation }: FlippingCardProps) {
  const { isMotionReduced, fade, entrance, charge, flip, idle } = animation;

  const cardStyle = useAnimatedStyle(() => {
    const shake = Math.sin(charge.get() * SHAKE_COUNT * 2 * Math.PI) * charge.get() * 4;
    const sway = Math.sin(idle.get() * SWAYS_PER_IDLE_CYCLE * 2 * Math.PI) * flip.get();
    const flipAngle = 180 * flip.get();
    const scale = interpolate(flip.get(), [0, 0.6, 1], [0.92 - 0.1 * charge.get(), 1.12, 1]);
    return {
      opacity: fade.get(),
      transform: [
        { perspective: 900 },
        { translateY: (1 - entrance.get()) * width + sway * 4 },
        { scale },
        { rotateZ: `${shake + RESTING_ANGLE * flip.get()}deg` },
        // The sides swap while the card is edge-on, so that neither is ever mirrored.
        { rotateY: `${(flipAngle < 90 ? flipAngle : flipAngle - 180) + sway * 6}deg` },
      ],
    };
  });
  const frontStyle = useAnimatedStyle(() => ({ opacity: flip.get() < 0.5 ? 0 : 1 }));
  const backStyle = useAnimatedStyle(() => ({ opacity: flip.get() < 0.5 ? 1 : 0 }));

  return (
    // On iOS a view that rotates in depth cuts through its siblings unless it has its own parent.
    <View collapsable={false}>
      <Animated.View style={cardStyle}>
        <Animated.View testID="card-front" style={frontStyle}>
          <CardFace
            card={card}
            width={width}
            cover={<Shine width={width} delayMs={getRevealDuration(card.rarity)} isRepeating />}
          />
        </Animated.View>
        {!isMotionReduced && (
          <Animated.View
            aria-hidden
            testID="card-back"
            style={[StyleSheet.absoluteFill, backStyle]}
          >
            <CardBack rarity={card.rarity} width={width} />
          </Animated.View>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  backInset: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 10,
    borderRadius: 8,
    borderWidth: 1,
  },
});
