import { useTranslation } from 'react-i18next';

import type { ChartSelection } from './use-chart-selection';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FindFlavorButton } from '../../components/FindFlavorButton';
import { SkeletonRows } from '../../components/Skeleton';
import { useCommunityOptIn } from '../../components/use-community-opt-in';

export function CommunityOffState() {
  const { t } = useTranslation();
  const { requestOptIn, dialog } = useCommunityOptIn();
  return (
    <EmptyState
      illustration="people"
      title={t('charts.communityOffTitle')}
      message={t('charts.communityOffMessage')}
    >
      <Button label={t('charts.turnOnCommunity')} onPress={requestOptIn} />
      {dialog}
    </EmptyState>
  );
}

interface CommunityEmptyStateProps {
  isLoaded: boolean;
  isError: boolean;
  onRetry: () => void;
}

export function CommunityEmptyState({ isLoaded, isError, onRetry }: CommunityEmptyStateProps) {
  const { t } = useTranslation();
  if (isLoaded) {
    return (
      <EmptyState
        illustration="trophy"
        title={t('charts.emptyTitle')}
        message={t('charts.emptyMessage')}
      >
        <FindFlavorButton />
      </EmptyState>
    );
  }
  if (!isError) return <SkeletonRows />;
  return (
    <EmptyState
      illustration="offline"
      title={t('charts.errorTitle')}
      message={t('charts.errorMessage')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface OwnEmptyStateProps {
  hasRatings: boolean;
  selection: ChartSelection;
}

export function OwnEmptyState({ hasRatings, selection }: OwnEmptyStateProps) {
  const { t } = useTranslation();
  return hasRatings ? (
    <EmptyState
      illustration="search"
      title={t('common.noFlavorsMatch')}
      message={t('charts.noMatchMessage')}
    >
      <Button label={t('catalog.clearFilters')} onPress={() => selection.setFilter({})} />
    </EmptyState>
  ) : (
    <EmptyState
      illustration="medal"
      title={t('charts.ownEmptyTitle')}
      message={t('charts.ownEmptyMessage')}
    >
      <FindFlavorButton />
    </EmptyState>
  );
}
