import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FlavorCard } from '../../components/FlavorCard';
import { Illustration } from '../../components/Illustration';
import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/Progress';
import { SectionHeader } from '../../components/SectionHeader';
import { TagIcon } from '../../components/TagPill';
import { getTagLabel } from '../../domain/flavor';
import {
  MIN_RATING_COUNT,
  recommendFlavors,
  type RatedFlavor,
  type Recommendation,
} from '../../domain/recommendations';
import { useLanguage } from '../../i18n/hooks';
import { useOpenFlavor } from '../../navigation/routes';
import { useFlavorIndex, useFlavorStates } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

const CARD_WIDTH = 196;
const MAX_CARD_SCALE = 1.5;

function RecommendationCard({ flavor, reasonTagId }: Recommendation) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openFlavor = useOpenFlavor();
  const { tagsById } = useFlavorIndex();
  const { fontScale } = useWindowDimensions();
  const reason = t('charts.reason', { tag: getTagLabel(tagsById, reasonTagId, language) });
  return (
    <FlavorCard
      flavor={flavor}
      onPress={openFlavor}
      imageHeight={104}
      slotLabel={reason}
      style={[styles.card, { width: CARD_WIDTH * Math.min(fontScale, MAX_CARD_SCALE) }]}
      footer={
        <View style={styles.reason}>
          <TagIcon tagId={reasonTagId} size={16} />
          <AppText variant="caption" color="primary" style={styles.fill}>
            {reason}
          </AppText>
        </View>
      }
    />
  );
}

function NoRecommendations({ ratingCount }: { ratingCount: number }) {
  const { t } = useTranslation();
  const needsRatings = ratingCount < MIN_RATING_COUNT;
  return (
    <Panel style={styles.notice}>
      <Illustration name="sparkles" size={44} />
      <View style={[styles.fill, styles.noticeText]}>
        <AppText variant="item">
          {t(needsRatings ? 'charts.needsRatings' : 'charts.noSuggestions')}
        </AppText>
        {needsRatings && <ProgressBar fraction={ratingCount / MIN_RATING_COUNT} />}
        <AppText variant="secondary">
          {needsRatings
            ? t('charts.ratingProgress', { count: ratingCount })
            : t('charts.noSuggestionsHint')}
        </AppText>
      </View>
    </Panel>
  );
}

export function Recommendations({ ratedFlavors }: { ratedFlavors: RatedFlavor[] }) {
  const { t } = useTranslation();
  const { flavors } = useFlavorIndex();
  const states = useFlavorStates();
  const recommendations = recommendFlavors(flavors, states, ratedFlavors);
  return (
    <View>
      <SectionHeader title={t('charts.forYou')} />
      {recommendations.length === 0 ? (
        <NoRecommendations ratingCount={ratedFlavors.length} />
      ) : (
        <FlatList
          horizontal
          data={recommendations}
          keyExtractor={({ flavor }) => flavor.id}
          renderItem={({ item }) => <RecommendationCard {...item} />}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  card: { flexGrow: 1 },
  reason: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: 2 },
  fill: { flex: 1 },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
  },
  noticeText: { gap: 6 },
});
