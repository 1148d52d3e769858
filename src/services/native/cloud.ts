import { Platform } from 'react-native';

import type { Cloud } from '../cloud';
import { createGoogleDrive } from './google-drive';
import { createICloud } from './icloud';

export function createCloud(): Cloud {
  return Platform.OS === 'ios' ? createICloud() : createGoogleDrive();
}
