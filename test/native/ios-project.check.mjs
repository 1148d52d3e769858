import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { NATIVE_TEXTS, readText, runPrebuild } from './project.mjs';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

const directory = runPrebuild('ios');
const project = IOSConfig.XcodeUtils.getPbxproj(directory);

function readPlist(filePath) {
  return plist.default.parse(readText(directory, 'ios', filePath));
}

function readStrings(filePath) {
  const lines = readText(directory, filePath).matchAll(/^"([^"]+)" = "([^"]+)";$/gm);
  return Object.fromEntries([...lines].map(([, key, text]) => [key, text]));
}

function getReleaseSettings(targetName) {
  return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, { targetName }).buildSettings;
}

function listBuildFiles(phaseName) {
  const [targetId] = IOSConfig.Target.findNativeTargetByName(project, 'Sipdex');
  const phaseId = project.buildPhase(phaseName, targetId).replace('_comment', '');
  const phase = Object.values(project.hash.project.objects).find((section) => section[phaseId]);
  return phase[phaseId].files.map(({ comment }) => comment.replace(` in ${phaseName}`, ''));
}

const appEntitlements = readPlist('Sipdex/Sipdex.entitlements');
const infoPlist = readPlist('Sipdex/Info.plist');

test('the app embeds the widget extension', () => {
  assert.deepEqual(listBuildFiles('Embed Foundation Extensions'), ['SipdexWidgets.appex']);
});

test('the widget extension has its own identifier and targets iOS 17', () => {
  const settings = getReleaseSettings('SipdexWidgets');
  assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, 'app.sipdex.widgets');
  assert.equal(Number(settings.IPHONEOS_DEPLOYMENT_TARGET), 17);
});

test('both targets are signed by APPLE_TEAM_ID', () => {
  assert.equal(getReleaseSettings('Sipdex').DEVELOPMENT_TEAM, 'ABCDE12345');
  assert.equal(getReleaseSettings('SipdexWidgets').DEVELOPMENT_TEAM, 'ABCDE12345');
});

test('the app and the widget extension share the App Group', () => {
  const widgetEntitlements = readPlist(getReleaseSettings('SipdexWidgets').CODE_SIGN_ENTITLEMENTS);
  assert.deepEqual(appEntitlements[APP_GROUPS_KEY], ['group.app.sipdex']);
  assert.deepEqual(widgetEntitlements[APP_GROUPS_KEY], ['group.app.sipdex']);
});

test('every illustration of the widgets is in their asset catalog', () => {
  for (const name of ['bookmark', 'drink', 'heart', 'trophy']) {
    const imagePath = `targets/widgets/Assets.xcassets/${name}.imageset/1x.png`;
    assert.ok(existsSync(path.join(directory, imagePath)), imagePath);
  }
});

test('the app is entitled to its iCloud container', () => {
  assert.partialDeepStrictEqual(appEntitlements, {
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-identifiers': ['iCloud.app.sipdex'],
    'com.apple.developer.ubiquity-container-identifiers': ['iCloud.app.sipdex'],
  });
});

test("the app claims links to the server's domain", () => {
  assert.deepEqual(appEntitlements['com.apple.developer.associated-domains'], [
    'applinks:sipdex.example',
  ]);
});

test('the app target compiles the intents', () => {
  assert.ok(listBuildFiles('Sources').includes('SipdexShortcuts.swift'));
  assert.ok(existsSync(path.join(directory, 'ios/Sipdex/SipdexShortcuts.swift')));
});

test('the app target bundles the Siri phrases of five languages', () => {
  const fileNames = listBuildFiles('Resources').filter((name) => name === 'AppShortcuts.strings');
  assert.equal(fileNames.length, 5);
});

test('the app asks for the camera and photos, and not for the microphone', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), [
    'NSCameraUsageDescription',
    // expo-dev-client adds this key, and a build phase that removes it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('a project for an HTTPS server allows no cleartext traffic', () => {
  assert.deepEqual(
    { ...infoPlist.NSAppTransportSecurity },
    { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
  );
});

test('the app declares its five languages', () => {
  assert.deepEqual(infoPlist.CFBundleLocalizations, ['en', 'de', 'es', 'nl', 'ca']);
});

for (const [language, { permissions, labels, siriPhrases }] of Object.entries(NATIVE_TEXTS)) {
  test(`the prompts, intents, phrases and widget gallery have ${language} texts`, () => {
    const appDirectory = `ios/Sipdex/Supporting/${language}.lproj`;
    assert.deepEqual(readStrings(`${appDirectory}/InfoPlist.strings`), permissions);
    assert.deepEqual(readStrings(`${appDirectory}/Localizable.strings`), labels);
    assert.deepEqual(readStrings(`${appDirectory}/AppShortcuts.strings`), siriPhrases);
    assert.deepEqual(readStrings(`targets/widgets/${language}.lproj/Localizable.strings`), labels);
  });
}
