import type { Camera } from '../camera';

export function createCamera(): Camera {
  return {};
}
