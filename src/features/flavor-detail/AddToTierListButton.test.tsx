import { act, screen } from '@testing-library/react-native';

import { buildRatingChange } from '../../../test/builders';
import {
  createSyncedDevices,
  createSyncedServices,
  syncInOrder,
  buildRows,
} from '../../../test/devices';
import { renderApp } from '../../../test/render';
import { buildTierListChange } from '../../../test/tier-lists';

const FLAVOR_ID = 'monster-mango-loco';
const RATING = buildRatingChange(FLAVOR_ID, 8);
const SUMMER = buildTierListChange('Summer');

const getButton = (name) => screen.getByRole('button', { name });
const getRadio = (name) => screen.getByRole('radio', { name });

async function openSheet(changes) {
  const { user, runtime } = await renderApp({ path: `flavors/${FLAVOR_ID}`, changes });
  await user.press(getButton('Add to tier list'));
  const getRows = (name) =>
    [...runtime.records.getState().tierList.values()].find((list) => list.name === name).rows;
  return { user, getRows };
}

test('suggests the tier of the score', async () => {
  await openSheet([RATING, SUMMER]);
  expect(getRadio('A tier, suggested')).toBeChecked();
});

test('without a score, a tier has to be chosen', async () => {
  await openSheet([SUMMER]);
  expect(getButton('Choose a tier')).toBeDisabled();
});

test('adds the flavor to the chosen list and tier', async () => {
  const { user, getRows } = await openSheet([SUMMER, buildTierListChange('Winter')]);
  await user.press(getRadio('Winter'));
  await user.press(getRadio('D tier'));
  await user.press(getButton('Add to D tier'));
  expect(getRows('Winter')).toEqual(buildRows({ D: [FLAVOR_ID] }));
});

test('moves a flavor that is already in the list', async () => {
  const tierList = buildTierListChange('Summer', { F: [FLAVOR_ID] });
  const { user, getRows } = await openSheet([RATING, tierList]);
  await user.press(getButton('Move to A tier'));
  expect(getRows('Summer')).toEqual(buildRows({ A: [FLAVOR_ID] }));
});

test('can be undone', async () => {
  const { user, getRows } = await openSheet([RATING, SUMMER]);
  await user.press(getButton('Add to A tier'));
  await user.press(getButton('Undo'));
  expect(getRows('Summer')).toEqual(buildRows({}));
});

test('without a list, creates one first', async () => {
  const { user, getRows } = await openSheet([RATING]);
  await user.press(getButton('Create'));
  await user.press(getButton('Add to A tier'));
  expect(getRows('My tier list')).toEqual(buildRows({ A: [FLAVOR_ID] }));
});

test('selects a list that is created from the sheet', async () => {
  const { user } = await openSheet([SUMMER]);
  await user.press(getButton('New tier list'));
  await user.press(getButton('Create'));
  expect(getRadio('My tier list')).toBeChecked();
});

test('a list that was edited on two devices asks for a version first', async () => {
  const { files, devices } = await createSyncedDevices(1);
  devices[0].records.write([buildTierListChange('Summer', { F: ['lipton-peach'] })]);
  await syncInOrder(devices[0]);
  const { user, runtime } = await renderApp({
    path: `flavors/${FLAVOR_ID}`,
    services: createSyncedServices(files),
    changes: [buildTierListChange('Summer', { S: ['lipton-peach'] })],
  });
  await act(runtime.sync.syncNow);
  await user.press(getButton('Add to tier list'));
  await user.press(getButton('Choose a version first'));
  expect(screen.getAllByRole('button', { name: /^Keep this version/ })).toHaveLength(2);
});
