import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

/** Opens the deep link `path` in the running app. */
export function openDeepLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(() => listener({ url: `sipdex://${path}` }));
}
