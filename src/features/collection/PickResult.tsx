import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { ScoreBadge, StatusIcons } from '../../components/Badges';
import { FlavorImage } from '../../components/FlavorImage';
import { Illustration } from '../../components/Illustration';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/use-announcement';
import { useFlavorSummary } from '../../components/use-flavor-summary';
import type { Flavor } from '../../domain/flavor';
import { useOpenFlavor } from '../../navigation/routes';
import { useServices } from '../../store/hooks';
import { RADIUS, SPACING } from '../../theme/tokens';

const MAX_IMAGE_SIZE = 300;

/** The picked flavor. On mount its picture springs in and a die rolls onto its corner. */
export function PickResult({ flavor }: { flavor: Flavor }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const openFlavor = useOpenFlavor();
  const { height } = useWindowDimensions();
  const { state, score, subtitle, label } = useFlavorSummary(flavor);
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  const entrance = useSharedValue(isMotionReduced ? 1 : 0);
  const lead = t('collection.pick.lead');
  useAnnouncement(`${lead} ${flavor.name}`);

  useEffect(() => {
    device.playHaptic('impact');
    opacity.set(withTiming(1, { duration: 220, reduceMotion: ReduceMotion.Never }));
    entrance.set(withSpring(1, { duration: 600, dampingRatio: 0.55 }));
  }, [device, entrance, opacity]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(entrance.get(), [0, 1], [0.7, 1]) },
      { rotate: `${interpolate(entrance.get(), [0, 1], [-10, 0])}deg` },
    ],
  }));
  const dieStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(entrance.get(), [0, 1], [-160, 0]) },
      { rotate: `${interpolate(entrance.get(), [0, 1], [-400, 12])}deg` },
    ],
  }));

  return (
    <Animated.View style={fadeStyle}>
      <Touchable
        label={`${lead} ${label}`}
        onPress={() => openFlavor(flavor)}
        style={styles.result}
      >
        <Animated.View style={[styles.picture, imageStyle]}>
          <FlavorImage
            flavor={flavor}
            size={Math.min(height * 0.33, MAX_IMAGE_SIZE)}
            style={styles.image}
          />
          <Animated.View style={[styles.die, dieStyle]}>
            <Illustration name="dice" size={64} />
          </Animated.View>
        </Animated.View>
        <AppText variant="label" color="primary" isCentered>
          {lead}
        </AppText>
        <AppText variant="title" isCentered>
          {flavor.name}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {subtitle}
        </AppText>
        <View style={styles.badges}>
          <StatusIcons state={state} />
          {score !== null && <ScoreBadge score={score} />}
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', gap: SPACING.xs },
  picture: { marginBottom: SPACING.lg },
  image: { borderRadius: RADIUS.sheet },
  die: { position: 'absolute', left: -18, bottom: -14 },
  badges: { minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
