export function TierConflict(_props: { tierListId: string }) {
  return null;
}
