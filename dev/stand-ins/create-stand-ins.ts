import { createHttpApi } from '../../src/services/api/http-api';
import type { Services } from '../../src/services/services';
import { getOption } from '../options';
import { createCamera } from './camera';
import { createCloud } from './cloud';
import { createDevice } from './device';
import { createFilePicker } from './file-picker';
import { fixedCatalogApi } from './fixed-catalog-api';
import { createPhotoPicker } from './photo-picker';
import { createSharing } from './sharing';
import {
  createImageCache,
  createKeyValueStorage,
  createTextFileStore,
  loadPhotoStore,
} from './storage';
import { createTierImageRenderer } from './tier-image-renderer';
import { createWidgets } from './widgets';

export async function createStandIns(): Promise<Services> {
  const serverUrl = getOption('server') ?? `http://${location.hostname}:8080`;
  const httpApi = createHttpApi(serverUrl);
  return {
    api: getOption('catalog') === 'fixed' ? { ...httpApi, ...fixedCatalogApi } : httpApi,
    storage: createKeyValueStorage(),
    documentFiles: createTextFileStore('documents'),
    cacheFiles: createTextFileStore('cache'),
    photos: await loadPhotoStore(),
    images: createImageCache(),
    device: createDevice(),
    clock: Date,
    random: {
      // crypto.randomUUID is missing on a plain HTTP address in the local network.
      createUuid: () => URL.createObjectURL(new Blob()).slice(-36),
      createFraction: Math.random,
    },
    sharing: createSharing(),
    camera: createCamera(),
    photoPicker: createPhotoPicker(),
    filePicker: createFilePicker(),
    tierImageRenderer: createTierImageRenderer(),
    cloud: createCloud(),
    widgets: createWidgets(),
  };
}
