import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useAppNavigation } from '../../navigation/routes';
import { useCatalogState, useRuntime } from '../../store/hooks';
import { RADIUS, SPACING } from '../../theme/tokens';

export function CreateFlavorButton({
  name,
  variant,
}: { name: string } & Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      icon="plus"
      variant={variant}
      label={t('common.createCustomFlavor')}
      onPress={() => navigation.navigate('CustomFlavor', { name })}
    />
  );
}

function CatalogSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock style={styles.title} />
      {[0, 1, 2].map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <SkeletonBlock style={styles.card} />
          <SkeletonBlock style={styles.card} />
        </View>
      ))}
    </Skeleton>
  );
}

interface CatalogEmptyStateProps {
  query: string;
  /** Set when the filters hide flavors that match. */
  onClearFilters?: () => void;
}

/** What the catalog shows without results: loading, the first launch offline, or no match. */
export function CatalogEmptyState({ query, onClearFilters }: CatalogEmptyStateProps) {
  const { t } = useTranslation();
  const { catalog } = useRuntime();
  const { syncedAt, isOffline, isRefreshing } = useCatalogState();

  if (syncedAt === null && !isOffline) return <CatalogSkeleton />;
  if (syncedAt === null) {
    return (
      <EmptyState
        illustration="offline"
        title={t('catalog.firstLaunchTitle')}
        message={t('catalog.firstLaunchMessage')}
      >
        <Button
          icon="refresh"
          label={t('common.retry')}
          isBusy={isRefreshing}
          onPress={() => void catalog.refresh()}
        />
        <CreateFlavorButton name={query} variant="text" />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration="search"
      title={t('common.noFlavorsMatch')}
      message={query === '' ? t('catalog.filtersHideAll') : t('catalog.addYourself', { query })}
    >
      <CreateFlavorButton name={query} />
      {onClearFilters && (
        <Button variant="text" label={t('catalog.clearFilters')} onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  title: { width: 110, height: 16, marginHorizontal: SPACING.lg, marginVertical: 14 },
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  card: { flex: 1, height: 194, borderRadius: RADIUS.card },
});
