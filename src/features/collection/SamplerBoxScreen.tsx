export function SamplerBoxScreen() {
  return null;
}
