import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
export const HTTPS_SERVER_URL = 'https://sipdex.example';
export const HTTP_SERVER_URL = 'http://127.0.0.1:8080';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'targets'];

export function readText(...segments) {
  return readFileSync(path.resolve(REPOSITORY_ROOT, ...segments), 'utf8');
}

export const NATIVE_TEXTS = JSON.parse(readText('plugins/native-texts.json'));

/** A directory that is removed after the calling file's tests. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'sipdex-native-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs Expo's CLI, ignoring .env files. Throws its output if it fails. */
export function runExpo(args, { serverUrl, directory = REPOSITORY_ROOT }) {
  const { status, stdout, stderr } = spawnSync(
    path.join(REPOSITORY_ROOT, 'node_modules/.bin/expo'),
    args,
    {
      cwd: directory,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_API_URL: serverUrl,
        APPLE_TEAM_ID: 'ABCDE12345',
      },
    },
  );
  if (status !== 0) throw new Error(`expo ${args[0]} exited with ${status}:\n${stdout}${stderr}`);
  return stdout;
}

/** Generates the native project in a copy of the repository, and returns the copy's path. */
export function runPrebuild(platform) {
  const directory = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  runExpo(['prebuild', '--no-install', '--platform', platform], {
    serverUrl: HTTPS_SERVER_URL,
    directory,
  });
  return directory;
}
