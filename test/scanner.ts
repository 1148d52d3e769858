import { act } from '@testing-library/react-native';

import { advanceTime } from './render';

/** Reports `data` once, as the camera does for one frame. Without a preview, nothing happens. */
export async function emitRead({ camera }, data, type = 'ean13') {
  await act(() => camera.preview?.onRead({ type, data }));
  await advanceTime();
}

export async function scanBarcode(services, data, type = 'ean13') {
  await emitRead(services, data, type);
  await emitRead(services, data, type);
}
