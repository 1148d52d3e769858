import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { z } from 'zod';

import { CardFace } from './CardFace';
import { LockedCard } from './LockedCard';
import { useGoalText } from './use-goal-text';
import { AppText } from '../../../components/AppText';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Touchable } from '../../../components/Touchable';
import { CARD_SORTS, isUnlocked, sortCardEntries, type CardEntry } from '../../../domain/cards';
import { searchNames } from '../../../domain/search';
import { useLanguage } from '../../../i18n/hooks';
import { useAppNavigation } from '../../../navigation/routes';
import { defineDeviceValue } from '../../../store/device-values';
import { useDeviceValue } from '../../../store/hooks';
import { SPACING } from '../../../theme/tokens';
import { CatalogFallback } from '../CatalogFallback';
import { CollectionList } from '../CollectionList';

const CARD_SORT = defineDeviceValue('cardSort', z.enum(CARD_SORTS), 'progress');
const MIN_COLUMN_WIDTH = 118;
const MIN_COLUMN_COUNT = 2;
const GAP = 10;

function useGrid() {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(fontScale, 1))),
  );
  const cardWidth = (width - 2 * SPACING.lg - (columnCount - 1) * GAP) / columnCount;
  // The list divides its width into equal cells, so each column needs its own inset.
  const getInset = (index: number) =>
    SPACING.lg + (index % columnCount) * (cardWidth + GAP - width / columnCount);
  return { columnCount, cardWidth, getInset };
}

function CardsSkeleton() {
  const { columnCount, cardWidth } = useGrid();
  return (
    <Skeleton>
      <View style={styles.skeleton}>
        {Array.from({ length: 3 * columnCount }, (_, index) => (
          <SkeletonBlock key={index} style={{ width: Math.floor(cardWidth), aspectRatio: 0.72 }} />
        ))}
      </View>
    </Skeleton>
  );
}

export function CardsTab({ entries }: { entries: readonly CardEntry[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const getGoalText = useGoalText();
  const { columnCount, cardWidth, getInset } = useGrid();
  const [query, setQuery] = useState('');
  const [sort, setSort] = useDeviceValue(CARD_SORT);
  const unlockedCount = entries.filter(isUnlocked).length;

  /** Also the text that the search matches, so that it cannot reveal a locked card's title. */
  function getLabel(entry: CardEntry): string {
    const { card, currentCount, targetCount } = entry;
    const details = `${t(`cards.rarity.${card.rarity}`)}, ${getGoalText(entry)}`;
    return isUnlocked(entry)
      ? `${card.title[language]}, ${details}`
      : `${t('cards.locked')}, ${details}, ${t('cards.progress', { currentCount, targetCount })}`;
  }

  const sorted = sortCardEntries(entries, sort);
  return (
    <CollectionList
      items={query === '' ? sorted : searchNames(query, sorted, getLabel)}
      numColumns={columnCount}
      getItemType={(entry) => (isUnlocked(entry) ? 'unlocked' : 'locked')}
      renderItem={({ item, index }) => (
        <Touchable
          label={getLabel(item)}
          onPress={() => navigation.navigate('Card', { cardId: item.card.id })}
          style={[styles.cell, { width: cardWidth, marginLeft: getInset(index) }]}
        >
          {isUnlocked(item) ? (
            <CardFace card={item.card} width={cardWidth} isCompact />
          ) : (
            <LockedCard entry={item} width={cardWidth} isCompact />
          )}
        </Touchable>
      )}
      search={{ label: t('cards.search'), value: query, onChangeText: setQuery }}
      sort={{
        value: sort,
        values: CARD_SORTS,
        getLabel: (value) => t(`cards.sort.${value}`),
        onChange: setSort,
      }}
      header={
        <AppText variant="section" role="heading" style={styles.heading}>
          {t('cards.unlockedCount', { unlockedCount, totalCount: entries.length })}
        </AppText>
      }
      emptyState={
        <CatalogFallback
          illustration="cards"
          title={t('cards.none')}
          skeleton={<CardsSkeleton />}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingBottom: GAP },
  cell: { flexGrow: 1, marginBottom: GAP },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, padding: SPACING.lg },
});
