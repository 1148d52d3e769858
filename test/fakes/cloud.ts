import { CloudError } from '../../src/services/cloud';

/**
 * One device's view of a cloud. Devices that get the same `files` map share an account; without
 * one, sync is off. Tests set `failure` and `writeFailure`, and add names to `undownloadedNames`.
 */
export function createFakeCloud({ files = null, needsConsent = false } = {}) {
  function throwFailure(failure) {
    if (failure) throw new CloudError(failure);
  }

  const consent = {
    request: jest.fn(async () => void (cloud.failure = null)),
    withdraw: jest.fn(async () => void (cloud.failure = 'noConsent')),
  };

  const cloud = {
    provider: needsConsent ? 'drive' : 'icloud',
    consent: needsConsent ? consent : null,
    files,
    failure: needsConsent ? 'noConsent' : files ? null : 'noAccount',
    writeFailure: null,
    undownloadedNames: new Set(),
    listFileNames: jest.fn(async () => {
      throwFailure(cloud.failure);
      return [...files.keys()];
    }),
    readFile: async (name) =>
      cloud.undownloadedNames.has(name) ? null : (files.get(name) ?? null),
    writeFile: jest.fn(async (name, text) => {
      throwFailure(cloud.writeFailure);
      files.set(name, text);
    }),
    removeFile: async (name) => void files.delete(name),
  };
  return cloud;
}
