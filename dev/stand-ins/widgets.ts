import type { Widgets } from '../../src/services/widgets';

export function createWidgets(): Widgets {
  return {};
}
