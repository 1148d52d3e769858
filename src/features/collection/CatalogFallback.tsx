import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IllustrationName } from '../../components/Illustration';
import { Screen, StackHeader } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonRows } from '../../components/Skeleton';
import { useCatalogState, useRuntime } from '../../store/hooks';

interface CatalogFallbackProps {
  illustration: IllustrationName;
  /** Says what the downloaded catalog lacks. */
  title: string;
  skeleton?: ReactElement;
}

/** Stands in for catalog content: loading, not downloaded yet, or absent from the catalog. */
export function CatalogFallback({ illustration, title, skeleton }: CatalogFallbackProps) {
  const { t } = useTranslation();
  const { catalog } = useRuntime();
  const { syncedAt, isOffline, isRefreshing } = useCatalogState();
  const isDownloaded = syncedAt !== null;

  if (!isDownloaded && !isOffline) return skeleton ?? <SkeletonRows />;
  return (
    <EmptyState
      illustration={isDownloaded ? illustration : 'offline'}
      title={isDownloaded ? title : t('catalog.firstLaunchTitle')}
      message={t(isDownloaded ? 'collection.notInCatalog' : 'catalog.firstLaunchMessage')}
    >
      <Button
        icon="refresh"
        label={t('common.retry')}
        isBusy={isRefreshing}
        onPress={() => void catalog.refresh()}
      />
    </EmptyState>
  );
}

/** The screen for a link to a card or a box that is not on this device. */
export function CatalogFallbackScreen(props: CatalogFallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('common.tabs.collection')} />
      <ScrollContent>
        <CatalogFallback {...props} />
      </ScrollContent>
    </Screen>
  );
}
