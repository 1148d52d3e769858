export function TasteProfileRow() {
  return null;
}
