export function PrivacySwitches() {
  return null;
}
