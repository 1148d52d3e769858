import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { SettingsRow } from '../../components/Settings';
import { useAppNavigation } from '../../navigation/routes';
import { useDeviceValue, useRuntime, useSettings } from '../../store/hooks';
import { deleteAllData } from '../../store/sync/delete-data';
import { IS_SERVER_DELETION_PENDING } from '../../store/sync/incoming-records';
import { LAST_SYNC } from '../../store/sync/sync-state';

function usePendingText(): string | undefined {
  const { t } = useTranslation();
  const { resetAt } = useSettings();
  const [isServerPending] = useDeviceValue(IS_SERVER_DELETION_PENDING);
  const [lastSync] = useDeviceValue(LAST_SYNC);
  if (isServerPending) return t('sync.deletion.pendingServer');
  // A device that never synced has put nothing in the cloud.
  return lastSync && lastSync.resetAt < resetAt ? t('sync.deletion.pendingCloud') : undefined;
}

export function DeleteDataRow() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const pendingText = usePendingText();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  function confirmDeletion() {
    closeDialog();
    deleteAllData(runtime).then(
      () => runtime.toasts.show({ message: t('sync.deletion.done') }),
      () => runtime.toasts.show({ message: t('sync.deletion.failed') }),
    );
  }

  function openBackup() {
    closeDialog();
    navigation.navigate('Backup');
  }

  return (
    <>
      <SettingsRow
        isDestructive
        icon={pendingText ? 'delete-clock-outline' : 'delete-outline'}
        title={t('sync.deletion.action')}
        subtitle={pendingText}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('sync.deletion.title')}
          message={t('sync.deletion.message')}
          onClose={closeDialog}
          actions={[
            { label: t('sync.deletion.confirm'), variant: 'danger', onPress: confirmDeletion },
            { label: t('sync.deletion.backUpFirst'), variant: 'text', onPress: openBackup },
            { label: t('common.cancel'), variant: 'text', onPress: closeDialog },
          ]}
        />
      )}
    </>
  );
}
