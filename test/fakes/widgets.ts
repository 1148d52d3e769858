export function createFakeWidgets() {
  return {};
}
