import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory, HTTPS_SERVER_URL, readText, runExpo } from './project.mjs';

const MAX_BUNDLE_BYTES = 8_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const directory = createTemporaryDirectory();
runExpo(['export', '--source-maps', '--output-dir', directory], { serverUrl: HTTPS_SERVER_URL });
const { fileMetadata } = JSON.parse(readText(directory, 'metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(directory, fileMetadata[platform].bundle);

  test(`the ${platform} bundle is Hermes bytecode of at most 8 MB`, (context) => {
    const bundle = readFileSync(bundlePath);
    context.diagnostic(`${platform} bundle: ${bundle.length} bytes`);
    assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
    assert.ok(bundle.length <= MAX_BUNDLE_BYTES, `${bundle.length} bytes`);
  });

  test(`the ${platform} bundle contains no dev or test code`, () => {
    const { sources } = JSON.parse(readText(`${bundlePath}.map`));
    const projectSources = sources.filter((source) => !source.includes('node_modules/'));
    assert.ok(projectSources.includes('/src/App.tsx'));
    assert.deepEqual(
      projectSources.filter((source) => /^\/(dev|test|e2e|bench)\/|\.test\./.test(source)),
      [],
    );
  });
}
