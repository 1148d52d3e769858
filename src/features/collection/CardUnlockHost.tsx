import { useEffect, useState } from 'react';

import { CardUnlockOverlay } from './unlock/CardUnlockOverlay';
import type { CardEntry } from '../../domain/cards';
import { unlockEarnedCards } from '../../store/collection-actions';
import { useDeviceValue, useRuntime } from '../../store/hooks';
import { INTRODUCTION_SEEN } from '../../store/preferences';
import { subscribeDebounced } from '../../store/subscriptions';

/** Keeps the check out of the first frames, and lets the rating sheet close before a card shows. */
export const CARD_CHECK_DELAY_MS = 350;

/**
 * Checks the card rules after every change of the records or the catalog, and presents the cards
 * that this check unlocked. An unlock that arrives as a record is therefore never presented.
 */
export function CardUnlockHost() {
  const runtime = useRuntime();
  const [isIntroductionSeen] = useDeviceValue(INTRODUCTION_SEEN);
  const [entries, setEntries] = useState<CardEntry[]>([]);

  useEffect(() => {
    if (!isIntroductionSeen) return;
    return subscribeDebounced([runtime.records, runtime.catalog], CARD_CHECK_DELAY_MS, () => {
      const unlocked = unlockEarnedCards(runtime);
      if (unlocked.length > 0) setEntries((waiting) => [...waiting, ...unlocked]);
    });
  }, [runtime, isIntroductionSeen]);

  if (entries.length === 0) return null;
  return <CardUnlockOverlay entries={entries} onClose={() => setEntries([])} />;
}
