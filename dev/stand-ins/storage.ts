import * as idb from 'idb-keyval';

import type {
  ImageCache,
  KeyValueStorage,
  PhotoStore,
  TextFileStore,
} from '../../src/services/storage';
import { getDeviceName, getOption } from '../options';

function openStore(name: string) {
  return idb.createStore(`${getDeviceName()}-${name}`, 'entries');
}

/** Rejects if the `storage` option names `failure`. */
async function simulateFailure(failure: 'full' | 'unreadable') {
  if (getOption('storage') === failure) throw new Error(`storage is ${failure}`);
}

export function createKeyValueStorage(): KeyValueStorage {
  const store = openStore('storage');
  return {
    getAllKeys: () => simulateFailure('unreadable').then(() => idb.keys<string>(store)),
    async multiGet(keys) {
      const values = await idb.getMany<string | undefined>([...keys], store);
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => simulateFailure('full').then(() => idb.setMany(entries, store)),
    multiRemove: (keys) => idb.delMany([...keys], store),
  };
}

export function createTextFileStore(directoryName: string): TextFileStore {
  const store = openStore(directoryName);
  return {
    getItem: async (fileName) => (await idb.get<string>(fileName, store)) ?? null,
    setItem: (fileName, text) => idb.set(fileName, text, store),
    removeItem: (fileName) => idb.del(fileName, store),
  };
}

export async function loadPhotoStore(): Promise<PhotoStore> {
  const store = openStore('photos');
  const createUri = (bytes: Uint8Array) => URL.createObjectURL(new Blob([bytes.slice()]));
  const photos = await idb.entries<string, Uint8Array>(store);
  const uris = new Map(photos.map(([fileName, bytes]) => [fileName, createUri(bytes)]));
  return {
    getUri: (fileName) => uris.get(fileName) ?? 'data:,',
    listFileNames: () => idb.keys<string>(store),
    readPhoto: async (fileName) => (await idb.get<Uint8Array>(fileName, store)) ?? null,
    async writePhoto(fileName, bytes) {
      await idb.set(fileName, bytes, store);
      uris.set(fileName, createUri(bytes));
    },
    async removePhoto(fileName) {
      await idb.del(fileName, store);
      uris.delete(fileName);
    },
  };
}

/** The browser's HTTP cache holds the images. */
export function createImageCache(): ImageCache {
  async function readImage(url: string) {
    const response = await fetch(url).catch(() => null);
    return response?.ok ? new Uint8Array(await response.arrayBuffer()) : null;
  }
  return {
    readImage,
    prefetchImage: async (url) => (await readImage(url)) !== null,
  };
}
