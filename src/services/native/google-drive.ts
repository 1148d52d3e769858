import { GoogleSignin } from '@react-native-google-signin/google-signin';
import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageProvider,
} from 'react-native-cloud-storage';
import { z } from 'zod';

import { CloudError, type Cloud } from '../cloud';

const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const REQUEST_TIMEOUT_MS = 60_000;

/** The library's `GoogleDriveHttpError`, which it does not export. */
const unauthorizedSchema = z.object({ status: z.literal(401) });
const quotaExceededSchema = z.object({
  json: z.object({
    error: z.object({ errors: z.tuple([z.object({ reason: z.literal('storageQuotaExceeded') })]) }),
  }),
});

function hasErrorCode(error: unknown, code: CloudStorageErrorCode): boolean {
  return error instanceof CloudStorageError && error.code === code;
}

/** A 401 is wrapped when a path is resolved, and passed on unchanged by every other request. */
function isUnauthorized(error: unknown): boolean {
  return (
    hasErrorCode(error, CloudStorageErrorCode.AUTHENTICATION_FAILED) ||
    unauthorizedSchema.safeParse(error).success
  );
}

/** The app-data folder of the Google account that the user chose. */
export function createGoogleDrive(): Cloud {
  GoogleSignin.configure({ scopes: [APP_DATA_SCOPE] });
  const storage = new CloudStorage(CloudStorageProvider.GoogleDrive, {
    timeout: REQUEST_TIMEOUT_MS,
  });
  let accessToken: string | null = null;

  async function requestAccessToken(): Promise<string> {
    if (!GoogleSignin.hasPreviousSignIn()) throw new CloudError('noConsent');
    const { data: user } = await GoogleSignin.signInSilently();
    if (!user?.scopes.includes(APP_DATA_SCOPE)) throw new CloudError('noConsent');
    return (await GoogleSignin.getTokens()).accessToken;
  }

  /** Runs `operation`, and once more with a new token if the cached one has expired. */
  async function runAuthorized<Result>(
    operation: () => Promise<Result>,
    canRetry = true,
  ): Promise<Result> {
    const token = (accessToken ??= await requestAccessToken());
    storage.setProviderOptions({ accessToken: token });
    try {
      return await operation();
    } catch (error) {
      if (quotaExceededSchema.safeParse(error).success) throw new CloudError('full');
      if (!isUnauthorized(error)) throw error;
      accessToken = null;
      await GoogleSignin.clearCachedAccessToken(token);
      if (!canRetry) throw new CloudError('noConsent');
      return runAuthorized(operation, false);
    }
  }

  return {
    provider: 'drive',
    consent: {
      async request() {
        await GoogleSignin.hasPlayServices();
        await GoogleSignin.signIn();
      },
      async withdraw() {
        // Revoking the grant would end sync on the user's other devices too.
        await GoogleSignin.signOut();
        accessToken = null;
      },
    },
    listFileNames: () => runAuthorized(() => storage.readdir('/')),
    readFile: (fileName) =>
      runAuthorized(() => storage.readFile(fileName)).catch((error: unknown) => {
        if (hasErrorCode(error, CloudStorageErrorCode.FILE_NOT_FOUND)) return null;
        throw error;
      }),
    writeFile: (fileName, text) => runAuthorized(() => storage.writeFile(fileName, text)),
    removeFile: (fileName) => runAuthorized(() => storage.unlink(fileName)),
  };
}
