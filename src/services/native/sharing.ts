import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';

export function createSharing(): Sharing {
  return {
    async shareFile({ name, mimeType, content }) {
      const file = new File(Paths.cache, name);
      await file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    async shareUrl(url) {
      await Share.share({ message: url });
    },
  };
}
