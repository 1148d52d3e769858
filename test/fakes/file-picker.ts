/** A `FilePicker` that is cancelled until a test calls `selectFile`. */
export function createFakeFilePicker() {
  const pickFile = jest.fn(async () => null);
  return {
    pickFile,
    selectFile(bytes, overrides = {}) {
      const file = { name: 'backup.zip', byteCount: bytes.length, readBytes: async () => bytes };
      pickFile.mockResolvedValue({ ...file, ...overrides });
    },
  };
}
