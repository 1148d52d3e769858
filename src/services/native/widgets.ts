import type { Widgets } from '../widgets';

export function createWidgets(): Widgets {
  return {};
}
