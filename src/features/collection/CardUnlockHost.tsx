export function CardUnlockHost() {
  return null;
}
