import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import fc from 'fast-check';

import { createRayFan, SEGMENT_LENGTH_M } from './ray-fan';
import { unprojectWorldPixel } from './tile-coordinates';

test.each([
  ['in the Alps', { latitude: 46.5, longitude: 9.8 }],
  ['west of the antimeridian', { latitude: -16.8, longitude: 179.98 }],
  ['east of the antimeridian', { latitude: 65.5, longitude: -179.9 }],
  ['at 78° N', { latitude: 78.2, longitude: 15.6 }],
])('%s, a ray stays within 30 m of the great circle for 300 km', (_, origin) => {
  const rayFan = createRayFan(origin);

  function measureErrorM(bearingDeg: number, distanceM: number): number {
    const segment = rayFan.getSegment(bearingDeg, Math.floor(distanceM / SEGMENT_LENGTH_M));
    const fraction = (distanceM / SEGMENT_LENGTH_M) % 1;
    const { latitude, longitude } = unprojectWorldPixel({
      pixelX: segment.startX + fraction * segment.linearX + fraction ** 2 * segment.quadraticX,
      pixelY: segment.startY + fraction * segment.linearY + fraction ** 2 * segment.quadraticY,
    });
    const expectedPoint = destination(
      [origin.longitude, origin.latitude],
      distanceM / 1000,
      bearingDeg,
    );
    return distance(expectedPoint, [longitude, latitude], { units: 'meters' });
  }

  fc.assert(
    fc.property(fc.nat(3_600), fc.nat(300_000), (bearingDecidegrees, distanceM) => {
      expect(measureErrorM(bearingDecidegrees / 10, distanceM)).toBeLessThan(30);
    }),
    { seed: 1, numRuns: 500 },
  );
});
