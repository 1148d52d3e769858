import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory, HTTP_SERVER_URL, runExpo } from './project.mjs';

/** The command with which Gradle and Xcode bundle a release build. */
function embedReleaseBundle(serverUrl) {
  const bundlePath = path.join(createTemporaryDirectory(), 'index.bundle');
  const options = ['--platform', 'android', '--dev', 'false', '--bundle-output', bundlePath];
  runExpo(['export:embed', ...options], { serverUrl });
}

test('a release build fails without a server address', () => {
  assert.throws(() => embedReleaseBundle(''), /Set EXPO_PUBLIC_API_URL/);
});

test('a release build fails with an HTTP server address', () => {
  assert.throws(() => embedReleaseBundle(HTTP_SERVER_URL), /requires an HTTPS/);
});

test('a dev build may reach an HTTP server in the local network', () => {
  const { ios } = JSON.parse(runExpo(['config', '--json'], { serverUrl: HTTP_SERVER_URL }));
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking, true);
});
