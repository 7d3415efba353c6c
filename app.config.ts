import type { ConfigContext, ExpoConfig } from 'expo/config';

import englishTexts from './assets/locales/en.json';

const DEFAULT_TERRAIN_URL = 'https://s3.amazonaws.com/elevation-tiles-prod/terrarium';
const WIKIPEDIA_URL_TEMPLATE = 'https://{language}.wikipedia.org';

function readVariable(name: string): string | undefined {
  const value = process.env[name]?.trim();
  return value === '' ? undefined : value;
}

// Only the build machine sets EAS_BUILD_PROFILE. A variable from eas.json would fail every build,
// because EAS CLI evaluates this file once before it has fetched BACKEND_URL.
function isReleaseBuild(): boolean {
  const profile = readVariable('EAS_BUILD_PROFILE');
  return profile !== undefined && profile !== 'development';
}

function assertSetForRelease(name: string): void {
  if (isReleaseBuild() && readVariable(name) === undefined) {
    throw new Error(`Missing ${name}: preview and production builds require it`);
  }
}

function readBaseUrl(name: string): string | undefined {
  const value = readVariable(name);
  if (value === undefined) {
    return undefined;
  }
  const pattern = isReleaseBuild() ? /^https:\/\/[^?#]+$/ : /^https?:\/\/[^?#]+$/;
  if (!pattern.test(value) || !URL.canParse(value)) {
    throw new Error(`Invalid ${name}: expected an HTTPS URL without a query, received "${value}"`);
  }
  return value.replace(/\/+$/, '');
}

function readContact(): string | undefined {
  const contact = readVariable('PUBLISHER_CONTACT');
  // The value goes into the User-Agent header, where Android accepts only printable ASCII.
  if (contact !== undefined && !/^[ -~]+$/.test(contact)) {
    throw new Error(`Invalid PUBLISHER_CONTACT: expected printable ASCII, received "${contact}"`);
  }
  return contact;
}

/** Adds the environment's settings and the English permission texts to app.json. */
export default function createAppConfig({
  config,
}: Pick<ConfigContext, 'config'>): Partial<ExpoConfig> {
  assertSetForRelease('BACKEND_URL');
  const backendUrl = readBaseUrl('BACKEND_URL');
  const configuration = {
    appVersion: config.version,
    backendUrl,
    packsUrl: readBaseUrl('PACKS_URL') ?? (backendUrl && `${backendUrl}/packs`),
    terrainUrl: readBaseUrl('TERRAIN_URL') ?? DEFAULT_TERRAIN_URL,
    wikipediaUrlTemplate: WIKIPEDIA_URL_TEMPLATE,
    contact: readContact() ?? backendUrl,
  };

  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...englishTexts.ios } },
    extra: { ...config.extra, configuration },
  };
}
