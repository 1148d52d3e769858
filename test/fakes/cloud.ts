export function createFakeCloud() {
  return {};
}
