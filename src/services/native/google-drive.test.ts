import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createGoogleDrive } from './google-drive';
import { buildStateChange } from '../../../test/builders';
import { getState, syncInOrder } from '../../../test/devices';
import { createFakeDriveServer } from '../../../test/fakes/drive-server';
import { createFakeServices } from '../../../test/fakes/services';
import { createTestRuntime } from '../../../test/runtime';

jest.mock('@react-native-google-signin/google-signin', () => ({ GoogleSignin: {} }));

let server, drive;

beforeEach(() => {
  // The library leaves the timeout timer of each request running.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  server = createFakeDriveServer();
  jest.spyOn(globalThis, 'fetch').mockImplementation(server.fetch);

  let tokenNumber = 1;
  let requestedScopes = [];
  Object.assign(GoogleSignin, {
    configure: ({ scopes }) => (requestedScopes = scopes),
    hasPreviousSignIn: () => true,
    signInSilently: async () => ({ type: 'success', data: { scopes: requestedScopes } }),
    getTokens: async () => ({ accessToken: `token-${tokenNumber}` }),
    clearCachedAccessToken: async () => void (tokenNumber += 1),
    signOut: async () => void (GoogleSignin.hasPreviousSignIn = () => false),
  });
  drive = createGoogleDrive();
});
afterEach(() => jest.useRealTimers());

test('a note with non-ASCII characters reaches another device', async () => {
  const createDevice = () => createTestRuntime({ services: createFakeServices({ cloud: drive }) });
  const [phone, tablet] = [await createDevice(), await createDevice()];
  await syncInOrder(phone);
  phone.records.write([buildStateChange('mango', { note: 'Süß 🥭' })]);
  await syncInOrder(phone, tablet);
  expect(getState(tablet, 'mango').note).toBe('Süß 🥭');
});

test('lists the app-data folder', async () => {
  await drive.listFileNames();
  expect(new URL(fetch.mock.lastCall[0]).searchParams.get('spaces')).toBe('appDataFolder');
});

test('removes a file', async () => {
  server.files.set('state-a.json', '{}');
  await drive.removeFile('state-a.json');
  expect(server.files.size).toBe(0);
});

test('a file that was removed since the listing reads as null', async () => {
  expect(await drive.readFile('state-a.json')).toBeNull();
});

test.each([
  ['a listing', () => drive.listFileNames(), ['state-a.json']],
  ['a read', () => drive.readFile('state-a.json'), '{}'],
])('%s with an expired token is retried with a new one', async (_name, operation, expected) => {
  server.files.set('state-a.json', '{}');
  server.validToken = 'token-2';
  expect(await operation()).toEqual(expected);
});

test.each([
  ['no account was chosen', () => (GoogleSignin.hasPreviousSignIn = () => false)],
  [
    'the scope was declined',
    () => (GoogleSignin.signInSilently = async () => ({ data: { scopes: [] } })),
  ],
  ['the grant was revoked', () => (server.validToken = null)],
  ['the user turned sync off', () => drive.listFileNames().then(drive.consent.withdraw)],
])('sync is off if %s', async (_name, arrange) => {
  await arrange();
  await expect(drive.listFileNames()).rejects.toMatchObject({ reason: 'noConsent' });
});

test('an exceeded quota is reported as full', async () => {
  server.isFull = true;
  await expect(drive.writeFile('state-a.json', '{}')).rejects.toMatchObject({ reason: 'full' });
});
