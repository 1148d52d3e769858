import { ExtensionStorage } from '@bacons/apple-targets';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PixelRatio } from 'react-native';
import {
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { ANDROID_WIDGET_NAMES, renderAndroidWidget } from './android-widgets/render-widget';
import { createTextFileStore } from './storage';
import { getEpochDay } from '../../domain/flavor-of-the-day';
import type { WidgetSnapshot } from '../../domain/widget-snapshot';
import type { Widgets } from '../widgets';

// targets/widgets/Snapshot.swift reads the same paths.
const APP_GROUP = 'group.app.sipdex';
const SNAPSHOT_FILE_NAME = 'widget-snapshot.json';
const THUMBNAIL_DIRECTORY_NAME = 'widget-thumbnails';

/** In pixels. WidgetKit refuses to render large images. */
const THUMBNAIL_SIZE = 300;

/** The App Group on iOS. Android's widgets run in the app's own process. */
function getSharedDirectory(): Directory {
  return Paths.appleSharedContainers[APP_GROUP] ?? Paths.document;
}

function getThumbnailDirectory(): Directory {
  return new Directory(getSharedDirectory(), THUMBNAIL_DIRECTORY_NAME);
}

async function writeThumbnail(name: string, imageBytes: Uint8Array) {
  const sourceFile = new File(Paths.cache, `${name}.source`);
  await sourceFile.write(imageBytes);
  const image = await ImageManipulator.manipulate(sourceFile.uri)
    .renderAsync()
    .finally(() => sourceFile.delete());
  const side = Math.min(image.width, image.height);
  const originX = Math.floor((image.width - side) / 2);
  const originY = Math.floor((image.height - side) / 2);
  const thumbnail = await ImageManipulator.manipulate(image)
    .crop({ originX, originY, width: side, height: side })
    .resize({ width: THUMBNAIL_SIZE })
    .renderAsync();
  const { uri } = await thumbnail.saveAsync({ format: SaveFormat.PNG });
  const directory = getThumbnailDirectory();
  directory.create({ idempotent: true });
  await new File(uri).move(new File(directory, name), { overwrite: true });
}

function readThumbnail(name: string) {
  const file = new File(getThumbnailDirectory(), name);
  return file.exists ? (`data:image/png;base64,${file.base64Sync()}` as const) : null;
}

async function renderStoredWidget({ widgetName, width, height }: WidgetInfo) {
  const json = await createTextFileStore(getSharedDirectory()).getItem(SNAPSHOT_FILE_NAME);
  const snapshot = json === null ? null : (JSON.parse(json) as WidgetSnapshot);
  return renderAndroidWidget(widgetName, snapshot, {
    width,
    height,
    fontScale: PixelRatio.getFontScale(),
    epochDay: getEpochDay(Date.now()),
    readThumbnail,
  });
}

/** Android calls this when a widget is added, resized or due, also while the app is closed. */
export async function handleWidgetTask({ widgetInfo, renderWidget }: WidgetTaskHandlerProps) {
  renderWidget(await renderStoredWidget(widgetInfo));
}

export function createWidgets(): Widgets {
  return {
    writeSnapshot: (snapshot) =>
      createTextFileStore(getSharedDirectory()).setItem(
        SNAPSHOT_FILE_NAME,
        JSON.stringify(snapshot),
      ),
    async listThumbnailNames() {
      const directory = getThumbnailDirectory();
      return directory.exists ? directory.list().map((file) => file.name) : [];
    },
    writeThumbnail,
    removeThumbnail: async (name) => new File(getThumbnailDirectory(), name).delete(),
    // Each library does nothing on the other platform.
    async reloadWidgets() {
      ExtensionStorage.reloadWidget();
      for (const widgetName of ANDROID_WIDGET_NAMES) {
        await requestWidgetUpdate({ widgetName, renderWidget: renderStoredWidget });
      }
    },
  };
}
