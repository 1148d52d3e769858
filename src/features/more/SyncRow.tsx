import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { SettingsRow } from '../../components/Settings';
import { useSyncSummary } from '../../components/use-sync-summary';
import { useAppNavigation } from '../../navigation/routes';

export function SyncRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isOff, headline, reason, lastSync, skipReasons } = useSyncSummary();
  const hasWarning = reason !== null || skipReasons.length > 0;

  function getIcon(): IconName {
    if (isOff) return 'cloud-off-outline';
    return hasWarning ? 'cloud-alert-outline' : 'cloud-check-outline';
  }

  function getSubtitle(): string {
    if (reason) return `${headline} · ${reason}`;
    return hasWarning || lastSync === null ? headline : lastSync;
  }

  return (
    <SettingsRow
      icon={getIcon()}
      title={t('sync.title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
