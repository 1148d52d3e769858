import type { WidgetSnapshot } from '../../src/domain/widget-snapshot';
import type { Widgets } from '../../src/services/widgets';
import { getOption } from '../options';
import { showHomeScreen } from '../widgets/HomeScreen';

function createDataUrl(imageBytes: Uint8Array) {
  const base64 = btoa(Array.from(imageBytes, (byte) => String.fromCharCode(byte)).join(''));
  return `data:image/*;base64,${base64}` as const;
}

/** With the `widgets` option, a home screen with the Android widgets covers the app. */
export function createWidgets(): Widgets {
  const thumbnails = new Map<string, Uint8Array>();
  let storedSnapshot: WidgetSnapshot | null = null;

  function readThumbnail(name: string) {
    const imageBytes = thumbnails.get(name);
    return imageBytes ? createDataUrl(imageBytes) : null;
  }

  return {
    writeSnapshot: async (snapshot) => void (storedSnapshot = snapshot),
    listThumbnailNames: async () => [...thumbnails.keys()],
    writeThumbnail: async (name, imageBytes) => void thumbnails.set(name, imageBytes),
    removeThumbnail: async (name) => void thumbnails.delete(name),
    async reloadWidgets() {
      if (getOption('widgets') === 'show') showHomeScreen(storedSnapshot, readThumbnail);
    },
  };
}
