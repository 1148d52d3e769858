import { MAX_PHOTO_SIZE, PHOTO_QUALITY, type PhotoPicker } from '../../src/services/photo-picker';

function chooseImageFiles(isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: isMultiple });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

async function encodePhoto(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIZE / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width * scale;
  canvas.height = bitmap.height * scale;
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_QUALITY).replace(/^.*,/, '');
}

/** The browser's file chooser stands in for both the camera and the library. */
export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      const files = await chooseImageFiles(source === 'library');
      return Promise.all(files.slice(0, maxCount).map(encodePhoto));
    },
  };
}
