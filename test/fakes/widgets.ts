/** `Widgets` whose `displayed` holds the snapshot and thumbnail names as of the last reload. */
export function createFakeWidgets() {
  let storedSnapshot = null;
  const widgets = {
    thumbnails: new Map(),
    displayed: null,
    writeSnapshot: jest.fn(async (snapshot) => void (storedSnapshot = snapshot)),
    listThumbnailNames: async () => [...widgets.thumbnails.keys()],
    writeThumbnail: jest.fn(async (name, bytes) => void widgets.thumbnails.set(name, bytes)),
    removeThumbnail: async (name) => void widgets.thumbnails.delete(name),
    async reloadWidgets() {
      widgets.displayed = {
        snapshot: storedSnapshot,
        thumbnailNames: [...widgets.thumbnails.keys()],
      };
    },
  };
  return widgets;
}
