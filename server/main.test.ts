import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createTestEnvironment, type TestEnvironment } from './test-support/test-environment';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '../dev/postgres/temporary-database';
import { waitUntil } from '../test/support/wait-until';

// These tests submit no proof, so the production entry contacts neither store.

let environment: TestEnvironment;
let database: TemporaryDatabase;
let serverProcess: ChildProcess | undefined;

beforeEach(async () => {
  environment = await createTestEnvironment();
  database = await createTemporaryDatabase();
});

afterEach(async () => {
  serverProcess?.kill('SIGKILL');
  await database?.dropDatabase();
});

function spawnServer(variables: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', path.join(__dirname, 'main.ts')], {
    env: { NODE_ENV: 'production', PORT: '0', ...variables },
  });
  serverProcess = child;
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  return { child, exitCode, getOutput: () => output };
}

test('a missing variable ends the process with an error that names it', async () => {
  const server = spawnServer({});

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toContain('DATABASE_URL: required, but not set');
});

test('a missing database ends the process with an error that names DATABASE_URL', async () => {
  const url = new URL(database.url);
  url.pathname += '_missing';

  const server = spawnServer({ ...environment, DATABASE_URL: url.href });

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toMatch(/DATABASE_URL: .*_missing/);
});

test('SIGTERM ends a running server with exit code 0', async () => {
  const server = spawnServer({ ...environment, DATABASE_URL: database.url });
  await waitUntil(() => server.getOutput().includes('Server listening'));

  server.child.kill('SIGTERM');

  expect(await server.exitCode).toBe(0);
});
