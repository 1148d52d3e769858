import { useSharedValue } from 'react-native-reanimated';

import type { Point } from './board-geometry';
import type { TierPosition } from '../../../domain/tier-list';

export const SLIDE_ANIMATION = { duration: 160 };

export type DragValues = ReturnType<typeof useDragValues>;

/** The state of a drag, on the UI thread. Points are relative to the board's viewport. */
export function useDragValues() {
  return {
    /** Set from the long press until React has rendered the result of the drop. */
    draggedId: useSharedValue<string | null>(null),
    /** Where the dragged tile would land. Null is the pool. */
    target: useSharedValue<TierPosition | null>(null),
    tileOrigin: useSharedValue<Point>({ x: 0, y: 0 }),
    /** 0 for a tile at rest, 1 for a lifted one. */
    elevation: useSharedValue(0),
    scrollOffset: useSharedValue(0),
    /** The pool starts where the viewport ends. */
    viewportHeight: useSharedValue(0),
  };
}
