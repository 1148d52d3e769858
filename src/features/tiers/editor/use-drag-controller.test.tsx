import { act, cleanup, renderHook } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { scrollTo } from 'react-native-reanimated';

import { createGrid, getGridTop, GRID_LEFT } from './board-geometry';
import { useDragValues } from './drag-values';
import { useDragController } from './use-drag-controller';
import { advanceTime } from '../../../../test/render';
import { createTestRuntime } from '../../../../test/runtime';
import { RuntimeContext } from '../../../store/hooks';

// Reanimated's own `scrollTo` only warns under Jest.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  scrollTo: jest.fn(),
}));

const GRID = createGrid(390);
const TILE_COUNTS = [1, 1, 1, 1, 1, 40];
const VIEWPORT_HEIGHT = 400;
const POOL_TILE = { flavorId: 'peach', position: null, origin: { x: GRID_LEFT, y: 500 } };

/** The translations that take `POOL_TILE` to the start of tier A and to the board's bottom edge. */
const TO_TIER_A = { x: 0, y: getGridTop(GRID, TILE_COUNTS, 1) - POOL_TILE.origin.y };
const TO_BOTTOM_EDGE = { x: 0, y: VIEWPORT_HEIGHT - GRID.tileSize - POOL_TILE.origin.y };

async function liftPoolTile() {
  const runtime = await createTestRuntime();
  const onMove = jest.fn();
  const wrapper = ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  const { result } = await renderHook(
    () => {
      const values = useDragValues();
      const options = { values, grid: GRID, tileCounts: TILE_COUNTS, scrollRef: null, onMove };
      return { values, ...useDragController(options) };
    },
    { wrapper },
  );
  const { values, handlers } = result.current;
  values.viewportHeight.set(VIEWPORT_HEIGHT);
  await act(() => void handlers.startDrag(POOL_TILE));
  await advanceTime();
  return { handlers, onMove };
}

describe('a drag from the pool', () => {
  // Reanimated starts no frame loop while an earlier test's frame callback is still registered.
  afterEach(async () => {
    await cleanup();
    await advanceTime(100);
    scrollTo.mockClear();
  });

  test('a drop moves the flavor to the position under the tile', async () => {
    const { handlers, onMove } = await liftPoolTile();
    handlers.updateDrag(TO_TIER_A);
    handlers.endDrag(false);
    await advanceTime(500);
    expect(onMove.mock.calls).toEqual([['peach', { tier: 'A', index: 0 }]]);
  });

  test('a drag can start after a canceled one', async () => {
    const { handlers } = await liftPoolTile();
    handlers.endDrag(true);
    await advanceTime(500);
    expect(await act(() => handlers.startDrag(POOL_TILE))).toBe(true);
  });

  test('a second drag cannot start during the first', async () => {
    const { handlers } = await liftPoolTile();
    expect(handlers.startDrag({ ...POOL_TILE, flavorId: 'lemon' })).toBe(false);
  });

  test('a lift dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await liftPoolTile();
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('a tile that crosses the bottom edge does not scroll the board', async () => {
    const { handlers } = await liftPoolTile();
    handlers.updateDrag(TO_BOTTOM_EDGE);
    await advanceTime(100);
    handlers.updateDrag(TO_TIER_A);
    await advanceTime(500);
    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('a tile that stays at the bottom edge scrolls the board', async () => {
    const { handlers } = await liftPoolTile();
    handlers.updateDrag(TO_BOTTOM_EDGE);
    await advanceTime(500);
    const [, , verticalOffset] = scrollTo.mock.lastCall;
    expect(verticalOffset).toBeGreaterThan(50);
  });
});
