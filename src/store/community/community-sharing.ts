import type { Runtime } from '../runtime';

export function startCommunitySharing(_runtime: Runtime): () => void {
  return () => {};
}
