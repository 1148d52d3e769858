import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FlavorCard } from '../../components/FlavorCard';
import { FlavorRow } from '../../components/FlavorRow';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import type { Flavor } from '../../domain/flavor';
import { useOpenFlavor } from '../../navigation/routes';
import { useRuntime } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

const MIN_CARD_WIDTH = 160;
const SCROLL_DRAW_DISTANCE = 250;
const EMPTY_STATE_HEIGHT_RATIO = 0.6;

interface CatalogListProps {
  flavors: readonly Flavor[];
  view: 'cards' | 'rows';
  /** The list scrolls to the top when this changes. */
  criteriaKey: string;
  header: ReactElement | null;
  footer: ReactElement | null;
  emptyState: ReactElement;
}

export function CatalogList({
  flavors,
  view,
  criteriaKey,
  header,
  footer,
  emptyState,
}: CatalogListProps) {
  const { catalog } = useRuntime();
  const openFlavor = useOpenFlavor();
  const { width, height, fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<Flavor>>(null);
  const [isPulled, setIsPulled] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const cardColumnCount = Math.max(1, Math.floor(width / (MIN_CARD_WIDTH * fontScale)));
  const columnCount = view === 'cards' ? cardColumnCount : 1;

  useScrollToTop(listRef);
  const scrollToTop = useEffectEvent(() => {
    if (isScrolled) listRef.current?.scrollToTop();
  });
  useEffect(() => scrollToTop(), [criteriaKey]);

  function refreshCatalog() {
    setIsPulled(true);
    void catalog.refresh().then(() => setIsPulled(false));
  }

  function renderFlavor({ item, index }: ListRenderItemInfo<Flavor>) {
    if (view === 'rows') return <FlavorRow flavor={item} onPress={openFlavor} />;
    const column = index % columnCount;
    return (
      <View
        style={[
          styles.cell,
          column === 0 && styles.firstCell,
          column === columnCount - 1 && styles.lastCell,
        ]}
      >
        <FlavorCard flavor={item} onPress={openFlavor} style={styles.card} />
      </View>
    );
  }

  return (
    <FlashList
      key={`${view}-${columnCount}`}
      ref={listRef}
      data={flavors}
      numColumns={columnCount}
      keyExtractor={(flavor) => flavor.id}
      // Launch and typing render only what is visible; scrolling adds a buffer.
      drawDistance={isScrolled ? SCROLL_DRAW_DISTANCE : 0}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      renderItem={renderFlavor}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshing={isPulled}
      onRefresh={refreshCatalog}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <View style={{ minHeight: height * EMPTY_STATE_HEIGHT_RATIO }}>{emptyState}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  cell: { flex: 1, paddingHorizontal: SPACING.md / 2, paddingBottom: SPACING.md },
  firstCell: { paddingLeft: SPACING.lg },
  lastCell: { paddingRight: SPACING.lg },
  card: { flexGrow: 1 },
});
