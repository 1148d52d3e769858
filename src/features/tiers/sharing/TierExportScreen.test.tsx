import { screen } from '@testing-library/react-native';

import { PICTURE_TIMEOUT_MS } from './use-tier-image';
import { buildStarterCatalog } from '../../../../test/catalogs';
import { buildCreation } from '../../../../test/devices';
import { createFakeServices } from '../../../../test/fakes/services';
import { advanceTime, renderApp } from '../../../../test/render';
import { buildSummerListChange, LIST_ID } from '../../../../test/tier-lists';

async function openExport({
  services = createFakeServices(),
  changes = [buildSummerListChange()],
} = {}) {
  const app = await renderApp({ path: `tiers/${LIST_ID}/export`, services, changes });
  await advanceTime(10);
  return app;
}

async function press(user, role, name) {
  await user.press(screen.getByRole(role, { name }));
  await advanceTime(10);
}

const getLastContent = (services) => services.tierImageRenderer.renderPage.mock.lastCall[0];
const getSharedText = (services) => services.sharing.shareFile.mock.lastCall[0].content.toString();

test('shares the previewed image while offline', async () => {
  const services = createFakeServices();
  services.images.readImage.mockRejectedValue(new Error('offline'));
  const { user } = await openExport({ services });
  services.api.isOffline = true;
  await press(user, 'button', 'Share image');
  expect(getSharedText(services)).toBe('2 flavors ranked');
});

test('renders the selected size', async () => {
  const { user, services } = await openExport();
  await press(user, 'radio', /^Story/);
  expect(getLastContent(services).page).toMatchObject({ width: 1080, height: 1920 });
});

test('shares the selected page of a long list', async () => {
  const catalog = buildStarterCatalog();
  const changes = [buildSummerListChange({ A: catalog.flavors.slice(0, 60).map(({ id }) => id) })];
  const { user, services } = await openExport({
    services: createFakeServices({ catalog }),
    changes,
  });
  await press(user, 'radio', /^Post/);
  await press(user, 'button', 'Next image');
  await press(user, 'button', 'Share image 2');
  expect(getSharedText(services)).toBe('60 flavors ranked · 2/2');
});

test('uses the artwork of a catalog flavor and the photo of a custom flavor', async () => {
  const services = createFakeServices();
  services.images.readImage.mockImplementation(async (url) => url);
  services.photos.files.set('yuzu.jpg', 'photo');
  const changes = [
    buildCreation('customFlavor', 'yuzu', { photoFileNames: ['yuzu.jpg'] }),
    buildSummerListChange({ S: ['lipton-peach', 'yuzu'] }),
  ];
  await openExport({ services, changes });
  expect(Object.fromEntries(getLastContent(services).pictures)).toEqual({
    'lipton-peach': 'https://sipdex.example/media/lipton-peach.webp',
    yuzu: 'photo',
  });
});

test('a stalled download does not block the export', async () => {
  const services = createFakeServices();
  services.images.readImage.mockReturnValue(new Promise(() => {}));
  await openExport({ services });
  expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
  await advanceTime(PICTURE_TIMEOUT_MS);
  expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
});

test('missing artwork is reported until Retry has loaded it', async () => {
  const { user, services } = await openExport();
  const notice = screen.getByText('Some pictures couldn’t be loaded.');
  services.images.readImage.mockResolvedValue(Uint8Array.of(1));
  await press(user, 'button', 'Retry');
  expect(notice).not.toBeOnTheScreen();
});

test('a failed rendering can be retried', async () => {
  const services = createFakeServices();
  services.tierImageRenderer.renderPage.mockRejectedValueOnce(new Error('out of memory'));
  const { user } = await openExport({ services });
  await press(user, 'button', 'Retry');
  expect(screen.getByLabelText('Preview of Summer')).toBeOnTheScreen();
});

test('reports that the share sheet did not open', async () => {
  const { user, services } = await openExport();
  services.sharing.shareFile.mockRejectedValue(new Error('disk is full'));
  await press(user, 'button', 'Share image');
  expect(screen.getByText('Couldn’t share, try again')).toBeOnTheScreen();
});

test('an empty list says what to do', async () => {
  await openExport({ changes: [buildSummerListChange({})] });
  expect(screen.getByText('Place a flavor in a tier first.')).toBeOnTheScreen();
});
