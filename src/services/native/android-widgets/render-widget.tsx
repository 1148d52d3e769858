'use no memo';

import { FlavorOfTheDayWidget } from './FlavorOfTheDayWidget';
import { ProgressWidget } from './ProgressWidget';
import { AppLauncherWidget, type WidgetContext } from './WidgetParts';
import { WishlistWidget } from './WishlistWidget';
import type { WidgetSnapshot } from '../../../domain/widget-snapshot';
import type { ColorScheme } from '../../../theme/tokens';

/** By the names that plugins/with-android-widgets.ts registers. */
const WIDGETS = new Map([
  ['FlavorOfTheDay', FlavorOfTheDayWidget],
  ['Progress', ProgressWidget],
  ['Wishlist', WishlistWidget],
]);

export const ANDROID_WIDGET_NAMES = [...WIDGETS.keys()];

/** The widget's light and dark tree. `snapshot` is null until the app has run once. */
export function renderAndroidWidget(
  widgetName: string,
  snapshot: WidgetSnapshot | null,
  context: Omit<WidgetContext, 'scheme'>,
) {
  const Widget = WIDGETS.get(widgetName);
  if (!Widget) throw new Error(`Unknown widgetName ${widgetName}`);
  const renderScheme = (scheme: ColorScheme) =>
    snapshot === null ? (
      <AppLauncherWidget context={{ ...context, scheme }} />
    ) : (
      <Widget snapshot={snapshot} context={{ ...context, scheme }} />
    );
  return { light: renderScheme('light'), dark: renderScheme('dark') };
}
