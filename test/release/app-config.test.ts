import createAppConfig from '../../app.config';
import appJson from '../../app.json';
import easJson from '../../eas.json';

function readConfiguration(profile, variables) {
  const profileVariables = { EAS_BUILD_PROFILE: profile, ...easJson.build[profile].env };
  jest.replaceProperty(process, 'env', { ...profileVariables, ...variables });
  return createAppConfig({ config: appJson.expo }).extra.configuration;
}

afterEach(() => jest.restoreAllMocks());

test.each(['preview', 'production'])('a %s build refuses a missing BACKEND_URL', (profile) => {
  expect(() => readConfiguration(profile, {})).toThrow('Missing BACKEND_URL');
});

test.each(['http://api.example.com', 'api.example.com', 'https://', 'https://example.com/?a=1'])(
  'a production build refuses the BACKEND_URL %s',
  (BACKEND_URL) => {
    expect(() => readConfiguration('production', { BACKEND_URL })).toThrow(
      `Invalid BACKEND_URL: expected an HTTPS URL without a query, received "${BACKEND_URL}"`,
    );
  },
);

test.each(['PACKS_URL', 'TERRAIN_URL'])('a production build refuses an HTTP %s', (name) => {
  const variables = { BACKEND_URL: 'https://api.example.com', [name]: 'http://cdn.example.com' };

  expect(() => readConfiguration('production', variables)).toThrow(`Invalid ${name}`);
});

test('a build refuses a PUBLISHER_CONTACT that is not a valid header value', () => {
  const variables = { BACKEND_URL: 'https://api.example.com', PUBLISHER_CONTACT: 'a\r\nHost: b' };

  expect(() => readConfiguration('production', variables)).toThrow('Invalid PUBLISHER_CONTACT');
});

test('packs come from the backend by default, whose URL may end with a slash', () => {
  const configuration = readConfiguration('production', {
    BACKEND_URL: 'https://api.example.com/',
  });

  expect(configuration.packsUrl).toBe('https://api.example.com/packs');
});

test('a development build needs no variable', () => {
  expect(readConfiguration('development', {}).appVersion).toBe(appJson.expo.version);
});

test("EAS CLI can evaluate the production config before it fetches the profile's variables", () => {
  expect(() => readConfiguration('production', { EAS_BUILD_PROFILE: undefined })).not.toThrow();
});
