import * as idb from 'idb-keyval';

import { CloudError, type Cloud, type CloudFailure } from '../../src/services/cloud';
import { getDeviceName, getOption } from '../options';

const LATENCY_MS = 150;

/**
 * One IndexedDB store that all devices of the browser share. The `cloud` option is `icloud`,
 * `drive` (asks for consent), `offline`, `full` or `downloading`; without it, sync is off.
 */
export function createCloud(): Cloud {
  const mode = getOption('cloud');
  const store = idb.createStore('cloud', 'files');
  const consentKey = `cloud-consent:${getDeviceName()}`;

  function getFailure(): CloudFailure | null {
    if (mode === null) return 'noAccount';
    if (mode === 'drive' && localStorage.getItem(consentKey) === null) return 'noConsent';
    return mode === 'offline' || !navigator.onLine ? 'unreachable' : null;
  }

  return {
    provider: mode === 'drive' || mode === 'full' ? 'drive' : 'icloud',
    consent:
      mode === 'drive'
        ? {
            request: async () => localStorage.setItem(consentKey, 'granted'),
            withdraw: async () => localStorage.removeItem(consentKey),
          }
        : null,
    async listFileNames() {
      const failure = getFailure();
      if (failure) throw new CloudError(failure);
      await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
      const fileNames = await idb.keys<string>(store);
      return mode === 'downloading' ? [...fileNames, 'state-not-downloaded.json'] : fileNames;
    },
    readFile: async (fileName) => (await idb.get<string>(fileName, store)) ?? null,
    async writeFile(fileName, text) {
      if (mode === 'full') throw new CloudError('full');
      await idb.set(fileName, text, store);
    },
    removeFile: (fileName) => idb.del(fileName, store),
  };
}
