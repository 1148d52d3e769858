import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';

import { createHttpApi } from '../api/http-api';
import type { Services } from '../services';
import { createCamera } from './camera';
import { createCloud } from './cloud';
import { createDevice } from './device';
import { createFilePicker } from './file-picker';
import { createPhotoPicker } from './photo-picker';
import { createSharing } from './sharing';
import { createImageCache, createPhotoStore, createTextFileStore } from './storage';
import { createTierImageRenderer } from './tier-image-renderer';
import { createWidgets } from './widgets';

export function createNativeServices(serverUrl: string): Services {
  return {
    api: createHttpApi(serverUrl),
    storage: AsyncStorage,
    documentFiles: createTextFileStore(Paths.document),
    cacheFiles: createTextFileStore(Paths.cache),
    photos: createPhotoStore(),
    images: createImageCache(),
    device: createDevice(),
    clock: Date,
    random: { createUuid: randomUUID, createFraction: Math.random },
    sharing: createSharing(),
    camera: createCamera(),
    photoPicker: createPhotoPicker(),
    filePicker: createFilePicker(),
    tierImageRenderer: createTierImageRenderer(),
    cloud: createCloud(),
    widgets: createWidgets(),
  };
}
