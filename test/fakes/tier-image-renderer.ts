export function createFakeTierImageRenderer() {
  return {};
}
