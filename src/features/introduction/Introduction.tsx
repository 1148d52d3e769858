import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PrivacyPicture, RatingPicture, TierPicture } from './IntroductionPictures';
import { usePager } from './use-pager';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PrivacySwitches } from '../../components/PrivacySwitches';
import { useAnnouncement } from '../../components/use-announcement';
import { useAppNavigation } from '../../navigation/routes';
import { createStyles, useIsLargeText } from '../../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';

const PAGES = [
  { key: 'rate', Picture: RatingPicture },
  { key: 'rank', Picture: TierPicture },
  { key: 'privacy', Picture: PrivacyPicture },
] as const;

/** Below this window height, or with large text, pictures shrink and the last page has none. */
const COMPACT_HEIGHT = 700;

export function Introduction({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { pageIndex, showNextPage, pagerProps } = usePager(width);
  const isLastPage = pageIndex === PAGES.length - 1;
  const isCompact = useIsLargeText() || height < COMPACT_HEIGHT;
  const currentPage = PAGES[pageIndex];
  useAnnouncement(currentPage && t(`introduction.${currentPage.key}.title`));

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: Math.max(bottom, SPACING.lg) }]}>
      <View style={styles.header}>
        {!isLastPage && (
          <Button variant="text" isCompact label={t('introduction.skip')} onPress={onFinish} />
        )}
      </View>
      <ScrollView
        {...pagerProps}
        testID="pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pages}
      >
        {PAGES.map(({ key, Picture }, index) => (
          <ScrollView
            key={key}
            aria-hidden={index !== pageIndex}
            style={{ width }}
            contentContainerStyle={styles.page}
          >
            {(key !== 'privacy' || !isCompact) && (
              <View style={isCompact && styles.compactPicture}>
                <Picture />
              </View>
            )}
            <View style={styles.text}>
              <AppText variant="title" role="heading" isCentered>
                {t(`introduction.${key}.title`)}
              </AppText>
              <AppText color="secondaryText" isCentered style={styles.message}>
                {t(`introduction.${key}.message`)}
              </AppText>
            </View>
            {key === 'privacy' && (
              <View style={styles.switches}>
                <PrivacySwitches />
              </View>
            )}
          </ScrollView>
        ))}
      </ScrollView>
      <View
        accessible
        aria-label={t('introduction.page', { number: pageIndex + 1, total: PAGES.length })}
        style={styles.dots}
      >
        {PAGES.map(({ key }, index) => (
          <View key={key} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
      </View>
      <Button
        label={t(isLastPage ? 'introduction.start' : 'introduction.next')}
        onPress={isLastPage ? onFinish : showNextPage}
        style={styles.button}
      />
    </View>
  );
}

/** The replay from More. */
export function IntroductionScreen() {
  const navigation = useAppNavigation();
  return <Introduction onFinish={() => navigation.popTo('Tabs', { screen: 'Catalog' })} />;
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: TOUCH_TARGET, alignItems: 'flex-end', paddingHorizontal: SPACING.xs },
  pages: { height: '100%' },
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
  },
  compactPicture: { marginVertical: -30, transform: [{ scale: 0.75 }] },
  text: { gap: SPACING.sm, maxWidth: '100%', paddingHorizontal: SPACING.sm },
  message: { fontSize: 16, lineHeight: 23 },
  switches: { alignSelf: 'stretch' },
  dots: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.sm, padding: SPACING.lg },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  currentDot: { width: 24, backgroundColor: colors.primary },
  button: { marginHorizontal: SPACING.lg },
}));
