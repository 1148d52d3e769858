import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Dialog } from './Dialog';
import { useDeviceValue, useRuntime } from '../store/hooks';
import { ACKNOWLEDGED_UNREADABLE_COUNT } from '../store/preferences';

function SaveFailedDialog() {
  const { t } = useTranslation();
  const { writeQueue } = useRuntime();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <Dialog
      title={t('common.saveFailedTitle')}
      message={t('common.saveFailedMessage')}
      onClose={() => setIsDismissed(true)}
      actions={[
        { label: t('common.retry'), onPress: () => void writeQueue.flush() },
        { label: t('common.later'), variant: 'text', onPress: () => setIsDismissed(true) },
      ]}
    />
  );
}

/** Reports a failed write and records that cannot be read. */
export function StorageAlerts() {
  const { t } = useTranslation();
  const { writeQueue, records } = useRuntime();
  const { hasFailed } = useStore(writeQueue.status);
  const [acknowledgedCount, setAcknowledgedCount] = useDeviceValue(ACKNOWLEDGED_UNREADABLE_COUNT);
  const acknowledge = () => setAcknowledgedCount(records.unreadableCount);

  if (hasFailed) return <SaveFailedDialog />;
  if (records.unreadableCount <= acknowledgedCount) return null;
  return (
    <Dialog
      title={t('common.unreadableTitle', { count: records.unreadableCount })}
      message={t('common.unreadableMessage')}
      onClose={acknowledge}
      actions={[{ label: t('common.close'), onPress: acknowledge }]}
    />
  );
}
