/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Text files in one directory. An interrupted `setItem` leaves the previous content. */
export interface TextFileStore {
  getItem(fileName: string): Promise<string | null>;
  setItem(fileName: string, text: string): Promise<void>;
  removeItem(fileName: string): Promise<void>;
}

/** Photos of custom flavors, by file name: the directory's path changes with iOS updates. */
export interface PhotoStore {
  getUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** Resolves to null if the file does not exist. */
  readPhoto(fileName: string): Promise<Uint8Array | null>;
  writePhoto(fileName: string, bytes: Uint8Array): Promise<void>;
  removePhoto(fileName: string): Promise<void>;
}

/** The disk cache of the server's images, by absolute URL. */
export interface ImageCache {
  /** Resolves to whether the image is cached. */
  prefetchImage(url: string): Promise<boolean>;
  /** Downloads the image if it is not cached. Resolves to null if that fails. */
  readImage(url: string): Promise<Uint8Array | null>;
}
