import type { WidgetSnapshot } from '../domain/widget-snapshot';

/** The files that the widgets read. A change appears after `reloadWidgets`. */
export interface Widgets {
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  listThumbnailNames(): Promise<string[]>;
  /** Stores a small, square version of the encoded image `imageBytes`. */
  writeThumbnail(name: string, imageBytes: Uint8Array): Promise<void>;
  removeThumbnail(name: string): Promise<void>;
  reloadWidgets(): Promise<void>;
}
