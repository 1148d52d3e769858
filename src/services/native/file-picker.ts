import { File } from 'expo-file-system';

import type { FilePicker } from '../file-picker';

export function createFilePicker(): FilePicker {
  return {
    async pickFile() {
      // No MIME filter: mail and chat apps save archives under several types.
      const { result: file } = await File.pickFileAsync();
      return file && { name: file.name, byteCount: file.size, readBytes: () => file.bytes() };
    },
  };
}
