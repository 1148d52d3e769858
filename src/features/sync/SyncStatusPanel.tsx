import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/use-announcement';
import { useSyncSummary } from '../../components/use-sync-summary';
import { useRuntime } from '../../store/hooks';
import { RADIUS, SPACING } from '../../theme/tokens';

export function SyncStatusPanel() {
  const { t } = useTranslation();
  const { sync, services, toasts } = useRuntime();
  const { consent } = services.cloud;
  const { isSyncing, isOff, failure, headline, reason, lastSync, skipReasons } = useSyncSummary();
  useAnnouncement(isSyncing ? undefined : headline);

  function syncAfter(consentChange: Promise<void>) {
    consentChange.then(sync.syncNow, () => toasts.show({ message: t('sync.consentFailed') }));
  }

  return (
    <View>
      <EmptyState
        illustration={failure && failure !== 'noConsent' ? 'offline' : 'cloud'}
        title={headline}
        message={failure ? `${reason}. ${t(`sync.advice.${failure}`)}` : (lastSync ?? undefined)}
      >
        {consent && isOff ? (
          <Button
            icon="google-drive"
            label={t('sync.turnOn')}
            isBusy={isSyncing}
            onPress={() => syncAfter(consent.request())}
          />
        ) : (
          <Button
            icon="sync"
            label={t('sync.syncNow')}
            isBusy={isSyncing}
            onPress={() => void sync.syncNow()}
          />
        )}
        {consent && !isOff && (
          <Button
            variant="text"
            label={t('sync.turnOff')}
            onPress={() => syncAfter(consent.withdraw())}
          />
        )}
        {failure && !isOff && lastSync && (
          <AppText variant="secondary" isCentered>
            {lastSync}
          </AppText>
        )}
      </EmptyState>
      {skipReasons.map((skipReason) => (
        <View key={skipReason} style={styles.warning}>
          <Banner icon="cloud-alert-outline" message={t(`sync.skipped.${skipReason}`)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { marginTop: SPACING.xs, overflow: 'hidden', borderRadius: RADIUS.control },
});
