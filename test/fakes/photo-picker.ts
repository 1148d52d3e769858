export function createFakePhotoPicker() {
  return {};
}
