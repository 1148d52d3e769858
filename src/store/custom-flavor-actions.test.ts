import { deleteCustomFlavor, mergeCustomFlavor, saveCustomFlavor } from './custom-flavor-actions';
import { buildRatingChange, buildStateChange, NOW } from '../../test/builders';
import { buildBarcodeChange, buildCustomFlavorChange, CUSTOM_ID } from '../../test/custom-flavors';
import { buildRows } from '../../test/devices';
import { PHOTO_BYTES } from '../../test/fakes/photo-picker';
import { createTestRuntime } from '../../test/runtime';

const TARGET_ID = 'lipton-peach';

/** A custom flavor with a photo, a rating, a note, a barcode, a tier entry and a pool entry. */
async function createRuntimeWithFlavor() {
  const rows = buildRows({ S: [CUSTOM_ID, 'lipton-lemon'] });
  const runtime = await createTestRuntime({
    changes: [
      buildCustomFlavorChange({ tags: ['mint'], photoFileNames: ['mint.jpg'] }),
      buildRatingChange(CUSTOM_ID, 9),
      buildStateChange(CUSTOM_ID, { note: 'Fresh', inStock: true }),
      buildStateChange(TARGET_ID, { note: 'Sweet' }),
      buildBarcodeChange('4006381333931', CUSTOM_ID),
      { kind: 'tierList', id: 'placed', values: { name: 'Placed', rows } },
      { kind: 'tierList', id: 'pooled', values: { name: 'Pooled', extraFlavorIds: [CUSTOM_ID] } },
    ],
  });
  await runtime.services.photos.writePhoto('mint.jpg', PHOTO_BYTES);
  return runtime;
}

function readRecords({ records }) {
  const { customFlavor, flavorState, barcode, tierList } = records.getState();
  return { customFlavor, flavorState, barcode, tierList };
}

function mergeIntoTarget(runtime) {
  const target = runtime.flavors.getState().flavorsById.get(TARGET_ID);
  mergeCustomFlavor(runtime, { customFlavorId: CUSTOM_ID, target });
}

describe.each([
  ['deleting', (runtime) => deleteCustomFlavor(runtime, CUSTOM_ID)],
  ['merging', mergeIntoTarget],
])('%s a custom flavor', (_, removeFlavor) => {
  test('leaves no record that refers to it', async () => {
    const runtime = await createRuntimeWithFlavor();
    removeFlavor(runtime);
    const entries = Object.values(readRecords(runtime)).flatMap((valuesById) => [...valuesById]);
    expect(JSON.stringify(entries)).not.toContain(CUSTOM_ID);
  });

  test('is reverted whole by Undo', async () => {
    const runtime = await createRuntimeWithFlavor();
    const expected = readRecords(runtime);
    removeFlavor(runtime);
    runtime.toasts.undo();
    expect(readRecords(runtime)).toEqual(expected);
    expect(await runtime.services.photos.listFileNames()).toEqual(['mint.jpg']);
  });

  test('removes its photo files when Undo expires', async () => {
    const runtime = await createRuntimeWithFlavor();
    removeFlavor(runtime);
    runtime.toasts.expire();
    expect(await runtime.services.photos.listFileNames()).toEqual([]);
  });
});

test('deleting keeps the other flavors of a tier list', async () => {
  const runtime = await createRuntimeWithFlavor();
  deleteCustomFlavor(runtime, CUSTOM_ID);
  const { rows } = readRecords(runtime).tierList.get('placed');
  expect(rows).toEqual(buildRows({ S: ['lipton-lemon'] }));
});

test('a second deletion keeps its photos when it ends the Undo of the first', async () => {
  const runtime = await createRuntimeWithFlavor();
  runtime.records.write([buildCustomFlavorChange({ photoFileNames: ['other.jpg'] }, 'other')]);
  await runtime.services.photos.writePhoto('other.jpg', PHOTO_BYTES);
  deleteCustomFlavor(runtime, CUSTOM_ID);
  deleteCustomFlavor(runtime, 'other');
  expect(await runtime.services.photos.listFileNames()).toEqual(['other.jpg']);
});

test('editing keeps the creation time', async () => {
  const runtime = await createRuntimeWithFlavor();
  runtime.services.clock.time += 1000;
  const input = { name: 'Wild Mint', brand: '', category: 'syrup', tags: [], photos: [] };
  await saveCustomFlavor(runtime, CUSTOM_ID, input);
  expect(readRecords(runtime).customFlavor.get(CUSTOM_ID).createdAt).toBe(NOW);
});

test.each([
  ['removes the file of a removed photo', []],
  ['keeps the file of a kept photo', ['mint.jpg']],
])('editing %s', async (_, fileNames) => {
  const runtime = await createRuntimeWithFlavor();
  const photos = fileNames.map((fileName) => ({ fileName, base64: null }));
  const input = { name: 'Garden Mint', brand: '', category: 'syrup', tags: [], photos };
  await saveCustomFlavor(runtime, CUSTOM_ID, input);
  expect(await runtime.services.photos.listFileNames()).toEqual(fileNames);
});

test('editing keeps a field that synced while the form was open', async () => {
  const runtime = await createRuntimeWithFlavor();
  const original = readRecords(runtime).customFlavor.get(CUSTOM_ID);
  runtime.records.write([{ kind: 'customFlavor', id: CUSTOM_ID, values: { brand: 'Synced' } }]);
  const { brand, category, tags } = original;
  const input = { name: 'Wild Mint', brand, category, tags, photos: [] };
  await saveCustomFlavor(runtime, CUSTOM_ID, input, original);
  expect(readRecords(runtime).customFlavor.get(CUSTOM_ID)).toMatchObject({
    name: 'Wild Mint',
    brand: 'Synced',
  });
});
