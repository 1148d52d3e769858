import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import type { Grid, Point } from './board-geometry';
import type { DragValues } from './drag-values';
import { TileButton, type TileActions } from './TileButton';
import type { DragHandlers } from './use-drag-controller';
import { useDragGesture } from './use-drag-gesture';
import { AppText } from '../../../components/AppText';
import type { Flavor } from '../../../domain/flavor';
import { SPACING } from '../../../theme/tokens';

const STRIP_PADDING = SPACING.lg;

interface PoolTileProps {
  flavor: Flavor;
  grid: Grid;
  draggedId: DragValues['draggedId'];
  actions: TileActions;
}

function PoolTile({ flavor, grid, draggedId, actions }: PoolTileProps) {
  const { t } = useTranslation();
  const { id } = flavor;
  const dimmedStyle = useAnimatedStyle(() => ({ opacity: draggedId.get() === id ? 0.25 : 1 }));
  return (
    <Animated.View style={[{ width: grid.pitch, alignItems: 'flex-start' }, dimmedStyle]}>
      <TileButton
        flavor={flavor}
        size={grid.tileSize}
        location={t('tiers.pool.location')}
        actions={actions}
      />
    </Animated.View>
  );
}

interface PoolStripProps {
  flavors: readonly Flavor[];
  emptyMessage: string;
  /** The strip returns to its start when this changes. */
  resetKey: string;
  grid: Grid;
  values: DragValues;
  handlers: DragHandlers;
  actions: TileActions;
}

/** The pool's horizontally scrolling tiles. It has to be a direct child of the pool's panel. */
export function PoolStrip({
  flavors,
  emptyMessage,
  resetKey,
  grid,
  values,
  handlers,
  actions,
}: PoolStripProps) {
  const { draggedId, viewportHeight } = values;
  const listRef = useAnimatedRef<Animated.FlatList<Flavor>>();
  const stripTop = useSharedValue(0);
  const stripOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => stripOffset.set(event.contentOffset.x));
  const flavorIds = flavors.map((flavor) => flavor.id);
  const isEmpty = flavors.length === 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    stripOffset.set(0);
  }, [resetKey, isEmpty, listRef, stripOffset]);

  const gesture = useDragGesture('drag-pool', handlers, (point: Point) => {
    'worklet';
    const firstLeft = STRIP_PADDING - stripOffset.get();
    const index = Math.floor((point.x - firstLeft) / grid.pitch);
    const flavorId = flavorIds[index];
    if (flavorId === undefined) return null;
    const origin = { x: firstLeft + index * grid.pitch, y: viewportHeight.get() + stripTop.get() };
    return { flavorId, position: null, origin };
  });

  return (
    <View onLayout={({ nativeEvent }) => stripTop.set(nativeEvent.layout.y)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <Animated.FlatList
            ref={listRef}
            horizontal
            data={flavors}
            renderItem={({ item }) => (
              <PoolTile flavor={item} grid={grid} draggedId={draggedId} actions={actions} />
            )}
            getItemLayout={(_, index) => ({
              index,
              length: grid.pitch,
              offset: STRIP_PADDING + index * grid.pitch,
            })}
            windowSize={5}
            onScroll={trackScroll}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          />
        </View>
      </GestureDetector>
      {isEmpty && (
        <View style={[styles.content, styles.empty, { minHeight: grid.tileSize }]}>
          <AppText color="secondaryText" isCentered maxFontSizeMultiplier={1.5}>
            {emptyMessage}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: STRIP_PADDING },
  empty: { justifyContent: 'center' },
});
