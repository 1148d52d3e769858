export function CustomFlavorScreen() {
  return null;
}
