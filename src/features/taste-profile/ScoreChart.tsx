import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { ProfileSection } from './ProfileSection';
import { AppText } from '../../components/AppText';
import type { RatedFlavor } from '../../domain/recommendations';
import { countRatingsByTier } from '../../domain/taste-profile';
import { useFormatter } from '../../i18n/hooks';
import { useColors } from '../../theme/theme';
import { SPACING, TIER_COLORS } from '../../theme/tokens';

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 4;
const CORNER_RADIUS = 8;

export function ScoreChart({ ratedFlavors }: { ratedFlavors: RatedFlavor[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const colors = useColors();
  const tierCounts = countRatingsByTier(ratedFlavors);
  const maxCount = Math.max(...tierCounts.map(({ count }) => count));
  return (
    <ProfileSection
      title={t('tasteProfile.distribution')}
      subtitle={t('tasteProfile.distributionHint')}
    >
      <View style={styles.columns}>
        {tierCounts.map(({ tier, count }) => {
          const height = MIN_BAR_HEIGHT + (count / maxCount) * MAX_BAR_HEIGHT;
          return (
            <View
              key={tier}
              accessible
              role="img"
              aria-label={`${t('flavor.tier', { tier })}: ${t('common.flavorCount', { count })}`}
              style={styles.column}
            >
              <AppText variant="badge" color="secondaryText" maxFontSizeMultiplier={1.4}>
                {formatNumber(count)}
              </AppText>
              <Svg width="100%" height={height}>
                <Rect
                  width="100%"
                  height={height}
                  rx={Math.min(CORNER_RADIUS, height / 2)}
                  fill={count === 0 ? colors.divider : TIER_COLORS[tier]}
                />
              </Svg>
              <AppText variant="item">{tier}</AppText>
            </View>
          );
        })}
      </View>
    </ProfileSection>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
