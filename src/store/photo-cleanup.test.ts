import { startPhotoCleanup } from './photo-cleanup';
import { buildCustomFlavorChange, CUSTOM_ID } from '../../test/custom-flavors';
import { PHOTO_BYTES } from '../../test/fakes/photo-picker';
import { createTestRuntime } from '../../test/runtime';

async function createServicesWithPhotos() {
  const changes = [buildCustomFlavorChange({ photoFileNames: ['used.jpg'] })];
  const { services } = await createTestRuntime({ changes });
  await services.photos.writePhoto('used.jpg', PHOTO_BYTES);
  await services.photos.writePhoto('orphan.jpg', PHOTO_BYTES);
  return services;
}

async function listFileNamesAfterLaunch(services) {
  startPhotoCleanup(await createTestRuntime({ services }));
  await new Promise(setImmediate);
  return services.photos.listFileNames();
}

test('a launch removes the photos that no flavor refers to', async () => {
  const services = await createServicesWithPhotos();
  expect(await listFileNamesAfterLaunch(services)).toEqual(['used.jpg']);
});

test('a launch removes nothing while a record is unreadable', async () => {
  const services = await createServicesWithPhotos();
  const { entries } = services.storage;
  const recordKey = [...entries.keys()].find((key) => key.includes(CUSTOM_ID));
  entries.set(recordKey, '{');
  expect(await listFileNamesAfterLaunch(services)).toEqual(['used.jpg', 'orphan.jpg']);
});
