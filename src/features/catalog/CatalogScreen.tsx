import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CatalogEmptyState, CreateFlavorButton } from './CatalogEmptyState';
import { CatalogList } from './CatalogList';
import { FilterChips } from './FilterChips';
import { RecentlyViewed } from './RecentlyViewed';
import { useCatalogResults } from './use-catalog-results';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { Screen, TopBar } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { SortButton } from '../../components/SortButton';
import { useSettledAnnouncement } from '../../components/use-announcement';
import { hasFilters, NO_FILTERS } from '../../domain/flavor-filter';
import { useFormatter } from '../../i18n/hooks';
import { useAppNavigation } from '../../navigation/routes';
import { useCatalogState, useDeviceValue } from '../../store/hooks';
import { CATALOG_SORT, CATALOG_VIEW } from '../../store/preferences';
import { SPACING } from '../../theme/tokens';

function OfflineBanner({ hasResults }: { hasResults: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { isOffline, syncedAt } = useCatalogState();
  if (!isOffline || (syncedAt === null && !hasResults)) return null;
  const message =
    syncedAt === null
      ? t('catalog.notDownloaded')
      : t('catalog.offline', { date: formatDate(syncedAt) });
  return <Banner icon="cloud-off-outline" message={message} />;
}

export function CatalogScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [typedQuery, setTypedQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sort, setSort] = useDeviceValue(CATALOG_SORT);
  const [view, setView] = useDeviceValue(CATALOG_VIEW);
  const query = typedQuery.trim();
  const { results, hasHiddenMatches } = useCatalogResults(query, filters, sort);
  const hasResults = results.length > 0;
  const countLabel = t('common.flavorCount', { count: results.length });
  useSettledAnnouncement(query !== '' || hasFilters(filters) ? countLabel : undefined);

  const header = (
    <>
      {query === '' && <RecentlyViewed />}
      <SectionHeader title={countLabel}>
        <SortButton sort={sort} onChange={setSort} />
      </SectionHeader>
    </>
  );
  const footer = (
    <View style={styles.footer}>
      <AppText color="secondaryText">{t('catalog.missingFlavor')}</AppText>
      <CreateFlavorButton name={query} variant="tonal" />
    </View>
  );

  return (
    <Screen>
      <TopBar>
        <View style={styles.searchRow}>
          <SearchField
            label={t('common.searchFlavors')}
            value={typedQuery}
            onChangeText={setTypedQuery}
            style={styles.search}
          />
          <IconButton
            icon={view === 'cards' ? 'view-list' : 'view-grid-outline'}
            label={t(view === 'cards' ? 'catalog.showRows' : 'catalog.showCards')}
            onPress={() => setView(view === 'cards' ? 'rows' : 'cards')}
          />
        </View>
        <View style={styles.chips}>
          <FilterChips filters={filters} onChange={setFilters} />
        </View>
      </TopBar>
      <OfflineBanner hasResults={hasResults} />
      <CatalogList
        flavors={results}
        view={view}
        criteriaKey={JSON.stringify([query, filters, sort])}
        header={hasResults ? header : null}
        footer={hasResults ? footer : null}
        emptyState={
          <CatalogEmptyState
            query={query}
            onClearFilters={hasHiddenMatches ? () => setFilters(NO_FILTERS) : undefined}
          />
        }
      />
      {(hasResults || query === '') && (
        <FloatingButton
          icon="barcode-scan"
          label={t('catalog.scan')}
          onPress={() => navigation.navigate('Scanner')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  search: { flex: 1 },
  chips: { paddingVertical: 6 },
  footer: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
});
