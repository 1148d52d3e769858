import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';

import type { ChartFilter } from '../../services/api/api';
import { CACHED_CHARTS, fetchChart, getChartKey } from '../../store/community/chart-cache';
import { useDeviceValue, useRuntime } from '../../store/hooks';

const STALE_TIME_MS = 30_000;

/** The cached chart for `filter`, refreshed when the screen gains focus. Null requests nothing. */
export function useCommunityChart(filter: ChartFilter | null) {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const [cachedCharts] = useDeviceValue(CACHED_CHARTS);
  const key = filter && getChartKey(filter);
  const { data, isError, refetch } = useQuery({
    queryKey: ['chart', key],
    queryFn: filter ? () => fetchChart(runtime, filter) : skipToken,
    enabled: isFocused,
    staleTime: STALE_TIME_MS,
    networkMode: 'always',
  });
  return { chart: data ?? cachedCharts.find((chart) => chart.key === key), isError, refetch };
}
