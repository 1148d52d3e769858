import { screen } from '@testing-library/react-native';

import { buildRatingChange } from '../../../test/builders';
import { buildRows } from '../../../test/devices';
import { renderApp } from '../../../test/render';
import { buildTierListChange } from '../../../test/tier-lists';

const SUMMER_IDS = { S: ['monster-mango-loco', 'unknown'], B: ['lipton-peach'] };
const SUMMER = buildTierListChange('Summer', SUMMER_IDS);
const TWENTY_LISTS = Array.from({ length: 20 }, (_, index) => buildTierListChange(`List ${index}`));

const getButton = (name) => screen.getByRole('button', { name });
const openTiers = (changes = []) => renderApp({ path: 'tiers', changes });

async function chooseOption(user, listName, optionName) {
  await user.press(getButton(`Options for ${listName}`));
  await user.press(getButton(optionName));
}

async function submitName(user, name, buttonName) {
  await user.paste(screen.getByLabelText('Name'), name);
  await user.press(getButton(buttonName));
}

test('a card counts the flavors that this device knows', async () => {
  await openTiers([SUMMER]);
  expect(getButton('Summer, 2 flavors · edited today')).toBeOnTheScreen();
});

test('a card of a list that has a link says that it is shared', async () => {
  await openTiers([SUMMER, { kind: 'shareLink', id: 'slug', values: { tierListId: 'Summer' } }]);
  expect(getButton('Summer, 2 flavors · shared')).toBeOnTheScreen();
});

test('a new list opens in the editor under its trimmed name', async () => {
  const { user } = await openTiers();
  await user.press(getButton('New tier list'));
  await submitName(user, '  Winter ', 'Create');
  expect(screen.getByRole('heading', { name: 'Winter' })).toBeOnTheScreen();
});

test('a list for one brand starts with only that brand in its pool', async () => {
  const { user } = await openTiers([
    buildRatingChange('monster-mango-loco', 9),
    buildRatingChange('lipton-peach', 6),
  ]);
  await user.press(getButton('New tier list'));
  await user.press(screen.getByRole('radio', { name: 'One brand' }));
  await user.press(screen.getByRole('radio', { name: 'Lipton' }));
  await user.press(getButton('Create'));
  expect(getButton(/unplaced$/)).toHaveAccessibleName('Peach, Lipton, unplaced');
});

test.each([
  ['a blank name', '  '],
  ['61 characters', 'x'.repeat(61)],
])('%s is refused', async (_, name) => {
  const { user } = await openTiers();
  await user.press(getButton('New tier list'));
  await submitName(user, name, 'Create');
  expect(screen.getByText('Enter a name of up to 60 characters.')).toBeOnTheScreen();
});

test('at 20 lists, New explains the limit', async () => {
  const { user } = await openTiers(TWENTY_LISTS);
  await user.press(getButton('New tier list'));
  expect(screen.getByText(/up to 20 tier lists/)).toBeOnTheScreen();
});

test('at 20 lists, Duplicate explains the limit', async () => {
  const { user } = await openTiers(TWENTY_LISTS);
  await chooseOption(user, 'List 0', 'Duplicate');
  expect(screen.getByText(/up to 20 tier lists/)).toBeOnTheScreen();
});

describe.each([
  ['Rename', ['Winter'], (user) => submitName(user, 'Winter', 'Save')],
  ['Duplicate', ['Summer', 'Summer (copy)'], null],
  ['Delete', [], null],
])('%s', (optionName, expectedNames, confirmOption) => {
  const buildList = (name) => expect.objectContaining({ name, rows: buildRows(SUMMER_IDS) });

  async function applyOption() {
    const { user, runtime } = await openTiers([SUMMER]);
    await chooseOption(user, 'Summer', optionName);
    await confirmOption?.(user);
    return { user, getLists: () => [...runtime.records.getState().tierList.values()] };
  }

  test(`leaves the lists [${expectedNames}]`, async () => {
    const { getLists } = await applyOption();
    expect(getLists()).toEqual(expectedNames.map(buildList));
  });

  test('can be undone', async () => {
    const { user, getLists } = await applyOption();
    await user.press(getButton('Undo'));
    expect(getLists()).toEqual([buildList('Summer')]);
  });
});
