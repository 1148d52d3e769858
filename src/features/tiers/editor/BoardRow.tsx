import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import {
  getGridHeight,
  getLetterOffset,
  getSlot,
  GRID_LEFT,
  type Grid,
  type Point,
} from './board-geometry';
import { BoardTile, type RowPreview } from './BoardTile';
import type { DragValues } from './drag-values';
import type { TileActions } from './TileButton';
import type { DragHandlers } from './use-drag-controller';
import { useDragGesture } from './use-drag-gesture';
import { AppText } from '../../../components/AppText';
import { TierRow } from '../../../components/TierRow';
import type { FlavorRow } from '../../../domain/tier-list';
import { createStyles } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';

const NO_DROP_INDEX = -1;

interface BoardRowProps {
  row: FlavorRow;
  grid: Grid;
  /** The distance from the top of the board's content to the row's first tile. */
  gridTop: number;
  /** Tiles from this index on are not mounted, but the row has space for them. */
  tileLimit: number;
  /** Shown in the row, which has to be empty, until a drag starts. */
  hint: string | undefined;
  values: DragValues;
  handlers: DragHandlers;
  actions: TileActions;
}

/** A tier whose tiles can be dragged, and which previews the drop of one. */
export function BoardRow({
  row,
  grid,
  gridTop,
  tileLimit,
  hint,
  values,
  handlers,
  actions,
}: BoardRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { draggedId, target, scrollOffset, viewportHeight } = values;
  const { tier, flavors } = row;
  const flavorIds = flavors.map((flavor) => flavor.id);

  // A number, so that a change of target updates only the rows that it leaves and enters.
  const dropIndex = useDerivedValue(() => {
    const position = target.get();
    return position?.tier === tier ? position.index : NO_DROP_INDEX;
  });

  const preview = useDerivedValue<RowPreview>(() => {
    const id = draggedId.get();
    const slotIds = flavorIds.filter((flavorId) => flavorId !== id);
    if (id !== null && dropIndex.get() !== NO_DROP_INDEX) slotIds.splice(dropIndex.get(), 0, id);
    return { slotIds, size: { tileCount: flavorIds.length, slotCount: slotIds.length } };
  });

  const outlineStyle = useAnimatedStyle(() => ({
    opacity: dropIndex.get() === NO_DROP_INDEX ? 0 : 1,
  }));

  const letterStyle = useAnimatedStyle(() => {
    const top = gridTop - scrollOffset.get();
    const offset = getLetterOffset(grid, flavorIds.length, top, viewportHeight.get());
    return { transform: [{ translateY: offset }] };
  });

  const hintStyle = useAnimatedStyle(() => ({ opacity: draggedId.get() === null ? 1 : 0 }));

  const dropSlotStyle = useAnimatedStyle(() => {
    const { x, y, scale } = getSlot(grid, preview.get().size, Math.max(0, dropIndex.get()));
    return {
      opacity: dropIndex.get() === NO_DROP_INDEX ? 0 : 1,
      transform: [{ translateX: x }, { translateY: y }, { scale }],
    };
  });

  const gesture = useDragGesture(`drag-${tier}`, handlers, (point: Point) => {
    'worklet';
    const column = Math.floor(point.x / grid.pitch);
    const line = Math.floor(point.y / grid.pitch);
    const index = line * grid.columnCount + column;
    const flavorId = flavorIds[index];
    if (flavorId === undefined || column >= grid.columnCount) return null;
    const origin = {
      x: GRID_LEFT + column * grid.pitch,
      y: gridTop + line * grid.pitch - scrollOffset.get(),
    };
    return { flavorId, position: { tier, index }, origin };
  });

  return (
    <View>
      <TierRow tier={tier} tileSize={grid.tileSize} letterStyle={letterStyle}>
        <View style={styles.fill}>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={{ height: getGridHeight(grid, flavors.length) }}>
              <Animated.View
                testID={`drop-slot-${tier}`}
                style={[
                  styles.dropSlot,
                  { width: grid.tileSize, height: grid.tileSize },
                  dropSlotStyle,
                ]}
              />
              {hint !== undefined && (
                <Animated.View style={[styles.hint, hintStyle]}>
                  <AppText variant="secondary" isCentered maxFontSizeMultiplier={1.2}>
                    {hint}
                  </AppText>
                </Animated.View>
              )}
              {flavors.slice(0, tileLimit).map((flavor, index) => (
                <BoardTile
                  key={flavor.id}
                  flavor={flavor}
                  index={index}
                  location={t('tiers.location', { tier, position: index + 1 })}
                  grid={grid}
                  preview={preview}
                  draggedId={draggedId}
                  actions={actions}
                />
              ))}
            </View>
          </GestureDetector>
        </View>
      </TierRow>
      <Animated.View style={[StyleSheet.absoluteFill, styles.outline, outlineStyle]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  hint: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.md },
  dropSlot: {
    position: 'absolute',
    borderRadius: RADIUS.control - 2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  outline: {
    margin: -2,
    borderRadius: RADIUS.control + 2,
    borderWidth: 2,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
}));
