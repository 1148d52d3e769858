import type { Api } from './api/api';
import type { Camera } from './camera';
import type { Cloud } from './cloud';
import type { Clock, Device, RandomSource } from './device';
import type { FilePicker } from './file-picker';
import type { PhotoPicker } from './photo-picker';
import type { Sharing } from './sharing';
import type { ImageCache, KeyValueStorage, PhotoStore, TextFileStore } from './storage';
import type { TierImageRenderer } from './tier-image-renderer';
import type { Widgets } from './widgets';

/** Everything outside the app's JavaScript. Each entry point passes its implementations to App. */
export interface Services {
  api: Api;
  storage: KeyValueStorage;
  documentFiles: TextFileStore;
  /** Not part of device backups, and the system may clear it. */
  cacheFiles: TextFileStore;
  photos: PhotoStore;
  images: ImageCache;
  device: Device;
  clock: Clock;
  random: RandomSource;
  sharing: Sharing;
  camera: Camera;
  photoPicker: PhotoPicker;
  filePicker: FilePicker;
  tierImageRenderer: TierImageRenderer;
  cloud: Cloud;
  widgets: Widgets;
}
