import { act, screen } from '@testing-library/react-native';

import { buildCatalogFlavor, buildRatingChange, buildStateChange } from '../../../test/builders';
import { buildSmallCatalog } from '../../../test/catalogs';
import { createFakeServices } from '../../../test/fakes/services';
import { renderApp } from '../../../test/render';
import * as flavorSummary from '../../components/use-flavor-summary';
import { setStatus } from '../../store/flavor-actions';

const getButton = (name) => screen.getByRole('button', { name });

function getListedNames() {
  const cells = screen.queryAllByRole('button', { name: /, (Energy|Booster|Iced tea)/ });
  return cells.map((cell) => cell.props.accessibilityLabel.split(',')[0]).sort();
}

function renderWithDiscontinuedFlavor(changes = []) {
  const flavors = [
    buildCatalogFlavor({ id: 'khaos', name: 'Khaos', active: false }),
    buildCatalogFlavor(),
  ];
  return renderApp({
    changes,
    services: createFakeServices({ catalog: buildSmallCatalog({ flavors }) }),
  });
}

test('a flavor reads as one sentence', async () => {
  await renderApp({ changes: [buildRatingChange('holy-baked-apple-boar', 9)] });
  expect(
    getButton('Baked Apple Boar, HOLY, Booster, Limited, Your score 9.0, Tried'),
  ).toBeOnTheScreen();
});

test('typing narrows the list', async () => {
  const { user } = await renderApp();
  await user.type(screen.getByRole('searchbox'), 'holy app');
  expect(getListedNames()).toEqual(['Apple Alligator', 'Baked Apple Boar']);
});

test('values within a chip are alternatives', async () => {
  const { user } = await renderApp();
  await user.press(getButton('Brand'));
  await user.press(screen.getByRole('checkbox', { name: 'Lipton' }));
  await user.press(screen.getByRole('checkbox', { name: 'Monster' }));
  await user.press(getButton('Done'));
  expect(screen.getByRole('heading', { name: '5 flavors' })).toBeOnTheScreen();
});

test('chips combine', async () => {
  const { user } = await renderApp({ changes: [buildRatingChange('lipton-peach', 9)] });
  await user.press(screen.getByRole('checkbox', { name: 'Not tried yet' }));
  await user.press(getButton('Category'));
  await user.press(screen.getByRole('checkbox', { name: 'Iced tea' }));
  await user.press(getButton('Done'));
  expect(getListedNames()).toEqual(['Lemon']);
});

test('Clear filters shows the matches that the filters hid', async () => {
  const { user } = await renderApp();
  await user.press(screen.getByRole('checkbox', { name: 'Limited' }));
  await user.type(screen.getByRole('searchbox'), 'loco');
  await user.press(getButton('Clear filters'));
  expect(getListedNames()).toEqual(['Mango Loco']);
});

test('Clear filters is not offered when the query itself matches nothing', async () => {
  const { user } = await renderApp();
  await user.press(screen.getByRole('checkbox', { name: 'Limited' }));
  await user.type(screen.getByRole('searchbox'), 'xyzzy');
  expect(
    screen.getAllByRole('button', { name: /Clear filters|Create custom flavor/ }),
  ).toHaveLength(1);
});

test('the view and the sort order survive a restart', async () => {
  const { user, services, unmount } = await renderApp();
  await user.press(getButton('Show as rows'));
  await user.press(getButton('Sort by: Newest'));
  await user.press(screen.getByRole('radio', { name: 'Name' }));
  await unmount();
  await renderApp({ services });
  expect(screen.getAllByRole('button', { name: /^(Show as cards|Sort by: Name)$/ })).toHaveLength(
    2,
  );
});

describe('Recently viewed', () => {
  async function viewPeach() {
    const app = await renderApp({ path: 'flavors/lipton-peach' });
    await app.user.press(getButton('Back'));
    return app;
  }

  test('lists an opened flavor', async () => {
    await viewPeach();
    expect(getButton('Peach, Lipton')).toBeOnTheScreen();
  });

  test('is hidden during a search', async () => {
    const { user } = await viewPeach();
    await user.type(screen.getByRole('searchbox'), 'p');
    expect(screen.queryByText('Recently viewed')).not.toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    const { user } = await viewPeach();
    await user.press(getButton('Clear recently viewed'));
    expect(screen.queryByText('Recently viewed')).not.toBeOnTheScreen();
  });
});

describe('a discontinued flavor', () => {
  test('is not listed', async () => {
    await renderWithDiscontinuedFlavor();
    expect(getListedNames()).toEqual(['Mango Loco']);
  });

  test('is found by search, with its label', async () => {
    const { user } = await renderWithDiscontinuedFlavor();
    await user.type(screen.getByRole('searchbox'), 'khaos');
    expect(screen.getByText('Discontinued')).toBeOnTheScreen();
  });

  test("is listed when it is in the user's records", async () => {
    await renderWithDiscontinuedFlavor([buildStateChange('khaos', { favorite: true })]);
    expect(getListedNames()).toEqual(['Khaos', 'Mango Loco']);
  });
});

test('Retry loads the catalog after a first launch without a connection', async () => {
  const services = createFakeServices();
  services.api.isOffline = true;
  const { user } = await renderApp({ services });
  services.api.isOffline = false;
  await user.press(getButton('Retry'));
  expect(screen.getByRole('heading', { name: '8 flavors' })).toBeOnTheScreen();
});

test('the offline banner names the date of the last refresh', async () => {
  const { runtime, services } = await renderApp();
  services.api.isOffline = true;
  await act(runtime.catalog.refresh);
  expect(screen.getByText('Offline – catalog from 8 April 2027')).toBeOnTheScreen();
});

test('opening a flavor does not write the catalog again', async () => {
  const { user, services } = await renderApp();
  services.documentFiles.setItem.mockClear();
  await user.press(getButton(/^Green Apple/));
  expect(services.documentFiles.setItem).not.toHaveBeenCalled();
});

test.each(['Show as rows', 'Not tried yet'])(
  'after %s, toggling a flavor renders only its own cell',
  async (label) => {
    const { runtime, user } = await renderApp();
    await user.press(screen.getByLabelText(label));
    const renderCell = jest.spyOn(flavorSummary, 'useFlavorSummary');
    renderCell.mockClear();
    await act(() => setStatus(runtime, 'holy-apple-alligator', 'favorite', true));
    expect(renderCell.mock.calls.map(([flavor]) => flavor.id)).toEqual(['holy-apple-alligator']);
  },
);
