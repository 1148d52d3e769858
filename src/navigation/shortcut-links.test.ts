import { readFileSync } from 'node:fs';

import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';

import { createLinking } from './linking';
import { createTestRuntime } from '../../test/runtime';
import { createWidgetContent } from '../store/widget-content';

/** The screen and tab of each deep link in `text`. */
function listLinkTargets(text) {
  const { config } = createLinking('https://sipdex.example');
  return [...text.matchAll(/"sipdex:\/\/(.+?)"/g)].map(([, path]) => {
    const { name, params } = findFocusedRoute(getStateFromPath(path, config));
    return [name, params?.tab].filter(Boolean).join(' ');
  });
}

test('the shortcuts link to their screens', () => {
  const shortcutsXml = readFileSync('plugins/android-resources/xml/shortcuts.xml', 'utf8');
  expect(listLinkTargets(shortcutsXml)).toEqual([
    'RandomPick',
    'FlavorOfTheDay',
    'Scanner',
    'Collection wishlist',
  ]);
});

test('the widgets link to their screens', async () => {
  const { snapshot } = createWidgetContent(await createTestRuntime());
  expect(listLinkTargets(JSON.stringify(snapshot))).toEqual([
    'FlavorOfTheDay',
    'Collection tried',
    'Collection wishlist',
  ]);
});
