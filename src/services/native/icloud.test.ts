import { CloudStorage } from 'react-native-cloud-storage';

import { createICloud } from './icloud';

/** Replaces the library's methods, each of which only forwards to its native module. */
function createContainer(entries, isSignedIn = true) {
  const replace = (name, implementation) =>
    jest.spyOn(CloudStorage.prototype, name).mockImplementation(implementation);
  replace('setProvider', () => {});
  replace('isCloudAvailable', async () => isSignedIn);
  replace('readdir', async () => Object.keys(entries));
  replace('exists', async (name) => name in entries);
  replace('readFile', async (name) => entries[name]);
  return { triggerSync: replace('triggerSync', async () => {}), cloud: createICloud() };
}

afterEach(() => jest.restoreAllMocks());

test('sync is off without an iCloud account', async () => {
  const { cloud } = createContainer({}, false);
  await expect(cloud.listFileNames()).rejects.toMatchObject({ reason: 'noAccount' });
});

test('a placeholder is listed under the name of its file', async () => {
  const { cloud } = createContainer({ '.state-a.json.icloud': '', 'state-b.json': '{}' });
  expect(await cloud.listFileNames()).toEqual(['state-a.json', 'state-b.json']);
});

test('reading a placeholder requests the download and resolves to null', async () => {
  const { cloud, triggerSync } = createContainer({ '.state-a.json.icloud': '' });
  expect(await cloud.readFile('state-a.json')).toBeNull();
  expect(triggerSync).toHaveBeenCalledWith('state-a.json');
});

test('a local file is read although the download request fails', async () => {
  const { cloud, triggerSync } = createContainer({ 'state-a.json': '{}' });
  triggerSync.mockRejectedValue(new Error('file is not downloadable'));
  expect(await cloud.readFile('state-a.json')).toBe('{}');
});
