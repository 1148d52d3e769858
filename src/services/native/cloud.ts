import type { Cloud } from '../cloud';

export function createCloud(): Cloud {
  return {};
}
