import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingArtworkNotice } from './MissingArtworkNotice';
import { Pager } from './Pager';
import { TierImagePreview } from './TierImagePreview';
import type { ResolvedList } from './use-resolved-list';
import { useTierImage } from './use-tier-image';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { BottomBar } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { layOutTierImage, type TierImageFormat } from '../../../domain/tier-image-layout';
import { useRuntime } from '../../../store/hooks';
import { trackEvent } from '../../../store/usage-events';

/** Previews and shares the pages of `list`, one at a time. */
export function TierImagePages({ list, format }: { list: ResolvedList; format: TierImageFormat }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [selectedIndex, setSelectedIndex] = useState(0);

  const pages = layOutTierImage(list.rows, format);
  // Sync can shorten the list while this screen is open.
  const pageIndex = Math.min(selectedIndex, pages.length - 1);
  const page = pages[pageIndex]!;
  const pageNumber = pageIndex + 1;
  const isPaginated = pages.length > 1;

  const summary = t('tierSharing.ranked', { count: list.flavorCount });
  const subtitle = isPaginated ? `${summary} · ${pageNumber}/${pages.length}` : summary;
  const {
    data: image,
    isError,
    isFetching,
    refetch,
  } = useTierImage({ title: list.name, subtitle, page });

  const sharing = useMutation({
    mutationFn: (content: Uint8Array) =>
      runtime.services.sharing.shareFile({
        name: `sipdex-tier-list-${pageNumber}.jpg`,
        mimeType: 'image/jpeg',
        content,
      }),
    networkMode: 'always',
    onSuccess: () => trackEvent(runtime, 'tier_list_exported'),
    onError: () => runtime.toasts.show({ message: t('tierSharing.shareFailed') }),
  });

  return (
    <>
      {image?.isArtworkMissing && (
        <MissingArtworkNotice isRetrying={isFetching} onRetry={() => void refetch()} />
      )}
      {isError ? (
        <ScrollContent>
          <EmptyState
            illustration="error"
            title={t('tierSharing.image.failedTitle')}
            message={t('tierSharing.image.failedMessage')}
          >
            <Button label={t('common.retry')} variant="tonal" onPress={() => void refetch()} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <TierImagePreview
          key={pageIndex}
          uri={image?.dataUri}
          label={t('tierSharing.image.preview', { name: list.name })}
          aspectRatio={page.width / page.height}
          isScrollable={format === 'full'}
        />
      )}
      {isPaginated && (
        <Pager pageIndex={pageIndex} pageCount={pages.length} onChange={setSelectedIndex} />
      )}
      <BottomBar>
        <Button
          icon="export-variant"
          label={
            isPaginated
              ? t('tierSharing.image.sharePage', { page: pageNumber })
              : t('tierSharing.image.share')
          }
          isDisabled={!image}
          isBusy={sharing.isPending}
          onPress={() => image && sharing.mutate(image.bytes)}
        />
      </BottomBar>
    </>
  );
}
