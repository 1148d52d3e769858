import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { Burst } from './Burst';
import { FlippingCard } from './FlippingCard';
import { REVEAL_EFFECTS, useRevealAnimation } from './use-reveal-animation';
import { AppText } from '../../../components/AppText';
import { OverlayTitle } from '../../../components/Overlay';
import { useAnnouncement } from '../../../components/use-announcement';
import type { CardEntry } from '../../../domain/cards';
import { useLanguage } from '../../../i18n/hooks';
import { RARITY_COLORS } from '../../../theme/card-colors';
import { useFullCardWidth } from '../cards/card-layout';
import { Glow } from '../cards/CardGraphics';
import { useGoalText } from '../cards/use-goal-text';

/** The unlock of one card: heading, light, card, burst and what earned it. Plays on mount. */
export function CardReveal({ entry, title }: { entry: CardEntry; title: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const goalText = useGoalText()(entry);
  const width = useFullCardWidth();
  const { card } = entry;
  const { accent } = RARITY_COLORS[card.rarity];
  const animation = useRevealAnimation(card.rarity);
  const { isMotionReduced, fade, charge, flip, idle } = animation;
  useAnnouncement(`${title} ${card.title[language]}, ${t(`cards.rarity.${card.rarity}`)}`);

  const glowStyle = useAnimatedStyle(() => ({
    opacity: fade.get() * interpolate(charge.get(), [0, 1], [0.25, 1]),
    transform: [{ scale: 0.55 + 0.15 * charge.get() + 0.3 * flip.get() }],
  }));
  const raysStyle = useAnimatedStyle(() => ({
    opacity: fade.get() * clamp(flip.get(), 0, 1),
    transform: [{ rotate: `${idle.get() * 360}deg` }, { scale: 0.5 + 0.5 * flip.get() }],
  }));
  const captionStyle = useAnimatedStyle(() => ({
    opacity: fade.get() * clamp(2 * flip.get() - 1, 0, 1),
  }));
  const lightSize = { width: width * 2.4, height: width * 2.4 };

  return (
    <>
      <OverlayTitle role="heading" style={styles.text}>
        <AppText variant="title" isCentered>
          {title}
        </AppText>
      </OverlayTitle>
      <View style={styles.center}>
        <Animated.View style={[styles.light, lightSize, glowStyle]}>
          <Glow color={accent} opacity={0.62} />
        </Animated.View>
        <Animated.View style={[styles.light, lightSize, raysStyle]}>
          <Glow color={accent} opacity={REVEAL_EFFECTS[card.rarity].rayOpacity} hasRays />
        </Animated.View>
        <FlippingCard card={card} width={width} animation={animation} />
        {!isMotionReduced && (
          <Burst rarity={card.rarity} radius={width} progress={animation.burst} />
        )}
      </View>
      <Animated.View style={captionStyle}>
        <AppText variant="label" isCentered>
          {goalText}
        </AppText>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { zIndex: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  light: { position: 'absolute', pointerEvents: 'none' },
});
