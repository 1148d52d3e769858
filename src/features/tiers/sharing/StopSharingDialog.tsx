import { useTranslation } from 'react-i18next';

import { Dialog } from '../../../components/Dialog';
import { useRuntime } from '../../../store/hooks';
import { PENDING_OPERATIONS } from '../../../store/outbox';
import { revokeShareLinks } from '../../../store/share-links';

interface StopSharingDialogProps {
  slugs: string[];
  onStopped: () => void;
  onCancel: () => void;
}

export function StopSharingDialog({ slugs, onStopped, onCancel }: StopSharingDialogProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();

  async function stopSharing() {
    onStopped();
    revokeShareLinks(runtime, slugs);
    await runtime.outbox.flush();
    const isQueued = runtime.deviceValues
      .get(PENDING_OPERATIONS)
      .some((operation) => 'slug' in operation && slugs.includes(operation.slug));
    runtime.toasts.show({
      message: t(isQueued ? 'tierSharing.stop.queued' : 'tierSharing.stop.done'),
    });
  }

  return (
    <Dialog
      title={t('tierSharing.stop.title')}
      message={t('tierSharing.stop.message')}
      onClose={onCancel}
      actions={[
        {
          label: t('tierSharing.stop.action'),
          variant: 'danger',
          onPress: () => void stopSharing(),
        },
        { label: t('common.cancel'), variant: 'text', onPress: onCancel },
      ]}
    />
  );
}
