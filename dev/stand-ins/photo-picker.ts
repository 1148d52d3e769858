import type { PhotoPicker } from '../../src/services/photo-picker';

export function createPhotoPicker(): PhotoPicker {
  return {};
}
