import { act, screen } from '@testing-library/react-native';

import { createFakeCamera } from '../../../test/fakes/camera';
import { createFakeServices } from '../../../test/fakes/services';
import { advanceTime, renderApp } from '../../../test/render';
import { emitRead, scanBarcode } from '../../../test/scanner';

const MANGO_CODE = '0036000291452';
const UNKNOWN_CODE = '4006381333931';

function openScanner(cameraOptions = {}) {
  const services = createFakeServices({ camera: createFakeCamera(cameraOptions) });
  return renderApp({ path: 'scan', services });
}

const getButton = (name) => screen.getByRole('button', { name });
const queryHeading = (name) => screen.queryByRole('heading', { name });

describe('scanning', () => {
  test.each([
    ['upc_a', '036000291452'],
    ['ean13', MANGO_CODE],
  ])('%s %s opens its flavor', async (type, data) => {
    const { services } = await openScanner();
    await scanBarcode(services, data, type);
    expect(queryHeading('Mango Loco')).toBeOnTheScreen();
  });

  test('navigates on the second identical read in a row', async () => {
    const { services } = await openScanner();
    await emitRead(services, UNKNOWN_CODE);
    await emitRead(services, '96385074', 'ean8');
    await emitRead(services, UNKNOWN_CODE);
    expect(queryHeading('Assign barcode')).toBeNull();
    await emitRead(services, UNKNOWN_CODE);
    expect(queryHeading('Assign barcode')).toBeOnTheScreen();
  });

  test('reads that arrive before the camera stops count as one scan', async () => {
    const { services } = await openScanner();
    const reads = Array(5).fill({ type: 'ean13', data: UNKNOWN_CODE });
    await act(() => reads.forEach(services.camera.preview.onRead));
    expect(services.device.playHaptic.mock.calls).toEqual([['success']]);
  });

  test('a wrong check digit is ignored', async () => {
    const { services } = await openScanner();
    await scanBarcode(services, '036000291453', 'upc_a');
    expect(queryHeading('Scan a barcode')).toBeOnTheScreen();
  });

  test('the camera is released behind another screen', async () => {
    const { services } = await openScanner();
    await scanBarcode(services, MANGO_CODE);
    expect(services.camera.preview).toBeNull();
  });

  test('reads are ignored while a code is being typed', async () => {
    const { services, user } = await openScanner();
    await user.press(getButton('Type code'));
    await scanBarcode(services, MANGO_CODE);
    expect(services.device.playHaptic).not.toHaveBeenCalled();
  });

  test('the switch turns the torch on', async () => {
    const { services, user } = await openScanner();
    await user.press(screen.getByRole('switch', { name: 'Flashlight' }));
    expect(services.camera.preview.isTorchOn).toBe(true);
  });
});

describe('typed entry', () => {
  async function typeCode(text) {
    const { user } = await openScanner({ permission: 'blocked' });
    await user.press(getButton('Type code'));
    await user.paste(screen.getByLabelText('Digits under the barcode'), text);
    await user.press(getButton('Find flavor'));
  }

  test('a known code opens its flavor', async () => {
    await typeCode('036000291452');
    expect(queryHeading('Mango Loco')).toBeOnTheScreen();
  });

  test.each([
    ['036000291453', /isn’t a valid barcode/],
    ['3600029145', /has 8, 12 or 13 digits/],
  ])('%s is refused', async (text, expectedMessage) => {
    await typeCode(text);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('the camera permission', () => {
  test('is requested on first use', async () => {
    const { services } = await openScanner({ permission: 'undetermined' });
    expect(services.camera.preview).not.toBeNull();
  });

  test('is explained after the prompt is declined', async () => {
    await openScanner({ permission: 'undetermined', promptResult: 'blocked' });
    expect(queryHeading('Camera access is off')).toBeOnTheScreen();
  });

  test('can be requested again while the system allows it', async () => {
    const { services, user } = await openScanner({ permission: 'denied' });
    await user.press(getButton('Allow camera'));
    expect(services.camera.preview).not.toBeNull();
  });

  test('leads to the system settings when it is blocked', async () => {
    const { services, user } = await openScanner({ permission: 'blocked' });
    await user.press(getButton('Open settings'));
    expect(services.camera.openSettings).toHaveBeenCalledTimes(1);
  });

  test('is not needed to search', async () => {
    const { user } = await openScanner({ permission: 'blocked' });
    await user.press(getButton('Search'));
    await user.press(getButton(/^Peach/));
    expect(queryHeading('Peach')).toBeOnTheScreen();
  });

  test('starts the preview on return from the system settings', async () => {
    const { services } = await openScanner({ permission: 'blocked' });
    services.camera.permission = 'granted';
    await act(() => services.device.setForeground(true));
    await advanceTime();
    expect(services.camera.preview).not.toBeNull();
  });
});

test('Retry restarts a camera that failed to start', async () => {
  const { services, user } = await openScanner();
  await act(() => services.camera.preview.onMountError());
  expect(services.camera.preview).toBeNull();
  await user.press(getButton('Retry'));
  expect(services.camera.preview).not.toBeNull();
});
