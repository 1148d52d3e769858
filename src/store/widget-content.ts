import { getAppLanguage, type Runtime } from './runtime';
import { getFlavorsWithStatus } from '../domain/collection';
import { compareByName, type Flavor } from '../domain/flavor';
import {
  getEpochDay,
  listDailyCandidates,
  selectFlavorOfTheDay,
} from '../domain/flavor-of-the-day';
import { getFlavorState } from '../domain/flavor-state';
import { resolveLocale } from '../domain/language';
import { calculateProgress } from '../domain/progress';
import { calculateScore } from '../domain/rating';
import { getInitials } from '../domain/text';
import type { WidgetFlavor, WidgetSnapshot } from '../domain/widget-snapshot';
import { getFormatter } from '../i18n/formatter';
import { getTileColor } from '../theme/tokens';

const DAILY_ENTRY_COUNT = 14;
const WISHLIST_FLAVOR_COUNT = 4;

export interface WidgetContent {
  snapshot: WidgetSnapshot;
  /** The flavors whose pictures the snapshot refers to. */
  flavorsByThumbnailName: Map<string, Flavor>;
}

/** Derived from the picture's address, so that a replaced picture gets a new thumbnail. */
function getThumbnailName(flavor: Flavor): string | null {
  const source = flavor.photoFileNames[0] ?? flavor.imageUrl;
  return source === null ? null : `${source.replace(/\W/g, '_')}.png`;
}

export function createWidgetContent(runtime: Runtime): WidgetContent {
  const language = getAppLanguage(runtime);
  const { clock, device } = runtime.services;
  const { flavors, flavorsById } = runtime.flavors.getState();
  const states = runtime.records.getState().flavorState;
  const t = runtime.i18n.getFixedT(language);
  const formatter = getFormatter(resolveLocale(language, device.getLanguageTags()));
  const flavorsByThumbnailName = new Map<string, Flavor>();

  function addFlavor(flavor: Flavor): WidgetFlavor {
    const score = calculateScore(getFlavorState(states, flavor.id).rating);
    const scoreText = score === null ? '' : formatter.formatScore(score);
    const thumbnailName = getThumbnailName(flavor);
    if (thumbnailName !== null) flavorsByThumbnailName.set(thumbnailName, flavor);
    return {
      name: flavor.name,
      detail: [flavor.brandName, scoreText].filter(Boolean).join(' · '),
      url: `sipdex://flavors/${encodeURIComponent(flavor.id)}`,
      thumbnailName,
      initials: getInitials(flavor.name),
      lightTileColor: getTileColor(flavor.color, 'light'),
      darkTileColor: getTileColor(flavor.color, 'dark'),
    };
  }

  const today = getEpochDay(clock.now());
  const epochDays = Array.from({ length: DAILY_ENTRY_COUNT }, (_, offset) => today + offset);
  const candidates = listDailyCandidates(flavorsById, states);
  const { triedCount, totalCount } = calculateProgress(flavors, states);
  const wishlist = getFlavorsWithStatus(flavorsById, states, 'wishlist').sort(compareByName);

  const snapshot: WidgetSnapshot = {
    flavorOfTheDay: {
      title: t('widgets.flavorOfTheDay.title'),
      emptyText: t('widgets.flavorOfTheDay.empty'),
      emptyUrl: 'sipdex://flavor-of-the-day',
      entries: epochDays.flatMap((epochDay) => {
        const flavor = selectFlavorOfTheDay(candidates, epochDay);
        return flavor ? { epochDay, flavor: addFlavor(flavor) } : [];
      }),
    },
    progress: {
      title: t('widgets.progress.title'),
      emptyText: t('widgets.progress.empty'),
      url: 'sipdex://collection/tried',
      fraction: totalCount === 0 ? 0 : triedCount / totalCount,
      countText: formatter.formatNumber(triedCount),
      caption: t('widgets.progress.caption', { total: formatter.formatNumber(totalCount) }),
      shortCaption: t('widgets.progress.shortCaption', { count: triedCount }),
      summary: t('widgets.progress.summary', {
        tried: formatter.formatNumber(triedCount),
        total: formatter.formatNumber(totalCount),
      }),
    },
    wishlist: {
      title: t('widgets.wishlist.title'),
      emptyText: t('widgets.wishlist.empty'),
      url: 'sipdex://collection/wishlist',
      countText: formatter.formatNumber(wishlist.length),
      summary: t('widgets.wishlist.summary', { count: wishlist.length }),
      flavors: wishlist.slice(0, WISHLIST_FLAVOR_COUNT).map(addFlavor),
    },
  };
  return { snapshot, flavorsByThumbnailName };
}
