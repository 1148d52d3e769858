import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SharedTierListView } from './SharedTierListView';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, StackHeader } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { TIER_GAP } from '../../../components/TierRow';
import { TIER_TILE_SIZE } from '../../../components/TierTile';
import { TIERS } from '../../../domain/tier';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { ApiError } from '../../../services/api/api';
import { useServices } from '../../../store/hooks';
import { SPACING } from '../../../theme/tokens';

function LoadingState() {
  return (
    <Skeleton>
      <View style={styles.skeleton}>
        <SkeletonBlock style={styles.title} />
        <SkeletonBlock style={styles.subtitle} />
        {TIERS.map((tier) => (
          <SkeletonBlock key={tier} style={styles.row} />
        ))}
      </View>
    </Skeleton>
  );
}

function RemovedState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration="link"
      title={t('tierSharing.viewer.removedTitle')}
      message={t('tierSharing.viewer.removedMessage')}
    >
      <Button
        label={t('tiers.showLists')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Tiers' })}
      />
    </EmptyState>
  );
}

function OfflineState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="offline"
      title={t('tierSharing.viewer.offlineTitle')}
      message={t('tierSharing.viewer.offlineMessage')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function SharedTierListScreen({ route }: ScreenProps<'SharedTierList'>) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { slug } = route.params;
  const { data, error, refetch } = useQuery({
    queryKey: ['sharedTierList', slug],
    queryFn: () => api.getTierList(slug),
    networkMode: 'always',
  });

  function renderContent() {
    // The server answers 404 for a removed link and 400 for a truncated one.
    const isRemoved = error instanceof ApiError && !error.isRetryable;
    if (data && !isRemoved) return <SharedTierListView list={data} />;
    return (
      <ScrollContent>
        {!error && <LoadingState />}
        {isRemoved && <RemovedState />}
        {error && !isRemoved && <OfflineState onRetry={() => void refetch()} />}
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('tierSharing.viewer.title')} />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: TIER_GAP },
  title: { width: '60%', height: 32 },
  subtitle: { width: '45%', height: 16, marginBottom: SPACING.sm },
  row: { height: TIER_TILE_SIZE + 2 * TIER_GAP },
});
