import type { Runtime } from './runtime';

export function startWidgetUpdates(_runtime: Runtime): () => void {
  return () => {};
}
