import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type DerivedValue } from 'react-native-reanimated';

import { getSlot, type Grid, type RowSize } from './board-geometry';
import { SLIDE_ANIMATION, type DragValues } from './drag-values';
import { TileButton, type TileActions } from './TileButton';
import type { Flavor } from '../../../domain/flavor';

/** A row as it would be if the dragged tile were dropped now. */
export interface RowPreview {
  slotIds: string[];
  size: RowSize;
}

interface BoardTileProps {
  flavor: Flavor;
  index: number;
  location: string;
  grid: Grid;
  preview: DerivedValue<RowPreview>;
  draggedId: DragValues['draggedId'];
  actions: TileActions;
}

/** A placed tile, which slides to its slot in `preview`. A move renders only the shifted tiles. */
export const BoardTile = memo(function BoardTile({
  flavor,
  index,
  location,
  grid,
  preview,
  draggedId,
  actions,
}: BoardTileProps) {
  const { id } = flavor;
  const slotStyle = useAnimatedStyle(() => {
    const { slotIds, size } = preview.get();
    const previewIndex = slotIds.indexOf(id);
    // `preview` lacks a tile that was dragged out, and a new tile until the render after its mount.
    const { x, y, scale } =
      previewIndex === -1
        ? getSlot(grid, { tileCount: index + 1, slotCount: index + 1 }, index)
        : getSlot(grid, size, previewIndex);
    return {
      opacity: draggedId.get() === id ? 0 : 1,
      transform: [
        { translateX: withTiming(x, SLIDE_ANIMATION) },
        { translateY: withTiming(y, SLIDE_ANIMATION) },
        { scale: withTiming(scale, SLIDE_ANIMATION) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.tile, slotStyle]}>
      <TileButton flavor={flavor} size={grid.tileSize} location={location} actions={actions} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({ tile: { position: 'absolute' } });
