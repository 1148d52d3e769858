import { cpSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const withShortcutResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      cpSync(path.join(projectRoot, 'plugins/android-resources'), resourceDirectory, {
        recursive: true,
      });
      return mod;
    },
  ]);

const withShortcutMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const metadata = {
      'android:name': 'android.app.shortcuts',
      'android:resource': '@xml/shortcuts',
    };
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    Object.assign(activity, { 'meta-data': [{ $: metadata }] });
    return mod;
  });

/** Adds the launcher shortcuts and the voice capability that opens them. */
const withAndroidShortcuts: ConfigPlugin = (config) =>
  withPlugins(config, [withShortcutResources, withShortcutMetadata]);

export default withAndroidShortcuts;
