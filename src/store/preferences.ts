import { z } from 'zod';

import { defineDeviceValue, type DeviceValueStore } from './device-values';
import { FLAVOR_SORTS } from '../domain/flavor-sort';

const MAX_RECENTLY_VIEWED = 20;

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const APPEARANCE = defineDeviceValue('appearance', z.enum(APPEARANCES), 'system');
export const CATALOG_SORT = defineDeviceValue('catalogSort', z.enum(FLAVOR_SORTS), 'newest');
export const CATALOG_VIEW = defineDeviceValue('catalogView', z.enum(['cards', 'rows']), 'cards');
export const INTRODUCTION_SEEN = defineDeviceValue('introSeen', z.boolean(), false);
export const STATS_ENABLED = defineDeviceValue('stats', z.boolean(), false);
export const RECENTLY_VIEWED = defineDeviceValue('recentlyViewed', z.array(z.string()), []);
export const ACKNOWLEDGED_UNREADABLE_COUNT = defineDeviceValue('unreadableCount', z.number(), 0);

export function addRecentlyViewed(deviceValues: DeviceValueStore, flavorId: string): void {
  const otherIds = deviceValues.get(RECENTLY_VIEWED).filter((id) => id !== flavorId);
  deviceValues.set(RECENTLY_VIEWED, [flavorId, ...otherIds].slice(0, MAX_RECENTLY_VIEWED));
}
