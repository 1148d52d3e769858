import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  scrollTo,
  useFrameCallback,
  useSharedValue,
  withTiming,
  type AnimatedRef,
} from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampValue,
  findRowIndex,
  findSlotIndex,
  getAutoScrollSpeed,
  getContentHeight,
  getGridTop,
  getSlot,
  GRID_LEFT,
  type Grid,
  type Point,
} from './board-geometry';
import { SLIDE_ANIMATION, type DragValues } from './drag-values';
import { TIERS } from '../../../domain/tier';
import type { TierPosition } from '../../../domain/tier-list';
import { useServices } from '../../../store/hooks';

/** A lifted tile changes its target, or scrolls the board, only after moving this far. */
const MIN_DRAG_DISTANCE = 12;

/** A tile from the pool crosses the bottom edge on its way up, which must not scroll the board. */
const AUTO_SCROLL_DELAY_MS = 200;

export interface DragSource {
  flavorId: string;
  /** Null for a tile of the pool. */
  position: TierPosition | null;
  origin: Point;
}

/** Worklets for a gesture to call. */
export interface DragHandlers {
  /** Returns false while another tile is being dragged. */
  startDrag: (source: DragSource) => boolean;
  updateDrag: (translation: Point) => void;
  endDrag: (isCanceled: boolean) => void;
}

interface DragOptions {
  values: DragValues;
  grid: Grid;
  /** The number of tiles in each tier. */
  tileCounts: number[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onMove: (flavorId: string, position: TierPosition | null) => void;
}

function isSamePosition(left: TierPosition | null, right: TierPosition | null): boolean {
  'worklet';
  return left?.tier === right?.tier && left?.index === right?.index;
}

/** Runs a drag on the UI thread. React renders when it starts and when it ends, not in between. */
export function useDragController({ values, grid, tileCounts, scrollRef, onMove }: DragOptions) {
  const { device } = useServices();
  const { draggedId, target, tileOrigin, elevation, scrollOffset, viewportHeight } = values;
  const activeSource = useSharedValue<DragSource | null>(null);
  const hasMoved = useSharedValue(false);
  const timeAtEdgeMs = useSharedValue(0);
  // An object, so that the effect below also runs when a start and an end render as one batch.
  const [lifted, setLifted] = useState<{ flavorId: string | null }>({ flavorId: null });

  const playTargetHaptic = () => device.playHaptic('selection');

  const handleLift = (flavorId: string) => {
    device.playHaptic('impact');
    // After a search in the pool, the keyboard leaves little or none of the board visible.
    Keyboard.dismiss();
    setLifted({ flavorId });
  };

  const handleDrop = (source: DragSource, position: TierPosition | null) => {
    if (!isSamePosition(source.position, position)) onMove(source.flavorId, position);
    setLifted({ flavorId: null });
  };

  const getRowLayout = (source: DragSource, rowIndex: number) => {
    'worklet';
    const tileCount = tileCounts[rowIndex] ?? 0;
    const isSourceRow = source.position?.tier === TIERS[rowIndex];
    return {
      size: { tileCount, slotCount: isSourceRow ? tileCount : tileCount + 1 },
      top: getGridTop(grid, tileCounts, rowIndex) - scrollOffset.get(),
    };
  };

  const findTarget = (source: DragSource): TierPosition | null => {
    'worklet';
    const x = tileOrigin.get().x + grid.tileSize / 2;
    const y = Math.max(0, tileOrigin.get().y + grid.tileSize / 2);
    if (y > viewportHeight.get()) return null;
    const rowIndex = findRowIndex(grid, tileCounts, y + scrollOffset.get());
    const { size, top } = getRowLayout(source, rowIndex);
    const index = findSlotIndex(grid, size, { x: x - GRID_LEFT, y: y - top });
    return { tier: TIERS[rowIndex] ?? 'F', index };
  };

  const updateTarget = (source: DragSource) => {
    'worklet';
    const position = findTarget(source);
    if (isSamePosition(position, target.get())) return;
    if (position?.tier !== target.get()?.tier) scheduleOnRN(playTargetHaptic);
    target.set(position);
  };

  const getRestingOrigin = (source: DragSource, position: TierPosition | null): Point => {
    'worklet';
    if (position === null) return source.position === null ? source.origin : tileOrigin.get();
    const { size, top } = getRowLayout(source, TIERS.indexOf(position.tier));
    const slot = getSlot(grid, size, position.index);
    return { x: GRID_LEFT + slot.x, y: top + slot.y };
  };

  const startDrag = (source: DragSource) => {
    'worklet';
    if (draggedId.get() !== null) return false;
    activeSource.set(source);
    hasMoved.set(false);
    timeAtEdgeMs.set(0);
    tileOrigin.set(source.origin);
    target.set(source.position);
    draggedId.set(source.flavorId);
    elevation.set(withTiming(1, SLIDE_ANIMATION));
    scheduleOnRN(handleLift, source.flavorId);
    return true;
  };

  const updateDrag = ({ x, y }: Point) => {
    'worklet';
    const source = activeSource.get();
    if (!source) return;
    tileOrigin.set({ x: source.origin.x + x, y: source.origin.y + y });
    if (Math.hypot(x, y) > MIN_DRAG_DISTANCE) hasMoved.set(true);
    if (hasMoved.get()) updateTarget(source);
  };

  const endDrag = (isCanceled: boolean) => {
    'worklet';
    const source = activeSource.get();
    if (!source) return;
    activeSource.set(null);
    const position = isCanceled ? source.position : target.get();
    target.set(position);
    const { x, y } = getRestingOrigin(source, position);
    tileOrigin.set(withTiming({ x, y }, SLIDE_ANIMATION));
    elevation.set(withTiming(0, SLIDE_ANIMATION, () => scheduleOnRN(handleDrop, source, position)));
  };

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const source = activeSource.get();
    if (!source || !hasMoved.get()) return;
    const speed = getAutoScrollSpeed(tileOrigin.get().y + grid.tileSize / 2, viewportHeight.get());
    const frameDurationMs = timeSincePreviousFrame ?? 0;
    timeAtEdgeMs.set(speed === 0 ? 0 : timeAtEdgeMs.get() + frameDurationMs);
    if (timeAtEdgeMs.get() < AUTO_SCROLL_DELAY_MS) return;
    const maxOffset = getContentHeight(grid, tileCounts) - viewportHeight.get();
    scrollOffset.set(clampValue(scrollOffset.get() + speed * frameDurationMs, 0, maxOffset));
    scrollTo(scrollRef, 0, scrollOffset.get(), false);
    updateTarget(source);
  }, false);

  // The preview ends after the rows have rendered the move, so that no tile jumps back meanwhile.
  useEffect(() => {
    autoScroll.setActive(lifted.flavorId !== null);
    if (lifted.flavorId !== null) return;
    draggedId.set(null);
    target.set(null);
  }, [lifted, autoScroll, draggedId, target]);

  const handlers: DragHandlers = { startDrag, updateDrag, endDrag };
  return { liftedId: lifted.flavorId, handlers };
}
