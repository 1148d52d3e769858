import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../i18n/hooks';
import { useServices } from '../store/hooks';
import { isSyncOff } from '../store/sync/sync-state';
import { useSyncStatus } from '../store/sync/use-sync';

const PROVIDER_NAMES = { icloud: 'iCloud', drive: 'Google Drive' };
const MINUTE_MS = 60_000;
const MAX_RELATIVE_MINUTES = 59;

function useCurrentTime(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}

/** The sync status with the texts that More and the Sync screen share. */
export function useSyncSummary() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const { outcome, isSyncing, skipReasons, syncedAt } = useSyncStatus();
  const provider = PROVIDER_NAMES[useServices().cloud.provider];
  const failure = outcome === 'synced' ? null : outcome;

  function describeSyncTime(timestamp: number): string {
    const count = Math.floor((now - timestamp) / MINUTE_MS);
    if (count < 1) return t('sync.synced.now');
    if (count <= MAX_RELATIVE_MINUTES) return t('sync.synced.minutes', { count });
    return t('sync.synced.date', { date: formatter.formatDateTime(timestamp) });
  }

  function getHeadline(): string {
    if (outcome === null) return t('sync.syncing');
    if (isSyncOff(outcome)) return t('sync.off');
    if (failure) return t('sync.failed');
    return skipReasons.length > 0 ? t('sync.incomplete') : t('sync.upToDate');
  }

  return {
    isSyncing,
    skipReasons,
    failure,
    isOff: isSyncOff(outcome),
    headline: getHeadline(),
    reason: failure && t(`sync.reason.${failure}`, { provider }),
    lastSync: syncedAt === null ? null : `${provider} · ${describeSyncTime(syncedAt)}`,
  };
}
