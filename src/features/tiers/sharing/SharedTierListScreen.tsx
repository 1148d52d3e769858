export function SharedTierListScreen() {
  return null;
}
