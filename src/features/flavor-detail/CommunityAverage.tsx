export function CommunityAverage(_props: { flavorId: string }) {
  return null;
}
