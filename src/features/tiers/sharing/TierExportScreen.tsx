export function TierExportScreen() {
  return null;
}
