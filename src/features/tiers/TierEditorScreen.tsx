export function TierEditorScreen() {
  return null;
}
