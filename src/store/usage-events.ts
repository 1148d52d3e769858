import { STATS_ENABLED } from './preferences';
import type { Runtime } from './runtime';
import type { EventName } from '../services/api/api';

/** Counts `name` on the server if usage statistics are on. A failed event is dropped. */
export function trackEvent({ deviceValues, services }: Runtime, name: EventName): void {
  if (deviceValues.get(STATS_ENABLED)) services.api.recordEvent(name).catch(() => {});
}
