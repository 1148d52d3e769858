export function ShareButton(_props: { tierListId: string }) {
  return null;
}
