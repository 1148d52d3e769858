import type { PhotoPicker } from '../photo-picker';

export function createPhotoPicker(): PhotoPicker {
  return {};
}
