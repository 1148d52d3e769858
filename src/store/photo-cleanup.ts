import type { Runtime } from './runtime';

export function startPhotoCleanup(_runtime: Runtime): () => void {
  return () => {};
}
