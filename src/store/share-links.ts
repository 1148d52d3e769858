import type { Runtime } from './runtime';

/**
 * Queues the removal of the links `slugs` from the server and deletes their records. The outbox
 * retains each delete token until the server confirms.
 */
export function revokeShareLinks(
  { records, outbox }: Pick<Runtime, 'records' | 'outbox'>,
  slugs: readonly string[],
): void {
  const links = [...records.getState().shareLink].filter(([slug]) => slugs.includes(slug));
  outbox.enqueue(
    links.map(([slug, { deleteToken }]) => ({ type: 'deleteTierList', slug, deleteToken })),
  );
  records.write(links.map(([slug]) => ({ kind: 'shareLink', id: slug, values: null })));
}

export function startShareLinkCleanup(_runtime: Runtime): () => void {
  return () => {};
}
