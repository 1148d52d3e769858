import { getInitials } from './text';

test.each([
  ['Mango Loco Ultra', 'ML'],
  ['Limón (Lemon)', 'LL'],
  ["Lion's Lemonade", 'LL'],
  ['🥤 fizz', '🥤F'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
