import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { MAX_PHOTO_SIZE, PHOTO_QUALITY, type PhotoPicker } from '../photo-picker';

/**
 * Encodes the pixels alone, which drops the EXIF data and its location. `cachedUri` is the picker's
 * copy in the cache directory; it still has that data, so it is deleted.
 */
async function encodePhoto(cachedUri: string): Promise<string> {
  const bounds = { maxWidth: MAX_PHOTO_SIZE, maxHeight: MAX_PHOTO_SIZE };
  const image = await ImageManipulator.manipulate(cachedUri, bounds).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  const encodedFile = new File(uri);
  const base64 = await encodedFile.base64();
  encodedFile.delete();
  new File(cachedUri).delete();
  return base64;
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      const { assets } = await (source === 'camera'
        ? launchCameraAsync()
        : launchImageLibraryAsync({
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
          }));
      // Android's fallback document picker ignores `selectionLimit`.
      return Promise.all((assets ?? []).slice(0, maxCount).map(({ uri }) => encodePhoto(uri)));
    },
  };
}
