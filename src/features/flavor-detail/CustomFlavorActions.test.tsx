import { act, screen } from '@testing-library/react-native';

import { buildRatingChange, buildStateChange } from '../../../test/builders';
import { buildCustomFlavorChange, CUSTOM_ID } from '../../../test/custom-flavors';
import { createSyncedDevices, createSyncedServices, syncInOrder } from '../../../test/devices';
import { renderApp } from '../../../test/render';
import { buildTierListChange } from '../../../test/tier-lists';

const TARGET_ID = 'lipton-peach';

const getButton = (name) => screen.getByRole('button', { name });
const queryHeading = (name) => screen.queryByRole('heading', { name });

function openFlavor(changes = [buildCustomFlavorChange()]) {
  return renderApp({ path: `flavors/${CUSTOM_ID}`, changes });
}

test('the detail shows an edit after Save', async () => {
  const { user } = await openFlavor();
  await user.press(getButton('Edit'));
  await user.paste(screen.getByLabelText('Name'), 'Wild Mint');
  await user.press(getButton('Save'));
  expect(queryHeading('Wild Mint')).toBeOnTheScreen();
});

describe('Delete', () => {
  async function answerConfirmation(answer) {
    const app = await openFlavor();
    await app.user.press(getButton('Delete'));
    await app.user.press(getButton(answer));
    return app;
  }

  test('Cancel keeps the flavor', async () => {
    await answerConfirmation('Cancel');
    expect(queryHeading('Garden Mint')).toBeOnTheScreen();
  });

  test('returns to a catalog without the flavor', async () => {
    await answerConfirmation('Delete flavor');
    expect(queryHeading('8 flavors')).toBeOnTheScreen();
  });

  test('Undo puts the flavor back into the catalog', async () => {
    const { user } = await answerConfirmation('Delete flavor');
    await user.press(getButton('Undo'));
    expect(queryHeading('9 flavors')).toBeOnTheScreen();
  });
});

describe('the merge', () => {
  async function startMerge(changes) {
    const app = await openFlavor([
      buildCustomFlavorChange({ name: 'PEACH', brand: 'lipton' }),
      ...changes,
    ]);
    await app.user.press(getButton('Merge into catalog flavor'));
    return app;
  }

  test('is not offered without a matching catalog flavor', async () => {
    await openFlavor();
    expect(screen.queryByRole('button', { name: 'Merge into catalog flavor' })).toBeNull();
  });

  test('opens the catalog flavor with the rating', async () => {
    const { user } = await startMerge([buildRatingChange(CUSTOM_ID, 9)]);
    await user.press(getButton('Merge'));
    expect(queryHeading('Peach')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Your score 9.0/)).toBeOnTheScreen();
  });

  test.each(['9.0', '6.0'])('keeps the chosen %s when both are rated', async (score) => {
    const ratings = [buildRatingChange(CUSTOM_ID, 9), buildRatingChange(TARGET_ID, 6)];
    const { user } = await startMerge(ratings);
    await user.press(getButton(new RegExp(`^Keep ${score}`)));
    expect(screen.getByLabelText(new RegExp(`^Your score ${score}`))).toBeOnTheScreen();
  });

  test('is refused when the notes would not fit into one', async () => {
    await startMerge([
      buildStateChange(CUSTOM_ID, { note: 'a'.repeat(1500) }),
      buildStateChange(TARGET_ID, { note: 'b'.repeat(1500) }),
    ]);
    expect(queryHeading('The notes don’t fit together')).toBeOnTheScreen();
  });
});

describe('with a sync conflict', () => {
  const MERGE = 'Merge into catalog flavor';
  const buildNotes = (id) => ['Sweet', 'Fizzy'].map((note) => buildStateChange(id, { note }));
  const buildLists = (...versions) => versions.map((ids) => buildTierListChange('Summer', ids));

  async function pressDuringConflict(buttonName, [olderChange, newerChange]) {
    const { files, devices } = await createSyncedDevices(1);
    devices[0].records.write([olderChange]);
    await syncInOrder(devices[0]);
    const services = createSyncedServices(files);
    services.clock.time += 1000;
    const changes = [buildCustomFlavorChange({ name: 'Peach', brand: 'Lipton' }), newerChange];
    const app = await renderApp({ path: `flavors/${CUSTOM_ID}`, services, changes });
    await act(app.runtime.sync.syncNow);
    await app.user.press(getButton(buttonName));
    return app;
  }

  test.each([
    ['Delete', 'its note', buildNotes(CUSTOM_ID)],
    ['Delete', 'a list that has it', buildLists({ S: [TARGET_ID] }, { S: [CUSTOM_ID] })],
    [MERGE, 'the note of the catalog flavor', buildNotes(TARGET_ID)],
    [
      MERGE,
      'a list whose older version has it',
      buildLists({ S: [CUSTOM_ID] }, { S: [TARGET_ID] }),
    ],
  ])('%s first leads to the versions of %s', async (buttonName, _, changes) => {
    const { user } = await pressDuringConflict(buttonName, changes);
    await user.press(getButton('Show versions'));
    expect(screen.getAllByRole('button', { name: /^Keep this version/ })).toHaveLength(2);
  });

  test('Delete ignores a list without the flavor', async () => {
    await pressDuringConflict('Delete', buildLists({ S: [TARGET_ID] }, { F: [TARGET_ID] }));
    expect(getButton('Delete flavor')).toBeOnTheScreen();
  });
});
