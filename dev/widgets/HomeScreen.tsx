import { createRoot, type Root } from 'react-dom/client';

import { WidgetTree } from './WidgetTree';
import { getEpochDay } from '../../src/domain/flavor-of-the-day';
import type { WidgetSnapshot } from '../../src/domain/widget-snapshot';
import { renderAndroidWidget } from '../../src/services/native/android-widgets/render-widget';
import type { WidgetContext } from '../../src/services/native/android-widgets/WidgetParts';

const GAP = 16;

let root: Root | undefined;

/** The widgets at their default sizes, then at their minimum sizes. */
function listPlacements(screenWidth: number) {
  const fullWidth = Math.min(screenWidth, 430) - 2 * GAP;
  const halfWidth = Math.floor((fullWidth - GAP) / 2);
  return [
    { name: 'FlavorOfTheDay', width: halfWidth, height: halfWidth },
    { name: 'Progress', width: halfWidth, height: halfWidth },
    { name: 'Wishlist', width: fullWidth, height: halfWidth },
    { name: 'FlavorOfTheDay', width: 110, height: 110 },
    { name: 'Progress', width: 110, height: 110 },
    { name: 'Wishlist', width: 180, height: 110 },
  ];
}

export function showHomeScreen(
  snapshot: WidgetSnapshot | null,
  readThumbnail: WidgetContext['readThumbnail'],
) {
  const scheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  const context = { fontScale: 1, epochDay: getEpochDay(Date.now()), readThumbnail };
  root ??= createRoot(document.body.appendChild(document.createElement('div')));
  root.render(
    <section
      style={{
        position: 'fixed',
        inset: 0,
        display: 'flex',
        flexWrap: 'wrap',
        alignContent: 'flex-start',
        gap: GAP,
        padding: `64px ${GAP}px`,
        overflow: 'auto',
        fontFamily: 'Roboto, system-ui, sans-serif',
        background: 'linear-gradient(160deg, #4AA8F5, #3B4FD8 55%, #5B2BB0)',
      }}
    >
      {listPlacements(innerWidth).map(({ name, ...size }, index) => (
        <div key={index} style={size}>
          <WidgetTree node={renderAndroidWidget(name, snapshot, { ...context, ...size })[scheme]} />
        </div>
      ))}
    </section>,
  );
}
