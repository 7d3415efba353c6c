import { writeFile } from 'node:fs/promises';

import { loadConfiguration } from './configuration';
import { createTestEnvironment, type TestEnvironment } from './test-support/test-environment';

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await createTestEnvironment();
});

test('unset and empty optional variables take their defaults', () => {
  expect(loadConfiguration({ ...environment, PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8080,
    LOG_LEVEL: 'info',
    RATE_LIMIT_PER_MINUTE: 120,
    TRUSTED_PROXIES: ['127.0.0.1', '::1'],
  });
});

test('TRUSTED_PROXIES takes addresses and ranges', () => {
  const variables = { ...environment, TRUSTED_PROXIES: '10.0.0.0/8, ::1' };

  expect(loadConfiguration(variables).TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

test('one error names every missing variable', () => {
  for (const name of Object.keys(environment)) {
    expect(() => loadConfiguration({})).toThrow(`${name}: required, but not set`);
  }
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/labeler'],
  ['HOST', 'not an address'],
  ['PORT', '80.5'],
  ['PORT', '70000'],
  ['LOG_LEVEL', 'loud'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '10.0.0.0/33'],
  ['PACK_DIRECTORY', __filename],
  ['PACK_DIRECTORY', `${__filename}/packs`],
  ['APPLE_BUNDLE_ID', 'labeler'],
  ['APPLE_APP_ID', 'com.example.labeler'],
  ['APPLE_ROOT_CERTIFICATE_FILES', __filename],
  ['GOOGLE_SERVICE_ACCOUNT_FILE', 'missing.json'],
])('an invalid %s is named in the error (case %#)', (name, value) => {
  expect(() => loadConfiguration({ ...environment, [name]: value })).toThrow(`${name}: `);
});

test('an error quotes neither a password nor a key', async () => {
  await writeFile(environment.GOOGLE_SERVICE_ACCOUNT_FILE, 'secret');
  const variables = { ...environment, DATABASE_URL: 'mysql://user:secret@host' };

  expect(() => loadConfiguration(variables)).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});
