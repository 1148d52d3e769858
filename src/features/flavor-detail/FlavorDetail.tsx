import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { AddToTierListButton } from './AddToTierListButton';
import { CommunityAverage } from './CommunityAverage';
import { CustomFlavorActions } from './CustomFlavorActions';
import { DetailHeader, Hero } from './DetailHeader';
import { NoteConflict } from './NoteConflict';
import { NoteField } from './NoteField';
import { RatingSheet } from './RatingSheet';
import { ScannedCodeNotice } from './ScannedCodeNotice';
import { ScorePanel } from './ScorePanel';
import { SimilarFlavors } from './SimilarFlavors';
import { StatusToggles } from './StatusToggles';
import { useFocusedInputScroll } from './use-focused-input-scroll';
import { AppText } from '../../components/AppText';
import { LabelBadge } from '../../components/Badges';
import { Button } from '../../components/Button';
import { BottomBar, Screen } from '../../components/Screen';
import { TagPill } from '../../components/TagPill';
import { useFlavorSummary } from '../../components/use-flavor-summary';
import type { Flavor } from '../../domain/flavor';
import { useRuntime } from '../../store/hooks';
import { addRecentlyViewed } from '../../store/preferences';
import { useIsNarrowWindow } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

interface FlavorDetailProps {
  flavor: Flavor;
  scannedCode: string | undefined;
  isRatingInitially: boolean;
}

export function FlavorDetail({ flavor, scannedCode, isRatingInitially }: FlavorDetailProps) {
  const { t } = useTranslation();
  const { deviceValues } = useRuntime();
  const { state, score, marker, subtitle } = useFlavorSummary(flavor);
  const [isRating, setIsRating] = useState(isRatingInitially);
  const isNarrow = useIsNarrowWindow();
  const focusedInputScrollProps = useFocusedInputScroll();
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  useEffect(() => addRecentlyViewed(deviceValues, flavor.id), [deviceValues, flavor.id]);

  return (
    <Screen>
      <DetailHeader title={flavor.name} scrollOffset={scrollOffset} />
      <Animated.ScrollView
        {...focusedInputScrollProps}
        onScroll={trackScroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <Hero flavor={flavor} />
        <View style={styles.content}>
          <View style={styles.heading}>
            <View style={styles.wrappingRow}>
              <AppText variant="item" color="primary">
                {subtitle}
              </AppText>
              {marker !== null && <LabelBadge label={marker} />}
            </View>
            <AppText variant="title" role="heading">
              {flavor.name}
            </AppText>
          </View>
          {flavor.tags.length > 0 && (
            <View style={styles.wrappingRow}>
              {flavor.tags.map((tagId) => (
                <TagPill key={tagId} tagId={tagId} />
              ))}
            </View>
          )}
          {scannedCode !== undefined && <ScannedCodeNotice code={scannedCode} />}
          <View style={styles.panels}>
            <ScorePanel score={score} triedAt={state.triedAt} />
            {!flavor.isCustom && <CommunityAverage flavorId={flavor.id} />}
          </View>
          <StatusToggles flavorId={flavor.id} />
          <NoteConflict flavorId={flavor.id}>
            <NoteField flavorId={flavor.id} />
          </NoteConflict>
          {flavor.isCustom && <CustomFlavorActions flavor={flavor} />}
        </View>
        <SimilarFlavors flavor={flavor} />
      </Animated.ScrollView>
      <BottomBar>
        <AddToTierListButton flavor={flavor} />
        <Button
          icon={isNarrow ? undefined : 'thumb-up'}
          label={t(score === null ? 'flavor.rate' : 'flavor.editRating')}
          onPress={() => setIsRating(true)}
        />
      </BottomBar>
      {isRating && <RatingSheet flavor={flavor} onClose={() => setIsRating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { paddingBottom: SPACING.lg },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xs },
  heading: { gap: 2 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  panels: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
