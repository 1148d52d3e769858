import { z } from 'zod';

import type { ChartFilter } from '../../services/api/api';
import { defineDeviceValue } from '../device-values';
import type { Runtime } from '../runtime';

const MAX_CACHED_CHARTS = 30;

const cachedChartSchema = z.object({
  key: z.string(),
  fetchedAt: z.number(),
  entries: z.array(z.object({ flavorId: z.string(), average: z.number(), count: z.number() })),
});

type CachedChart = z.infer<typeof cachedChartSchema>;

/** The most recently fetched community charts, newest first, for offline use. */
export const CACHED_CHARTS = defineDeviceValue('charts', z.array(cachedChartSchema), []);

export function getChartKey({ brandId = '', category }: ChartFilter): string {
  return `${brandId}/${category ?? ''}`;
}

export async function fetchChart(
  { services, deviceValues }: Runtime,
  filter: ChartFilter,
): Promise<CachedChart> {
  const { entries } = await services.api.getChart(filter);
  const chart = { key: getChartKey(filter), fetchedAt: services.clock.now(), entries };
  const otherCharts = deviceValues.get(CACHED_CHARTS).filter(({ key }) => key !== chart.key);
  deviceValues.set(CACHED_CHARTS, [chart, ...otherCharts].slice(0, MAX_CACHED_CHARTS));
  return chart;
}
