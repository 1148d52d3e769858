import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef, useAnimatedScrollHandler } from 'react-native-reanimated';

import { BOARD_PADDING, BOARD_TOP_PADDING, createGrid, getGridTop } from './board-geometry';
import { BoardRow } from './BoardRow';
import { useDragValues } from './drag-values';
import { DraggedTile } from './DraggedTile';
import { Pool } from './Pool';
import type { TileActions } from './TileButton';
import { useDragController } from './use-drag-controller';
import { TIER_GAP } from '../../../components/TierRow';
import type { Flavor } from '../../../domain/flavor';
import { countFlavors, type FlavorRow } from '../../../domain/tier-list';
import { useFlavorIndex } from '../../../store/hooks';
import { useTileLimit } from '../use-tile-limit';

interface BoardProps {
  rows: FlavorRow[];
  poolFlavors: Flavor[];
  actions: TileActions;
  onAutoFill: () => void;
}

/** The scrolling tiers above the pool, and the drag between them. */
export function Board({ rows, poolFlavors, actions, onAutoFill }: BoardProps) {
  const { t } = useTranslation();
  const { flavorsById } = useFlavorIndex();
  const { width } = useWindowDimensions();
  const values = useDragValues();
  const { scrollOffset, viewportHeight } = values;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const grid = useMemo(() => createGrid(width), [width]);
  const tileCounts = useMemo(() => rows.map((row) => row.flavors.length), [rows]);
  const { liftedId, handlers } = useDragController({
    values,
    grid,
    tileCounts,
    scrollRef,
    onMove: actions.onMove,
  });
  const getTileLimit = useTileLimit(rows);
  const isUnstarted = countFlavors(rows) === 0 && poolFlavors.length > 0;
  const liftedFlavor = liftedId === null ? undefined : flavorsById.get(liftedId);

  return (
    <View style={styles.fill}>
      <Animated.ScrollView
        ref={scrollRef}
        testID="tier-board"
        onScroll={trackScroll}
        onLayout={({ nativeEvent }) => viewportHeight.set(nativeEvent.layout.height)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.fill}
        contentContainerStyle={styles.content}
      >
        {rows.map((row, rowIndex) => (
          <BoardRow
            key={row.tier}
            row={row}
            grid={grid}
            gridTop={getGridTop(grid, tileCounts, rowIndex)}
            tileLimit={getTileLimit(rowIndex)}
            hint={isUnstarted && rowIndex === 0 ? t('tiers.hint') : undefined}
            values={values}
            handlers={handlers}
            actions={actions}
          />
        ))}
      </Animated.ScrollView>
      <Pool
        rows={rows}
        flavors={poolFlavors}
        grid={grid}
        values={values}
        handlers={handlers}
        actions={actions}
        onAutoFill={onAutoFill}
      />
      {liftedFlavor && <DraggedTile flavor={liftedFlavor} size={grid.tileSize} values={values} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: TIER_GAP, padding: BOARD_PADDING, paddingTop: BOARD_TOP_PADDING },
});
