import { computePopularityScore } from './popularity';

test('a place with no population and no article scores zero', () => {
  expect(computePopularityScore({ population: null, sitelinkCount: 0 })).toBe(0);
});

test('ten times the population adds one', () => {
  const townScore = computePopularityScore({ population: 100_000, sitelinkCount: 0 });
  const cityScore = computePopularityScore({ population: 1_000_000, sitelinkCount: 0 });

  expect(cityScore - townScore).toBeCloseTo(1, 2);
});

test('a summit with many articles is better known than the village below it', () => {
  const summitScore = computePopularityScore({ population: null, sitelinkCount: 80 });
  const villageScore = computePopularityScore({ population: 5_800, sitelinkCount: 40 });

  expect(summitScore).toBeGreaterThan(villageScore);
});
