import { AndroidConfig, withPlugins, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';
import type { Widget } from 'react-native-android-widget';

import nativeTexts from './native-texts.json';

/** The minimum that Android allows, so the flavor of the day changes soon after midnight. */
const DAILY_UPDATE_PERIOD_MS = 30 * 60 * 1000;

function defineWidget(name: string, illustration: string, options: Partial<Widget> = {}): Widget {
  return {
    name,
    label: `@string/widget_${name.toLowerCase()}_label`,
    // With any description, the library refers to @string/widget_<name>_description.
    description: name,
    previewImage: `./assets/illustrations/${illustration}.png`,
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    ...options,
  };
}

const WIDGETS = [
  defineWidget('FlavorOfTheDay', 'heart', { updatePeriodMillis: DAILY_UPDATE_PERIOD_MS }),
  defineWidget('Progress', 'trophy'),
  defineWidget('Wishlist', 'bookmark', { minWidth: '180dp', targetCellWidth: 4 }),
];

/** `locales` in app.config.ts writes only translations. Other languages need these defaults. */
const withDefaultLabels: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(nativeTexts.en.labels).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

/** Mods run in reverse order, so the labels replace the library's untranslatable descriptions. */
const withAndroidWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [withDefaultLabels, ['react-native-android-widget', { widgets: WIDGETS }]]);

export default withAndroidWidgets;
