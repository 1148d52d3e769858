import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Sharing } from '../sharing';

export function createSharing(): Sharing {
  const directory = new Directory(Paths.cache, 'shared-files');
  return {
    async shareFile({ name, mimeType, content }) {
      directory.create({ idempotent: true });
      const file = new File(directory, name);
      await file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    async removeSharedFiles() {
      if (directory.exists) directory.delete();
    },
    async shareUrl(url) {
      // iOS previews `url` and offers it to browsers and AirDrop as a link. Android ignores `url`.
      await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
    },
  };
}
