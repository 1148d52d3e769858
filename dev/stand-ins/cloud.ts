import type { Cloud } from '../../src/services/cloud';

export function createCloud(): Cloud {
  return {};
}
