import { CloudStorage, CloudStorageProvider } from 'react-native-cloud-storage';

import { CloudError, type Cloud } from '../cloud';

/** iCloud can list a file that is not downloaded as `.NAME.icloud`. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

/** The root of the app's iCloud container. The system uploads and downloads in the background. */
export function createICloud(): Cloud {
  const storage = new CloudStorage(CloudStorageProvider.ICloud);

  return {
    provider: 'icloud',
    consent: null,
    async listFileNames() {
      if (!(await storage.isCloudAvailable())) throw new CloudError('noAccount');
      const entryNames = await storage.readdir('/');
      return [...new Set(entryNames.map((name) => name.replace(PLACEHOLDER_PATTERN, '$1')))];
    },
    async readFile(fileName) {
      // Also requests the newest version of a downloaded file. It fails for a file that the system
      // has not registered yet, which is readable nevertheless.
      await storage.triggerSync(fileName).catch(() => {});
      return (await storage.exists(fileName)) ? storage.readFile(fileName) : null;
    },
    writeFile: (fileName, text) => storage.writeFile(fileName, text),
    removeFile: (fileName) => storage.unlink(fileName),
  };
}
