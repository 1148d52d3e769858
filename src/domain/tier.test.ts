import { getTierForScore } from './tier';

test.each([
  [10, 'S'],
  [9.5, 'S'],
  [9, 'S'],
  [8.9, 'A'],
  [7.5, 'A'],
  [7.4, 'B'],
  [6, 'B'],
  [5.9, 'C'],
  [4.5, 'C'],
  [4.4, 'D'],
  [3, 'D'],
  [2.9, 'F'],
  [0, 'F'],
])('a score of %d is tier %s', (score, expected) => {
  expect(getTierForScore(score)).toBe(expected);
});
