import { screen } from '@testing-library/react-native';

import { buildCustomFlavorChange, CUSTOM_ID } from '../../../test/custom-flavors';
import { PHOTO_BASE64, PHOTO_BYTES } from '../../../test/fakes/photo-picker';
import { renderApp } from '../../../test/render';

const getButton = (name) => screen.getByRole('button', { name });
const queryHeading = (name) => screen.queryByRole('heading', { name });
const getSavedFlavors = ({ runtime }) => [...runtime.records.getState().customFlavor.values()];

async function openForm(name = 'Garden Mint') {
  const app = await renderApp({ path: 'custom-flavor' });
  await app.user.paste(screen.getByLabelText('Name'), name);
  return app;
}

async function saveForm(app) {
  await app.user.press(getButton('Save'));
  return getSavedFlavors(app)[0];
}

async function addPhoto({ user }, source = 'Choose from library') {
  await user.press(getButton('Add photo'));
  await user.press(getButton(source));
}

test('Save opens the new flavor', async () => {
  await saveForm(await openForm());
  expect(queryHeading('Garden Mint')).toBeOnTheScreen();
});

test('a blank name is refused', async () => {
  const app = await openForm('  ');
  expect(await saveForm(app)).toBeUndefined();
  expect(screen.getByRole('alert')).toHaveTextContent('Give the flavor a name.');
});

test.each([
  ['Name', 80],
  ['Brand', 60],
])('%s shows its limit of %i characters when it is exceeded', async (label, limit) => {
  const { user } = await openForm();
  await user.paste(screen.getByLabelText(label), 'x'.repeat(limit + 1));
  expect(screen.getByRole('alert')).toHaveTextContent(`Use ${limit} characters or fewer.`);
});

test('saves the chosen category', async () => {
  const app = await openForm();
  await app.user.press(screen.getByRole('radio', { name: 'Syrup' }));
  expect((await saveForm(app)).category).toBe('syrup');
});

test('a link with an invalid barcode assigns none', async () => {
  const app = await renderApp({ path: 'custom-flavor?name=Mint&barcode=123' });
  expect((await saveForm(app)).name).toBe('Mint');
  expect(app.runtime.records.getState().barcode.size).toBe(0);
});

test('a link with a repeated name opens an empty form', async () => {
  await renderApp({ path: 'custom-flavor?name=Mint&name=Lime' });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('saving from a link with a barcode leaves no scanner behind the flavor', async () => {
  const app = await renderApp({ path: 'custom-flavor?name=Mint&barcode=4006381333931' });
  await saveForm(app);
  await app.user.press(getButton('Back'));
  expect(screen.getByRole('tab', { name: 'Catalog' })).toBeSelected();
});

describe('the brand', () => {
  test('can be typed', async () => {
    const app = await openForm();
    await app.user.paste(screen.getByLabelText('Brand'), ' Homemade ');
    expect((await saveForm(app)).brand).toBe('Homemade');
  });

  test('is suggested from the catalog', async () => {
    const app = await openForm();
    await app.user.paste(screen.getByLabelText('Brand'), 'lip');
    await app.user.press(screen.getByRole('radio', { name: 'Lipton' }));
    expect((await saveForm(app)).brand).toBe('Lipton');
  });

  test('can be picked from the list', async () => {
    const app = await openForm();
    await app.user.press(getButton('All brands'));
    await app.user.press(screen.getByRole('radio', { name: 'Monster' }));
    expect((await saveForm(app)).brand).toBe('Monster');
  });
});

describe('tags', () => {
  async function searchTags({ user }, query) {
    await user.press(getButton('Choose tags'));
    await user.paste(screen.getByRole('searchbox'), query);
  }

  test('a catalog tag is saved by its id', async () => {
    const app = await openForm();
    await searchTags(app, 'black t');
    await app.user.press(screen.getByRole('checkbox', { name: 'Black tea' }));
    await app.user.press(getButton('Done'));
    expect((await saveForm(app)).tags).toEqual(['black-tea']);
  });

  test('other text becomes an own tag', async () => {
    const app = await openForm();
    await searchTags(app, 'Woodsmoke');
    await app.user.press(getButton('Add “Woodsmoke”'));
    await app.user.press(getButton('Done'));
    expect((await saveForm(app)).tags).toEqual(['Woodsmoke']);
  });

  test('an eleventh tag cannot be chosen', async () => {
    const changes = [buildCustomFlavorChange({ tags: [...'abcdefghij'] })];
    await searchTags(
      await renderApp({ path: `custom-flavor?flavorId=${CUSTOM_ID}`, changes }),
      'mango',
    );
    expect(screen.getByRole('checkbox', { name: 'Mango' })).toBeDisabled();
  });
});

describe('photos', () => {
  test('are stored under a UUID file name', async () => {
    const app = await openForm();
    await addPhoto(app);
    const [fileName] = (await saveForm(app)).photoFileNames;
    expect(fileName).toMatch(/^[\da-f-]{36}\.jpg$/);
    expect(await app.services.photos.readPhoto(fileName)).toEqual(PHOTO_BYTES);
  });

  test('cannot be added past three', async () => {
    const app = await openForm();
    app.services.photoPicker.pickPhotos.mockResolvedValue(Array(3).fill(PHOTO_BASE64));
    await addPhoto(app);
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  test('a removed photo is not stored', async () => {
    const app = await openForm();
    await addPhoto(app);
    await app.user.press(getButton('Remove photo 1'));
    expect((await saveForm(app)).photoFileNames).toEqual([]);
  });

  test('cannot be removed while another is being added', async () => {
    const app = await openForm();
    await addPhoto(app);
    app.services.photoPicker.pickPhotos.mockReturnValue(new Promise(() => {}));
    await addPhoto(app);
    expect(getButton('Remove photo 1')).toBeDisabled();
  });

  test('a blocked camera leads to the settings', async () => {
    const app = await openForm();
    app.services.camera.permission = 'blocked';
    await addPhoto(app, 'Take a photo');
    await app.user.press(getButton('Open settings'));
    expect(app.services.camera.openSettings).toHaveBeenCalledTimes(1);
  });

  test('an unreadable photo is reported', async () => {
    const app = await openForm();
    app.services.photoPicker.pickPhotos.mockRejectedValue(new Error('cannot decode image'));
    await addPhoto(app);
    expect(queryHeading('Couldn’t add the photo')).toBeOnTheScreen();
  });

  async function failPhotoCopy() {
    const app = await openForm();
    app.services.photos.writePhoto.mockRejectedValueOnce(new Error('no space left on device'));
    await addPhoto(app);
    await saveForm(app);
    return app;
  }

  test('a failed copy is reported and saves no flavor', async () => {
    const app = await failPhotoCopy();
    expect(queryHeading('Couldn’t save the photos')).toBeOnTheScreen();
    expect(getSavedFlavors(app)).toEqual([]);
  });

  test('a failed copy keeps the input for another attempt', async () => {
    const app = await failPhotoCopy();
    await app.user.press(getButton('Keep editing'));
    const expected = { name: 'Garden Mint', photoFileNames: [expect.any(String)] };
    expect(await saveForm(app)).toMatchObject(expected);
  });
});

describe('leaving', () => {
  test('an unchanged form does not ask', async () => {
    const { user } = await renderApp({ path: 'custom-flavor?name=Mint' });
    await user.press(getButton('Back'));
    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });

  test('Keep editing keeps the input', async () => {
    const { user } = await openForm();
    await user.press(getButton('Back'));
    await user.press(getButton('Keep editing'));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garden Mint');
  });

  test('Discard leaves without saving', async () => {
    const app = await openForm();
    await app.user.press(getButton('Back'));
    await app.user.press(getButton('Discard'));
    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
    expect(getSavedFlavors(app)).toEqual([]);
  });
});

test('editing a flavor that does not exist says so', async () => {
  await renderApp({ path: 'custom-flavor?flavorId=unknown' });
  expect(queryHeading('Flavor not found')).toBeOnTheScreen();
});
