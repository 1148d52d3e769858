import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareOption } from './ShareOption';
import { StopSharingDialog } from './StopSharingDialog';
import type { ResolvedList } from './use-resolved-list';
import { Dialog } from '../../../components/Dialog';
import { Sheet } from '../../../components/Sheet';
import { createSnapshot, MAX_SNAPSHOT_FLAVORS } from '../../../domain/tier-snapshot';
import { useDeviceValue, useRecords, useRuntime } from '../../../store/hooks';
import {
  getShareLinkSlugs,
  publishSnapshot,
  SHARE_NOTICE_ACCEPTED,
} from '../../../store/share-links';
import { trackEvent } from '../../../store/usage-events';

interface ShareSheetProps {
  list: ResolvedList;
  onExport: () => void;
  onClose: () => void;
}

export function ShareSheet({ list, onExport, onClose }: ShareSheetProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const links = useRecords((state) => state.shareLink);
  const [isNoticeAccepted, setIsNoticeAccepted] = useDeviceValue(SHARE_NOTICE_ACCEPTED);
  const [dialog, setDialog] = useState<'notice' | 'stop' | null>(null);
  const publication = useMutation({
    mutationFn: () => publishSnapshot(runtime, list.id, createSnapshot(list.name, list.rows)),
    networkMode: 'always',
  });

  const slugs = getShareLinkSlugs(links, list.id);
  const isEmpty = list.flavorCount === 0;
  const isTooLong = list.flavorCount > MAX_SNAPSHOT_FLAVORS;

  function shareUrl(url: string) {
    onClose();
    trackEvent(runtime, 'tier_list_shared');
    runtime.services.sharing
      .shareUrl(url)
      .catch(() => runtime.toasts.show({ message: t('tierSharing.shareFailed') }));
  }

  // A callback that is passed to `mutate` does not run once the user has closed the sheet.
  const shareLink = () => publication.mutate(undefined, { onSuccess: shareUrl });

  function acceptNotice() {
    setIsNoticeAccepted(true);
    setDialog(null);
    shareLink();
  }

  function getLinkHint() {
    if (isEmpty) return t('tierSharing.emptyHint');
    if (isTooLong) return t('tierSharing.link.tooLong', { limit: MAX_SNAPSHOT_FLAVORS });
    return t(publication.isPending ? 'tierSharing.link.creating' : 'tierSharing.link.hint');
  }

  return (
    <>
      <Sheet title={t('tierSharing.sheetTitle')} onClose={onClose}>
        <ShareOption
          icon="image-outline"
          label={t('tierSharing.image.action')}
          hint={t(isEmpty ? 'tierSharing.emptyHint' : 'tierSharing.image.hint')}
          isDisabled={isEmpty}
          onPress={onExport}
        />
        <ShareOption
          icon="link-variant"
          label={t('tierSharing.link.action')}
          hint={getLinkHint()}
          error={publication.isError ? t('tierSharing.link.failed') : undefined}
          isDisabled={isEmpty || isTooLong}
          isBusy={publication.isPending}
          onPress={isNoticeAccepted ? shareLink : () => setDialog('notice')}
        />
        {slugs.length > 0 && (
          <ShareOption
            icon="link-variant-off"
            label={t('tierSharing.stop.action')}
            hint={t('tierSharing.stop.hint', { count: slugs.length })}
            isDestructive
            isDisabled={publication.isPending}
            onPress={() => setDialog('stop')}
          />
        )}
      </Sheet>
      {dialog === 'notice' && (
        <Dialog
          title={t('tierSharing.notice.title')}
          message={t('tierSharing.notice.message')}
          onClose={() => setDialog(null)}
          actions={[
            { label: t('tierSharing.notice.confirm'), onPress: acceptNotice },
            { label: t('common.cancel'), variant: 'text', onPress: () => setDialog(null) },
          ]}
        />
      )}
      {dialog === 'stop' && (
        <StopSharingDialog slugs={slugs} onStopped={onClose} onCancel={() => setDialog(null)} />
      )}
    </>
  );
}
