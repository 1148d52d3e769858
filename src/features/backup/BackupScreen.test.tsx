import { act, screen } from '@testing-library/react-native';

import { buildRatingChange } from '../../../test/builders';
import { buildCreation } from '../../../test/devices';
import { renderApp } from '../../../test/render';

const getButton = (name) => screen.getByRole('button', { name });

const CHANGES = [
  buildRatingChange('monster-mango-loco', 9),
  buildCreation('customFlavor', 'custom', { photoFileNames: ['absent.jpg'] }),
];

/** Creates a backup, deletes its custom flavor, and opens the backup's preview. */
async function openPreview() {
  const app = await renderApp({ path: 'backup', changes: CHANGES });
  const { user, services, runtime } = app;
  await user.press(getButton('Create backup'));
  await act(() => runtime.records.write([{ kind: 'customFlavor', id: 'custom', values: null }]));
  services.filePicker.selectFile(services.sharing.shareFile.mock.lastCall[0].content);
  await user.press(getButton('Import backup'));
  return app;
}

test('an empty collection offers only the import', async () => {
  await renderApp({ path: 'backup' });
  expect(getButton('Import backup')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create backup' })).toBeNull();
});

test.each([
  ['Create backup', 'sipdex-backup-2027-04-08.zip'],
  [/Export ratings as CSV/, 'sipdex-ratings-2027-04-08.csv'],
])('%s shares %s', async (buttonName, name) => {
  const { user, services } = await renderApp({ path: 'backup', changes: CHANGES });
  await user.press(getButton(buttonName));
  expect(services.sharing.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name }));
});

test('a failed export is reported', async () => {
  const { user, services } = await renderApp({ path: 'backup', changes: CHANGES });
  services.sharing.shareFile.mockRejectedValue(new Error('disk is full'));
  await user.press(getButton('Create backup'));
  expect(screen.getByText('Couldn’t create the file')).toBeOnTheScreen();
});

test('the preview counts what the file holds', async () => {
  await openPreview();
  expect(screen.getByLabelText('Custom flavor: 1')).toBeOnTheScreen();
});

test('the summary names restored items and missing photos', async () => {
  const { user } = await openPreview();
  await user.press(screen.getByRole('checkbox', { name: 'Restore 1 item that you deleted since' }));
  await user.press(getButton('Import'));
  expect(screen.getByText(/1 deleted item was restored\.\s1 photo was missing/)).toBeOnTheScreen();
});

test('a refused file is shown with its cause', async () => {
  const { user, services } = await renderApp({ path: 'backup' });
  services.filePicker.selectFile(new Uint8Array([1, 2, 3]));
  await user.press(getButton('Import backup'));
  expect(screen.getByText(/It isn’t a Sipdex backup/)).toBeOnTheScreen();
});
