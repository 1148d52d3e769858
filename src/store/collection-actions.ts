import { z } from 'zod';

import { defineDeviceValue } from './device-values';
import type { Runtime } from './runtime';
import { trackEvent } from './usage-events';
import { findEarnedCards, type CardEntry } from '../domain/cards';
import { getFlavorsWithStatus } from '../domain/collection';
import { pickRandom } from '../domain/random-pick';
import type { RecordChange } from '../domain/records/stored-record';

export const LAST_PICK = defineDeviceValue('lastPick', z.string().nullable(), null);

/** Picks a flavor in stock and remembers it. Returns its id, or null if nothing is in stock. */
export function pickFlavorInStock(runtime: Runtime): string | null {
  const { flavors, records, deviceValues, services } = runtime;
  const { flavorsById } = flavors.getState();
  const inStock = getFlavorsWithStatus(flavorsById, records.getState().flavorState, 'inStock');
  const flavor = pickRandom(inStock, deviceValues.get(LAST_PICK), services.random.createFraction());
  if (!flavor) return null;
  deviceValues.set(LAST_PICK, flavor.id);
  trackEvent(runtime, 'random_pick_used');
  return flavor.id;
}

/** Marks `flavorIds` in stock. The returned undo changes cover only those that were not. */
export function addBoxToStash(runtime: Runtime, flavorIds: readonly string[]): RecordChange[] {
  const undoChanges = runtime.records.write(
    flavorIds.map((id) => ({ kind: 'flavorState', id, values: { inStock: true } })),
  );
  if (undoChanges.length > 0) trackEvent(runtime, 'sampler_box_added');
  return undoChanges;
}

/** Unlocks the locked cards whose rule is met, and returns them. */
export function unlockEarnedCards(runtime: Runtime): CardEntry[] {
  const { catalog, flavors, records, services } = runtime;
  const { flavorState: states, cardUnlock: unlocks } = records.getState();
  const context = { ...flavors.getState(), states, unlocks };
  const earned = findEarnedCards(catalog.getState().catalog.cards, context);
  if (earned.length === 0) return [];

  const values = { unlockedAt: services.clock.now() };
  records.write(earned.map(({ card }) => ({ kind: 'cardUnlock', id: card.id, values })));
  earned.forEach(() => trackEvent(runtime, 'card_unlocked'));
  return earned.map((entry) => ({ ...entry, ...values }));
}
