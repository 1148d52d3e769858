import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Point } from './board-geometry';
import type { DragHandlers, DragSource } from './use-drag-controller';

export const LONG_PRESS_MS = 250;

/**
 * The gesture of one area of tiles: a long press starts a drag, and an earlier swipe scrolls.
 * `findSource` is a worklet that returns the tile at a point of the area. The area has to stay
 * mounted as long as the board, because a gesture that unmounts would never end its drag.
 */
export function useDragGesture(
  testID: string,
  { startDrag, updateDrag, endDrag }: DragHandlers,
  findSource: (point: Point) => DragSource | null,
) {
  // In window coordinates, because auto-scroll moves the area under the finger.
  const pressPoint = useSharedValue<Point | null>(null);
  return usePanGesture({
    testID,
    activateAfterLongPress: LONG_PRESS_MS,
    maxPointers: 1,
    onActivate: ({ x, y, absoluteX, absoluteY }) => {
      'worklet';
      const source = findSource({ x, y });
      const hasStarted = source !== null && startDrag(source);
      pressPoint.set(hasStarted ? { x: absoluteX, y: absoluteY } : null);
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      'worklet';
      const start = pressPoint.get();
      if (start) updateDrag({ x: absoluteX - start.x, y: absoluteY - start.y });
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (pressPoint.get()) endDrag(canceled);
    },
  });
}
