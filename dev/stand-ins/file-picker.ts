import type { FilePicker, PickedFile } from '../../src/services/file-picker';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export function createFilePicker(): FilePicker {
  return {
    pickFile: () =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
        input.oncancel = () => resolve(null);
        input.click();
      }),
  };
}
