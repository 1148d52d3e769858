import { startArtworkPrefetch } from './artwork-prefetch';
import { startCommunitySharing } from './community/community-sharing';
import { startPhotoCleanup } from './photo-cleanup';
import { getAppLanguage, type Runtime } from './runtime';
import { startShareLinkCleanup } from './share-links';
import { combineSubscriptions } from './subscriptions';
import { trackEvent } from './usage-events';
import { startWidgetUpdates } from './widget-updates';
import type { Unsubscribe } from '../services/device';

function startLanguageUpdates(runtime: Runtime): Unsubscribe {
  function applyLanguage() {
    const language = getAppLanguage(runtime);
    if (language !== runtime.i18n.language) void runtime.i18n.changeLanguage(language);
  }
  return combineSubscriptions([
    runtime.records.subscribe((state, previous) => {
      if (state.settings !== previous.settings) applyLanguage();
    }),
    runtime.services.device.subscribeToForeground(applyLanguage),
  ]);
}

function startRefreshes({ services, catalog, outbox, writeQueue }: Runtime): Unsubscribe {
  void catalog.refresh();
  return services.device.subscribeToForeground((isForeground) => {
    void writeQueue.flush();
    if (!isForeground) return;
    void catalog.refreshIfStale();
    void outbox.flush();
  });
}

/** Starts everything that runs without a screen, and returns the function that stops it. */
export function startBackgroundTasks(runtime: Runtime): Unsubscribe {
  trackEvent(runtime, 'app_opened');
  return combineSubscriptions([
    startLanguageUpdates(runtime),
    startRefreshes(runtime),
    startArtworkPrefetch(runtime),
    startCommunitySharing(runtime),
    startShareLinkCleanup(runtime),
    startPhotoCleanup(runtime),
    startWidgetUpdates(runtime),
    runtime.outbox.start(),
    runtime.sync.start(),
  ]);
}
