import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect } from '@playwright/test';
import pg from 'pg';

const SERVER_BINARY = 'server/bin/sipdex';
const ADMIN_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable';

async function runQuery(connectionString, sql, parameters) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** The real server, not yet started, on a new database with the starter catalog. */
export async function createTestServer(previewUrl) {
  const databaseName = `sipdex_e2e_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = Object.assign(new URL(ADMIN_DATABASE_URL), { pathname: databaseName }).href;
  const address = `127.0.0.1:${await findFreePort()}`;
  const url = `http://${address}`;
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    HTTP_ADDR: address,
    PUBLIC_URL: url,
    MEDIA_DIR: 'server/var/test-media',
    CORS_ORIGINS: new URL(previewUrl).origin,
    CHART_REFRESH_INTERVAL: '1s',
  };
  await runQuery(ADMIN_DATABASE_URL, `CREATE DATABASE ${databaseName}`);
  execFileSync(SERVER_BINARY, ['migrate'], { env, stdio: 'pipe' });
  execFileSync(SERVER_BINARY, ['seed'], { env, stdio: 'pipe' });
  let serverProcess = null;

  async function start() {
    serverProcess = spawn(SERVER_BINARY, ['serve'], { env, stdio: 'ignore' });
    await expect(async () => expect((await fetch(`${url}/readyz`)).ok).toBe(true)).toPass();
  }

  async function stop() {
    if (serverProcess?.kill('SIGKILL')) await once(serverProcess, 'exit');
    serverProcess = null;
  }

  return {
    url,
    start,
    stop,
    query: (sql, parameters = []) => runQuery(databaseUrl, sql, parameters),
    async destroy() {
      await stop();
      await runQuery(ADMIN_DATABASE_URL, `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
