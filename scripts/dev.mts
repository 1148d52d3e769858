// Prepares the database, then runs the server, Metro and the browser preview until Ctrl-C.
import { execFileSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';
import pg from 'pg';
import which from 'which';

const SERVER_PORT = 8080;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const SERVER_BINARY = 'bin/sipdex';
const UNDEFINED_DATABASE_CODE = '3D000';

const databaseUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/sipdex?sslmode=disable';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function runQuery(connectionString: string, sql: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5_000 });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

async function createMissingDatabase(): Promise<void> {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNDEFINED_DATABASE_CODE) throw error;
    const url = new URL(databaseUrl);
    const databaseName = decodeURIComponent(url.pathname.slice(1));
    url.pathname = 'postgres';
    await runQuery(url.href, `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
}

/** The address at which a phone on the same network reaches this computer. */
function getLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.DEV_HOST ?? lanAddress?.address ?? 'localhost';
}

if (!which.sync('go', { nothrow: true })) {
  exitWithError('Go is not on PATH. Install Go 1.26 or later.');
}
await createMissingDatabase().catch((error: Error) =>
  exitWithError(
    `Cannot use PostgreSQL at ${new URL(databaseUrl).host}: ${error.message}\n` +
      'Start PostgreSQL 15 or later, or set DATABASE_URL to its address and credentials.',
  ),
);

const host = getLanHost();
const serverUrl = `http://${host}:${SERVER_PORT}`;
const previewUrls = [...new Set(['localhost', host])].map(
  (name) => `http://${name}:${PREVIEW_PORT}`,
);
const serverEnv = {
  ...process.env,
  DATABASE_URL: databaseUrl,
  HTTP_ADDR: `:${SERVER_PORT}`,
  PUBLIC_URL: serverUrl,
  CORS_ORIGINS: previewUrls.join(','),
};

const serverOptions = { cwd: 'server', env: serverEnv, stdio: 'inherit' } as const;
execFileSync(
  'go',
  ['build', '-tags', 'nodynamic', '-o', SERVER_BINARY, './cmd/sipdex'],
  serverOptions,
);
execFileSync(SERVER_BINARY, ['migrate'], serverOptions);
execFileSync(SERVER_BINARY, ['seed'], serverOptions);

console.log(`
Browser preview  ${previewUrls.join('  ')}
With demo data   ${previewUrls[0]}/?demo=collection&device=demo
Dev build        http://${host}:${METRO_PORT}
Server           ${serverUrl}
`);

const expoEnv = { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };
const { result } = concurrently(
  [
    { name: 'server', command: `${SERVER_BINARY} serve`, cwd: 'server', env: serverEnv },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: { ...expoEnv, EXPO_PUBLIC_API_URL: serverUrl },
    },
    {
      name: 'preview',
      command: `expo start --web --port ${PREVIEW_PORT}`,
      cwd: 'dev',
      env: expoEnv,
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: 'auto' },
);
await result.catch(() => (process.exitCode = 1));
