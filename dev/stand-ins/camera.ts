import type { Camera } from '../../src/services/camera';

export function createCamera(): Camera {
  return {};
}
