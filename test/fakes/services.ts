import { randomUUID } from 'node:crypto';

import { NOW } from '../builders';
import { buildSmallCatalog } from '../catalogs';
import { createFakeApi } from './api';
import { createFakeCamera } from './camera';
import { createFakeCloud } from './cloud';
import { createFakeDevice } from './device';
import { createFakeFilePicker } from './file-picker';
import { createFakePhotoPicker } from './photo-picker';
import { createFakePhotoStore, createFakeStorage, createFakeTextFileStore } from './storage';
import { createFakeTierImageRenderer } from './tier-image-renderer';
import { createFakeWidgets } from './widgets';

/** `Services` for one device. Loading a second runtime from the same object is a restart. */
export function createFakeServices({ catalog = buildSmallCatalog(), ...overrides } = {}) {
  const clock = { time: NOW, now: () => clock.time };
  return {
    api: createFakeApi(catalog),
    storage: createFakeStorage(),
    documentFiles: createFakeTextFileStore(),
    cacheFiles: createFakeTextFileStore(),
    photos: createFakePhotoStore(),
    images: { prefetchImage: jest.fn(async () => true), readImage: jest.fn(async () => null) },
    device: createFakeDevice(),
    clock,
    random: { createUuid: randomUUID, createFraction: jest.fn(() => 0) },
    sharing: {
      shareFile: jest.fn(async () => {}),
      removeSharedFiles: jest.fn(async () => {}),
      shareUrl: jest.fn(async () => {}),
    },
    camera: createFakeCamera(),
    photoPicker: createFakePhotoPicker(),
    filePicker: createFakeFilePicker(),
    tierImageRenderer: createFakeTierImageRenderer(),
    cloud: createFakeCloud(),
    widgets: createFakeWidgets(),
    ...overrides,
  };
}
