import { screen } from '@testing-library/react-native';

import { buildRatingChange } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/services';
import { advanceTime, renderApp } from '../../../test/render';
import { ApiError } from '../../services/api/api';

const OPT_IN = { kind: 'settings', id: 'shared', values: { community: true } };
const RATINGS = [
  buildRatingChange('lipton-peach', 5),
  buildRatingChange('monster-green-apple', 9),
  buildRatingChange('holy-apple-alligator', 10),
];
const ENTRIES = [
  { flavorId: 'lipton-lemon', average: 9.14, count: 88 },
  { flavorId: 'not-in-cached-catalog', average: 9, count: 3 },
  { flavorId: 'monster-mango-loco', average: 8.4, count: 1212 },
];

function createServices(entries = ENTRIES) {
  const services = createFakeServices();
  services.api.getChart.mockResolvedValue({ entries });
  return services;
}

async function openCharts(changes, services = createServices()) {
  const app = await renderApp({ path: 'charts', changes, services });
  await advanceTime(10);
  async function press(role, name) {
    await app.user.press(screen.getByRole(role, { name }));
    await advanceTime(10);
  }
  return { ...app, api: services.api, press };
}

const getRowLabels = () =>
  screen.queryAllByRole('button', { name: /Rank \d/ }).map((row) => row.props.accessibilityLabel);
const getRankedNames = () => getRowLabels().map((label) => label.split(',')[0]);

describe('recommendations', () => {
  test('ask for three ratings', async () => {
    await openCharts(RATINGS.slice(1));
    expect(screen.getByText('Rate 3 flavors to get suggestions')).toBeOnTheScreen();
  });

  test('name the liked tag', async () => {
    await openCharts(RATINGS);
    const name = /^Baked Apple Boar.*Because you like apple$/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('with community off', () => {
  test('Your Charts opens, ranked by own score', async () => {
    await openCharts(RATINGS);
    expect(getRankedNames()).toEqual(['Apple Alligator', 'Green Apple', 'Peach']);
  });

  test('Your Charts filters by brand', async () => {
    const { press } = await openCharts(RATINGS);
    await press('button', 'Brand');
    await press('radio', 'Monster');
    expect(getRankedNames()).toEqual(['Green Apple']);
  });

  test('filters without a match can be cleared', async () => {
    const { press } = await openCharts(RATINGS);
    await press('button', 'Category');
    await press('radio', 'Syrup');
    await press('button', 'Clear filters');
    expect(getRankedNames()).toHaveLength(3);
  });

  test('the community tabs explain the switch and request nothing', async () => {
    const { api, press } = await openCharts([]);
    for (const name of ['Overall', 'By brand', 'By category']) {
      await press('tab', name);
      expect(screen.getByText(/^Turn on Community to see/)).toBeOnTheScreen();
    }
    expect(api.getChart).not.toHaveBeenCalled();
  });

  test('turning it on loads the chart', async () => {
    const { press } = await openCharts([]);
    await press('tab', 'Overall');
    await press('button', 'Turn on Community');
    expect(getRankedNames()).toEqual(['Lemon', 'Mango Loco']);
  });
});

describe('with community on', () => {
  test('rows have the rank, average and count from the server', async () => {
    await openCharts([OPT_IN]);
    expect(getRowLabels()).toEqual([
      'Lemon, Lipton, Iced tea, Rank 1, Community average 9.1, 88 ratings',
      'Mango Loco, Monster, Energy, Rank 3, Community average 8.4, 1,212 ratings',
    ]);
  });

  test.each([
    ['By brand', 'Lipton', { brandId: 'lipton' }],
    ['By category', 'Iced tea', { category: 'icedtea' }],
  ])('%s requests the chart of %s', async (tabName, chipName, expectedFilter) => {
    const { api, press } = await openCharts([OPT_IN]);
    await press('tab', tabName);
    await press('radio', chipName);
    expect(api.getChart).toHaveBeenLastCalledWith(expectedFilter);
  });

  test('an empty chart explains the minimum', async () => {
    await openCharts([OPT_IN], createServices([]));
    expect(screen.getByText('Not enough ratings yet')).toBeOnTheScreen();
  });

  test('a failed chart can be retried', async () => {
    const services = createServices();
    services.api.getChart.mockRejectedValueOnce(new ApiError('Network Error', null));
    const { press } = await openCharts([OPT_IN], services);
    await press('button', 'Retry');
    expect(getRankedNames()).toHaveLength(2);
  });

  test('after a restart offline, the cached chart shows with its date', async () => {
    const { services, unmount } = await openCharts([OPT_IN]);
    await unmount();
    services.api.getChart.mockRejectedValue(new ApiError('Network Error', null));
    await openCharts([], services);
    expect(getRankedNames()).toHaveLength(2);
    expect(screen.getByText('Offline – charts from 8 April 2027')).toBeOnTheScreen();
  });
});
