import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChartItem } from './chart-items';
import { AppText } from '../../components/AppText';
import { ScoreBadge } from '../../components/Badges';
import { FlavorRow } from '../../components/FlavorRow';
import { Icon } from '../../components/Icon';
import { useFormatter } from '../../i18n/hooks';
import { useOpenFlavor } from '../../navigation/routes';
import { MEDAL_COLORS } from '../../theme/chart-colors';
import { useIsLargeText, useIsNarrowWindow } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

function RankBadge({ rank }: { rank: number }) {
  const backgroundColor = MEDAL_COLORS[rank - 1];
  return (
    <View style={[styles.rank, { backgroundColor }]}>
      <AppText
        variant="item"
        color={backgroundColor ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {rank}
      </AppText>
    </View>
  );
}

function CommunityScore({ score, ratingCount }: { score: number; ratingCount: number }) {
  const { t } = useTranslation();
  const { formatScore, formatNumber } = useFormatter();
  const isLargeText = useIsLargeText();
  // An icon replaces the word "ratings", to leave room for the name.
  const isCompact = useIsNarrowWindow();
  return (
    <View style={isLargeText ? styles.inlineAverage : styles.average}>
      <AppText variant="section">{formatScore(score)}</AppText>
      <View style={styles.count}>
        {isCompact && <Icon name="account-multiple" size={14} color="secondaryText" />}
        <AppText variant="caption" color="secondaryText">
          {isCompact
            ? formatNumber(ratingCount)
            : t('community.ratingCount', { count: ratingCount })}
        </AppText>
      </View>
    </View>
  );
}

export function ChartRow({ item: { rank, flavor, score, ratingCount } }: { item: ChartItem }) {
  const { t } = useTranslation();
  const { formatScore } = useFormatter();
  const openFlavor = useOpenFlavor();
  const labels: string[] = [t('charts.rank', { rank })];
  if (ratingCount !== null) {
    labels.push(
      t('community.averageLabel', { average: formatScore(score) }),
      t('community.ratingCount', { count: ratingCount }),
    );
  }
  return (
    <FlavorRow
      flavor={flavor}
      onPress={openFlavor}
      leading={<RankBadge rank={rank} />}
      trailing={
        ratingCount === null ? (
          <ScoreBadge score={score} />
        ) : (
          <CommunityScore score={score} ratingCount={ratingCount} />
        )
      }
      slotLabel={labels.join(', ')}
    />
  );
}

const styles = StyleSheet.create({
  rank: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  average: { alignItems: 'flex-end', gap: 2 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  inlineAverage: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
