import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { NATIVE_TEXTS, readText, runPrebuild } from './project.mjs';

const directory = runPrebuild('android');

function getSourcePath(filePath) {
  return path.join(directory, 'android/app/src', filePath);
}

function readXml(filePath) {
  return XML.parseXMLAsync(readText(getSourcePath(filePath)));
}

function listAttributes(elements, attributeName) {
  return elements.map((element) => element.$[`android:${attributeName}`]);
}

async function readStrings(qualifiedDirectory) {
  const { resources } = await readXml(`main/res/${qualifiedDirectory}/strings.xml`);
  const translatable = resources.string.filter(({ $ }) => $.translatable !== 'false');
  return Object.fromEntries(translatable.map(({ $, _ }) => [$.name, _.replaceAll('\\', '')]));
}

const manifest = await readXml('main/AndroidManifest.xml');
const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
const { shortcuts } = await readXml('main/res/xml/shortcuts.xml');
const permissions = Object.groupBy(
  manifest.manifest['uses-permission'],
  ({ $ }) => $['tools:node'] ?? 'keep',
);

test('the manifest requests only the permissions that the app uses', () => {
  assert.deepEqual(listAttributes(permissions.keep, 'name'), [
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the manifest blocks the permissions that libraries would add', () => {
  assert.deepEqual(listAttributes(permissions.remove, 'name'), [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
  ]);
});

test('only the debug build allows cleartext traffic', async () => {
  const debugManifest = await readXml('debug/AndroidManifest.xml');
  const applications = [application, debugManifest.manifest.application[0]];
  assert.deepEqual(listAttributes(applications, 'usesCleartextTraffic'), [undefined, 'true']);
});

test('AsyncStorage may grow to 100 MB', () => {
  const properties = readText(directory, 'android/gradle.properties');
  assert.match(properties, /^AsyncStorage_db_size_in_MB=100$/m);
});

test("the app claims share links on the server's domain", () => {
  const filter = activity['intent-filter'].find(({ $ }) => $?.['android:autoVerify'] === 'true');
  assert.deepEqual(
    { ...filter.data[0].$ },
    { 'android:scheme': 'https', 'android:host': 'sipdex.example', 'android:pathPrefix': '/t/' },
  );
});

test('each widget has a receiver', () => {
  assert.deepEqual(listAttributes(application.receiver, 'name'), [
    '.widget.FlavorOfTheDay',
    '.widget.Progress',
    '.widget.Wishlist',
  ]);
});

test('the flavor of the day updates while the app is closed', async () => {
  const xml = await readXml('main/res/xml/widgetprovider_flavoroftheday.xml');
  assert.equal(xml['appwidget-provider'].$['android:updatePeriodMillis'], '1800000');
});

test('the main activity declares the shortcuts', () => {
  assert.deepEqual(listAttributes(activity['meta-data'], 'resource'), ['@xml/shortcuts']);
});

test('the shortcuts open their deep links', () => {
  const intents = shortcuts.shortcut.flatMap((shortcut) => shortcut.intent);
  assert.deepEqual(listAttributes(intents, 'data'), [
    'sipdex://pick',
    'sipdex://flavor-of-the-day',
    'sipdex://scan',
    'sipdex://collection/wishlist',
  ]);
});

test('every shortcut is bound to the voice capability', () => {
  const bindings = shortcuts.shortcut.flatMap((shortcut) => shortcut['capability-binding']);
  const capabilityName = 'actions.intent.OPEN_APP_FEATURE';
  assert.deepEqual(listAttributes(shortcuts.capability, 'name'), [capabilityName]);
  assert.deepEqual(listAttributes(bindings, 'key'), Array(4).fill(capabilityName));
});

test('every shortcut has an icon', () => {
  for (const icon of listAttributes(shortcuts.shortcut, 'icon')) {
    assert.ok(existsSync(getSourcePath(`main/res/${icon.slice(1)}.xml`)), icon);
  }
});

test('every widget and shortcut label has a translatable default', async () => {
  const strings = await readStrings('values');
  const references = [
    ...listAttributes(application.receiver, 'label'),
    ...listAttributes(shortcuts.shortcut, 'shortcutShortLabel'),
  ];
  assert.deepEqual(strings, { app_name: 'Sipdex', ...NATIVE_TEXTS.en.labels });
  for (const reference of references) assert.ok(strings[path.basename(reference)], reference);
});

for (const [language, { labels }] of Object.entries(NATIVE_TEXTS)) {
  test(`the widgets and shortcuts have ${language} labels`, async () => {
    assert.deepEqual(await readStrings(`values-b+${language}`), labels);
  });
}
