import { createDirectionsUrl } from './directions-url';

test.each([
  [{ latitude: 32.687, longitude: 35.39 }, '32.68700%2C35.39000'],
  [{ latitude: -16.5, longitude: -179.98765 }, '-16.50000%2C-179.98765'],
  [{ latitude: 1e-7, longitude: 9 }, '0.00000%2C9.00000'],
])('the destination %j is written as %s', (destination, expectedText) => {
  expect(createDirectionsUrl(destination)).toBe(
    `https://www.google.com/maps/dir/?api=1&destination=${expectedText}`,
  );
});
