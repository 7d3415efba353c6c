import { screen } from '@testing-library/react-native';

import licenseGroups from './licenses.generated.json';
import { dependencies } from '../../../package.json';
import { launchPastGates } from '../../../test/support/launch-app';
import { createTestPhone } from '../../../test/support/test-phone';
import { openRoute, pressButton } from '../../../test/support/user-actions';

const TERRAIN_PROVIDERS = [
  'DigitalGlobe',
  'Geoscience Australia',
  'offene Daten Österreichs',
  'Open Government Licence – Canada',
  'EU-DEM',
  'ETOPO1',
  'INEGI',
  'Land Information New Zealand',
  'Kartverket',
  'Environment Agency',
  'U.S. Geological Survey',
];
const OTHER_PROVIDERS = ['GeoNames', 'CC BY-SA 4.0', 'Wikidata', 'Natural Earth', 'WMM2025'];

async function openAbout() {
  const phone = await createTestPhone({ position: null });
  phone.configuration.appVersion = '3.1.4';
  await launchPastGates(phone);
  await screen.findByTestId('live-view-screen');
  await openRoute('/about');
  return phone;
}

test('every data provider is credited', async () => {
  await openAbout();

  for (const provider of [...TERRAIN_PROVIDERS, ...OTHER_PROVIDERS]) {
    expect(screen.getByText(provider, { exact: false })).toBeOnTheScreen();
  }
});

test.each([
  ['the version', 'Version 3.1.4'],
  ['the machine-translation note', /machine-translated and may contain errors/],
  ['who receives terrain requests', 'Amazon Web Services'],
])('the screen states %s', async (_subject, expectedText) => {
  await openAbout();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a credit opens its source', async () => {
  const phone = await openAbout();

  await pressButton(/GeoNames/);

  expect(phone.linkService.inAppBrowserUrls).toEqual(['https://www.geonames.org/about.html']);
});

test('a license lists its libraries, and its text once', async () => {
  await openAbout();

  await pressButton('Open-source licenses');
  await pressButton(/MIT License/);

  expect(screen.getByText('react-native')).toBeOnTheScreen();
  expect(screen.getAllByText(/Permission is hereby granted/)).toHaveLength(1);
});

test('the license list has every third-party dependency', () => {
  const listedNames = licenseGroups.flatMap(({ packages }) => packages.map(({ name }) => name));

  const unlistedNames = Object.keys(dependencies).filter((name) => !listedNames.includes(name));

  expect(unlistedNames).toEqual(['@camera-place-labeler/contracts']);
});
