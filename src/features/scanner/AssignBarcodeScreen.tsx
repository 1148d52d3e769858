export function AssignBarcodeScreen() {
  return null;
}
