export function TasteProfileScreen() {
  return null;
}
