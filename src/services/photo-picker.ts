export type PhotoSource = 'camera' | 'library';

/** The longer side of a stored photo, in pixels. */
export const MAX_PHOTO_SIZE = 1280;
export const PHOTO_QUALITY = 0.8;

export interface PhotoPicker {
  /**
   * Resolves to at most `maxCount` base64-encoded JPEGs, downscaled and without metadata, or to
   * none if the user cancels. The source `camera` requires the camera permission.
   */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]>;
}
