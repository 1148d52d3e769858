import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createCommunityItems, createOwnItems, type ChartItem } from './chart-items';
import { CommunityEmptyState, CommunityOffState, OwnEmptyState } from './ChartEmptyState';
import { ChartFilters } from './ChartFilters';
import { ChartRow } from './ChartRow';
import { Recommendations } from './Recommendations';
import { CHART_TABS, useChartSelection } from './use-chart-selection';
import { useCommunityChart } from './use-community-chart';
import { Banner } from '../../components/Banner';
import { Screen, TabTitle, TopBar } from '../../components/Screen';
import { TopTabs } from '../../components/TopTabs';
import { useFormatter } from '../../i18n/hooks';
import { useFlavorIndex, useFlavorStates, useSettings } from '../../store/hooks';
import { useRatedFlavors } from '../../store/use-rated-flavors';
import { createStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

export function ChartsScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const { community } = useSettings();
  const { flavorsById } = useFlavorIndex();
  const states = useFlavorStates();
  const ratedFlavors = useRatedFlavors();
  const selection = useChartSelection();
  const isOwnTab = selection.tab === 'own';
  const isCommunityChart = community && !isOwnTab;
  const { chart, isError, refetch } = useCommunityChart(isCommunityChart ? selection.filter : null);
  const listRef = useRef<FlashListRef<ChartItem>>(null);
  const [isPulled, setIsPulled] = useState(false);
  const items = isOwnTab
    ? createOwnItems(ratedFlavors, states, selection.filter)
    : createCommunityItems(chart?.entries ?? [], flavorsById);

  useScrollToTop(listRef);

  function refreshChart() {
    setIsPulled(true);
    void refetch().then(() => setIsPulled(false));
  }

  function renderEmptyState() {
    if (isOwnTab)
      return <OwnEmptyState hasRatings={ratedFlavors.length > 0} selection={selection} />;
    if (!community) return <CommunityOffState />;
    return (
      <CommunityEmptyState
        isLoaded={chart !== undefined}
        isError={isError}
        onRetry={() => void refetch()}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <Recommendations ratedFlavors={ratedFlavors} />
      <View style={styles.tabs}>
        <TopTabs
          tabs={CHART_TABS.map((key) => ({ key, label: t(`charts.tab.${key}`) }))}
          selectedKey={selection.tab}
          onSelect={selection.setTab}
        />
      </View>
      {isError && chart && (
        <Banner
          icon="cloud-off-outline"
          message={t('charts.offline', { date: formatDate(chart.fetchedAt) })}
        />
      )}
      {(isOwnTab ? ratedFlavors.length > 0 : community) && <ChartFilters selection={selection} />}
    </View>
  );

  return (
    <Screen>
      <TopBar>
        <TabTitle title={t('common.tabs.charts')} />
      </TopBar>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ rank }) => String(rank)}
        renderItem={({ item }) => <ChartRow item={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isPulled}
        onRefresh={isCommunityChart ? refreshChart : undefined}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyState()}
      />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingTop: SPACING.xs },
  tabs: { borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
