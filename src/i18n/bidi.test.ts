import { isolateText } from './bidi';

test('a Latin name is enclosed in a first-strong isolate, so a distance after it keeps its side', () => {
  expect(isolateText('Piz Nair')).toBe('\u2068Piz Nair\u2069');
});
