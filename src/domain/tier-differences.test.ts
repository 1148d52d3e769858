import { getDifferingRows } from './tier-differences';
import { buildRows } from '../../test/devices';

test.each([
  [
    'a flavor in another tier',
    [{ S: ['a', 'b'] }, { S: ['b'], F: ['a'] }],
    [[{ tier: 'S', flavorIds: ['a'] }], [{ tier: 'F', flavorIds: ['a'] }]],
  ],
  [
    'an inserted flavor, without its neighbors',
    [{ S: ['a', 'b'] }, { S: ['c', 'a', 'b'] }],
    [[], [{ tier: 'S', flavorIds: ['c'] }]],
  ],
  [
    'flavors in another order',
    [{ S: ['a', 'b', 'c'] }, { S: ['b', 'a', 'c'] }],
    [[{ tier: 'S', flavorIds: ['a', 'b'] }], [{ tier: 'S', flavorIds: ['b', 'a'] }]],
  ],
])('reports %s', (_name, versions, expected) => {
  expect(getDifferingRows(versions.map(buildRows))).toEqual(expected);
});
