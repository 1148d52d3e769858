import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { ImageCache, PhotoStore, TextFileStore } from '../storage';

async function writeAtomically(directory: Directory, name: string, content: string | Uint8Array) {
  directory.create({ idempotent: true, intermediates: true });
  const temporaryFile = new File(directory, `${name}.tmp`);
  await temporaryFile.write(content);
  await temporaryFile.move(new File(directory, name), { overwrite: true });
}

async function removeFile(directory: Directory, name: string) {
  const file = new File(directory, name);
  if (file.exists) file.delete();
}

export function createTextFileStore(directory: Directory): TextFileStore {
  return {
    async getItem(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.text() : null;
    },
    setItem: (fileName, text) => writeAtomically(directory, fileName, text),
    removeItem: (fileName) => removeFile(directory, fileName),
  };
}

export function createPhotoStore(): PhotoStore {
  const directory = new Directory(Paths.document, 'photos');
  return {
    getUri: (fileName) => new File(directory, fileName).uri,
    listFileNames: async () => (directory.exists ? directory.list().map((file) => file.name) : []),
    async readPhoto(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.bytes() : null;
    },
    writePhoto: (fileName, bytes) => writeAtomically(directory, fileName, bytes),
    removePhoto: (fileName) => removeFile(directory, fileName),
  };
}

export function createImageCache(): ImageCache {
  return {
    prefetchImage: (url) => Image.prefetch(url, 'disk'),
    async readImage(url) {
      await Image.prefetch(url, 'disk');
      const path = await Image.getCachePathAsync(url);
      return path === null ? null : new File(`file://${path}`).bytes();
    },
  };
}
