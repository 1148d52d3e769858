import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { withDangerousMod, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import nativeTexts from './native-texts.json';

/** Xcode adds every file in the target's directory to the extension. */
const withGalleryTexts: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      for (const [language, { labels }] of Object.entries(nativeTexts)) {
        const directory = path.join(
          mod.modRequest.projectRoot,
          `targets/widgets/${language}.lproj`,
        );
        const lines = Object.entries(labels).map(([key, text]) => `"${key}" = "${text}";`);
        mkdirSync(directory, { recursive: true });
        writeFileSync(path.join(directory, 'Localizable.strings'), lines.join('\n'));
      }
      return mod;
    },
  ]);

/** Adds the widget extension in targets/widgets. */
const withIosWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [withGalleryTexts, '@bacons/apple-targets']);

export default withIosWidgets;
