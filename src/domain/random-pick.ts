/**
 * Chooses uniformly among `candidates` by `fraction` in [0, 1). `lastId` is excluded unless it is
 * the only candidate. Returns null without candidates.
 */
export function pickRandom<Item extends { id: string }>(
  candidates: readonly Item[],
  lastId: string | null,
  fraction: number,
): Item | null {
  const eligible =
    candidates.length > 1 ? candidates.filter(({ id }) => id !== lastId) : candidates;
  return eligible[Math.floor(fraction * eligible.length)] ?? null;
}
