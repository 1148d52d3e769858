import type { Sharing } from '../../src/services/sharing';

/** A shared file is downloaded, and a shared URL opens in a new tab. */
export function createSharing(): Sharing {
  return {
    async shareFile({ name, mimeType, content }) {
      const blob = new Blob([content.slice()], { type: mimeType });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = name;
      link.click();
    },
    // A download leaves no copy.
    async removeSharedFiles() {},
    async shareUrl(url) {
      window.open(url);
    },
  };
}
