export function FlavorOfTheDayScreen() {
  return null;
}
