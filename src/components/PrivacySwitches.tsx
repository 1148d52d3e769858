import { useTranslation } from 'react-i18next';

import { SettingsGroup, SwitchRow } from './Settings';
import { useCommunityOptIn } from './use-community-opt-in';
import { useDeviceValue, useRuntime, useSettings } from '../store/hooks';
import { PENDING_OPERATIONS } from '../store/outbox';
import { STATS_ENABLED } from '../store/preferences';

export function PrivacySwitches() {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const { community } = useSettings();
  const { requestOptIn, dialog } = useCommunityOptIn();
  const [isStatsEnabled, setStatsEnabled] = useDeviceValue(STATS_ENABLED);
  const [operations] = useDeviceValue(PENDING_OPERATIONS);
  const isOptOutPending = !community && operations.some(({ type }) => type === 'deleteAllRatings');

  return (
    <SettingsGroup>
      <SwitchRow
        icon={isOptOutPending ? 'cloud-clock-outline' : 'account-group-outline'}
        title={t('community.title')}
        subtitle={t(isOptOutPending ? 'community.optOutPending' : 'community.subtitle')}
        isOn={community}
        onChange={(isOn) => (isOn ? requestOptIn() : records.writeSettings({ community: false }))}
      />
      <SwitchRow
        icon="chart-box-outline"
        title={t('community.statsTitle')}
        subtitle={t('community.statsSubtitle')}
        isOn={isStatsEnabled}
        onChange={setStatsEnabled}
      />
      {dialog}
    </SettingsGroup>
  );
}
