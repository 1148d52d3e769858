import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { RecommendationCard } from './RecommendationCard';
import { AppText } from '../../components/AppText';
import { Illustration } from '../../components/Illustration';
import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/Progress';
import { SectionHeader } from '../../components/SectionHeader';
import { MIN_RATING_COUNT, recommendFlavors, type RatedFlavor } from '../../domain/recommendations';
import { useFlavorIndex, useFlavorStates } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

function NoRecommendations({ ratingCount }: { ratingCount: number }) {
  const { t } = useTranslation();
  const needsRatings = ratingCount < MIN_RATING_COUNT;
  return (
    <Panel style={styles.notice}>
      <Illustration name="sparkles" size={44} />
      <View style={styles.noticeText}>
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
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
  },
  noticeText: { flex: 1, gap: 6 },
});
