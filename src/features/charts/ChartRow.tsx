import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FlavorRow } from '../../components/FlavorRow';
import type { Flavor } from '../../domain/flavor';
import { useFormatter } from '../../i18n/hooks';
import { useOpenFlavor } from '../../navigation/routes';
import { useIsLargeText } from '../../theme/theme';
import { MEDAL_COLORS } from '../../theme/chart-colors';
import { RADIUS, SPACING } from '../../theme/tokens';

export interface ChartItem {
  rank: number;
  flavor: Flavor;
  /** Absent in Your Charts, whose rows show the user's own score. */
  community?: { average: number; count: number };
}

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

export function ChartRow({ item: { rank, flavor, community } }: { item: ChartItem }) {
  const { t } = useTranslation();
  const { formatScore } = useFormatter();
  const openFlavor = useOpenFlavor();
  const isLargeText = useIsLargeText();
  const rankLabel = t('charts.rank', { rank });
  const rowProps = { flavor, onPress: openFlavor, leading: <RankBadge rank={rank} /> };
  if (!community) return <FlavorRow {...rowProps} slotLabel={rankLabel} />;

  const average = formatScore(community.average);
  const countText = t('community.ratingCount', { count: community.count });
  return (
    <FlavorRow
      {...rowProps}
      slotLabel={`${rankLabel}, ${t('community.averageLabel', { average })}, ${countText}`}
      trailing={
        <View style={isLargeText ? styles.inlineAverage : styles.average}>
          <AppText variant="section">{average}</AppText>
          <AppText variant="caption" color="secondaryText">
            {countText}
          </AppText>
        </View>
      }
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
  inlineAverage: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
