import type { Runtime } from './runtime';

export function startShareLinkCleanup(_runtime: Runtime): () => void {
  return () => {};
}
