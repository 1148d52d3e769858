import { renderHook } from '@testing-library/react-native';

import { useTileLimit } from './use-tile-limit';
import { buildFlavorRows } from '../../../test/tier-lists';

test('the first render mounts one screen of tiles, and the second render all', async () => {
  const rows = buildFlavorRows({ S: 20, A: 60, B: 30 });
  const tileCountsByRender = [];
  await renderHook(() => {
    const getTileLimit = useTileLimit(rows);
    tileCountsByRender.push(
      rows.map(({ flavors }, rowIndex) => Math.min(flavors.length, getTileLimit(rowIndex))),
    );
  });
  expect(tileCountsByRender).toEqual([
    [20, 25, 0, 0, 0, 0],
    [20, 60, 30, 0, 0, 0],
  ]);
});
