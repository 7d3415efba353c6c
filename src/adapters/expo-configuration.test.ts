import Constants from 'expo-constants';

import { readExpoConfiguration } from './expo-configuration';
import createAppConfig from '../../app.config';

jest.mock('expo-constants', () => ({ expoConfig: null }));

function embedAppConfig(variables) {
  jest.replaceProperty(process, 'env', variables);
  Constants.expoConfig = createAppConfig({ config: { version: '2.1.0' } });
}

afterEach(() => jest.restoreAllMocks());

test('reads the settings that the app config embeds', () => {
  embedAppConfig({ BACKEND_URL: 'https://api.example.com', PUBLISHER_CONTACT: 'a@example.com' });

  expect(readExpoConfiguration()).toEqual({
    appVersion: '2.1.0',
    backendUrl: 'https://api.example.com',
    packsUrl: 'https://api.example.com/packs',
    terrainUrl: 'https://s3.amazonaws.com/elevation-tiles-prod/terrarium',
    wikipediaUrlTemplate: 'https://{language}.wikipedia.org',
    contact: 'a@example.com',
  });
});

test('names the variable when the build has no backend URL', () => {
  embedAppConfig({});

  expect(readExpoConfiguration).toThrow('BACKEND_URL');
});
