import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { FlavorImage } from '../../components/FlavorImage';
import { IconButton } from '../../components/IconButton';
import type { Flavor } from '../../domain/flavor';
import { useAppNavigation } from '../../navigation/routes';
import { createStyles } from '../../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';

const FADE_OFFSET_RATIO = 0.6;
const FADE_DURATION_MS = 150;
const PHOTO_PEEK = 40;

function useHeroHeight(): number {
  return Math.min(290, useWindowDimensions().height * 0.34);
}

/** The large picture. Several photos scroll sideways, with the next one peeking in. */
export function Hero({ flavor }: { flavor: Flavor }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const height = useHeroHeight() + top;

  if (flavor.photoFileNames.length < 2) {
    const paddingTop = flavor.photoFileNames.length === 0 ? top : 0;
    return <FlavorImage flavor={flavor} size={height} style={[styles.hero, { paddingTop }]} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.photos}
    >
      {flavor.photoFileNames.map((fileName) => (
        <FlavorImage
          key={fileName}
          flavor={{ ...flavor, photoFileNames: [fileName] }}
          size={height}
          style={[styles.hero, { width: width - PHOTO_PEEK }]}
        />
      ))}
    </ScrollView>
  );
}

interface DetailHeaderProps {
  title: string;
  scrollOffset: SharedValue<number>;
}

/** Back floats over the hero; a bar with the name fades in once most of the hero is gone. */
export function DetailHeader({ title, scrollOffset }: DetailHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const fadeOffset = useHeroHeight() * FADE_OFFSET_RATIO;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(scrollOffset.get() > fadeOffset ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  return (
    <View style={styles.header}>
      <Animated.View aria-hidden style={[styles.bar, { paddingTop: top + SPACING.xs }, fadeStyle]}>
        <View style={styles.title}>
          <AppText variant="section" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
        </View>
      </Animated.View>
      <IconButton
        icon="chevron-left"
        isRaised
        label={t('common.back')}
        onPress={navigation.goBack}
        style={[styles.back, { top: top + SPACING.xs }]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  hero: {
    width: '100%',
    borderRadius: 0,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  photos: { gap: SPACING.xs },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  bar: {
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  title: {
    height: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: 60,
    paddingRight: SPACING.lg,
  },
  back: { position: 'absolute', left: SPACING.md },
}));
