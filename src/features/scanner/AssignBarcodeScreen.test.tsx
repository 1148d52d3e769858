import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../test/render';
import { scanBarcode } from '../../../test/scanner';

const MANGO_CODE = '0036000291452';
const UNKNOWN_CODE = '4006381333931';
const STORE_INTERNAL_CODE = '20450489';
const COMMUNITY_ON = {
  kind: 'settings',
  id: 'shared',
  values: { community: true, deviceKey: '3f0e5a52-6d0c-4b53-9a53-0d7f1c1f6a11' },
};

const getButton = (name) => screen.getByRole('button', { name });
const queryHeading = (name) => screen.queryByRole('heading', { name });

async function openBarcode(code, changes = []) {
  const app = await renderApp({ path: 'scan', changes });
  await scanBarcode(app.services, code);
  return app;
}

async function assignToPeach({ user }) {
  await user.press(getButton(/^Peach/));
  await user.press(getButton('Confirm'));
  await advanceTime();
}

async function rescanBarcode({ user, services }, code) {
  await user.press(getButton('Back'));
  await scanBarcode(services, code);
}

test('shows the unknown code', async () => {
  await openBarcode(UNKNOWN_CODE);
  expect(screen.getByText('4 006381 333931')).toBeOnTheScreen();
});

test.each([UNKNOWN_CODE, STORE_INTERNAL_CODE])('a rescan of %s opens its flavor', async (code) => {
  const app = await openBarcode(code);
  await assignToPeach(app);
  await rescanBarcode(app, code);
  expect(queryHeading('Peach')).toBeOnTheScreen();
});

test('Cancel assigns nothing', async () => {
  const { user, runtime } = await openBarcode(UNKNOWN_CODE);
  await user.press(getButton(/^Peach/));
  await user.press(getButton('Cancel'));
  expect(runtime.records.getState().barcode.size).toBe(0);
});

test.each([
  ['community off', [], UNKNOWN_CODE, /stays private/],
  ['community on', [COMMUNITY_ON], UNKNOWN_CODE, /suggested to the community/],
  ['a store-internal code', [COMMUNITY_ON], STORE_INTERNAL_CODE, /stays private/],
])('the confirmation says who sees the link with %s', async (_, changes, code, expected) => {
  const { user } = await openBarcode(code, changes);
  await user.press(getButton(/^Peach/));
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  [UNKNOWN_CODE, 1],
  [STORE_INTERNAL_CODE, 0],
])('with community on, assigning %s makes %i submissions', async (code, expectedCount) => {
  const app = await openBarcode(code, [COMMUNITY_ON]);
  await assignToPeach(app);
  await advanceTime(5000);
  expect(app.services.api.submitBarcode).toHaveBeenCalledTimes(expectedCount);
});

test('a custom flavor created here gets the code', async () => {
  const app = await openBarcode(UNKNOWN_CODE);
  await app.user.paste(screen.getByRole('searchbox'), 'Garden Mint');
  await app.user.press(getButton('Create custom flavor'));
  await app.user.press(getButton('Save'));
  await rescanBarcode(app, UNKNOWN_CODE);
  expect(queryHeading('Garden Mint')).toBeOnTheScreen();
});

describe('Wrong flavor?', () => {
  async function correctMango(actionName) {
    const app = await openBarcode(MANGO_CODE);
    await app.user.press(getButton('Wrong flavor?'));
    await app.user.press(getButton(actionName));
    return app;
  }

  test.each([
    ['the code of another flavor', MANGO_CODE],
    ['an invalid code', 'abc'],
  ])('is not offered for a link with %s', async (_, code) => {
    await renderApp({ path: `flavors/lipton-peach?scannedCode=${code}` });
    expect(queryHeading('Peach')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Wrong flavor?' })).toBeNull();
  });

  test('reassigns a catalog code', async () => {
    const app = await correctMango('Choose another flavor');
    await assignToPeach(app);
    await rescanBarcode(app, MANGO_CODE);
    expect(queryHeading('Peach')).toBeOnTheScreen();
  });

  test('unlinks a catalog code', async () => {
    const app = await correctMango('Unlink barcode');
    await rescanBarcode(app, MANGO_CODE);
    expect(queryHeading('Assign barcode')).toBeOnTheScreen();
  });

  test('Undo links the code again', async () => {
    const app = await correctMango('Unlink barcode');
    await app.user.press(getButton('Undo'));
    await rescanBarcode(app, MANGO_CODE);
    expect(queryHeading('Mango Loco')).toBeOnTheScreen();
  });
});
