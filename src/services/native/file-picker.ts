import type { FilePicker } from '../file-picker';

export function createFilePicker(): FilePicker {
  return {};
}
