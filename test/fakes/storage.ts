/** In-memory AsyncStorage. Tests read and edit `entries`, and set `isFull` to make writes fail. */
export function createFakeStorage({ maxValueLength = Infinity } = {}) {
  const storage = {
    entries: new Map(),
    isFull: false,
    getAllKeys: async () => [...storage.entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, storage.entries.get(key) ?? null]),
    async multiSet(entries) {
      if (storage.isFull || entries.some(([, value]) => value.length > maxValueLength)) {
        throw new Error('database or disk is full');
      }
      entries.forEach(([key, value]) => storage.entries.set(key, value));
    },
    multiRemove: async (keys) => keys.forEach((key) => storage.entries.delete(key)),
  };
  return storage;
}

export function createFakeTextFileStore() {
  const files = new Map();
  return {
    files,
    getItem: async (fileName) => files.get(fileName) ?? null,
    setItem: jest.fn(async (fileName, text) => void files.set(fileName, text)),
    removeItem: async (fileName) => void files.delete(fileName),
  };
}

export function createFakePhotoStore() {
  const files = new Map();
  return {
    files,
    getUri: (fileName) => `file:///photos/${fileName}`,
    listFileNames: async () => [...files.keys()],
    readPhoto: async (fileName) => files.get(fileName) ?? null,
    writePhoto: jest.fn(async (fileName, bytes) => void files.set(fileName, bytes)),
    removePhoto: async (fileName) => void files.delete(fileName),
  };
}
