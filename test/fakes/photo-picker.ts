export const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
export const PHOTO_BASE64 = Buffer.from(PHOTO_BYTES).toString('base64');

/** Picks one photo each time. */
export function createFakePhotoPicker() {
  return { pickPhotos: jest.fn(async () => [PHOTO_BASE64]) };
}
