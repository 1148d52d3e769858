import type { FilePicker } from '../../src/services/file-picker';

export function createFilePicker(): FilePicker {
  return {};
}
