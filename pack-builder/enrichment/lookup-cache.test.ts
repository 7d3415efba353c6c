import { type Lookup, openLookupCache } from './lookup-cache';
import { createTemporaryDirectory } from '../../test/support/temporary-directory';
import { openTestCache } from '../test-support/test-cache';

function createLookup(fetchBatch: Lookup<number>['fetchBatch']): Lookup<number> {
  return { namespace: 'test', batchSize: 1, fetchBatch };
}

test('after a failure in the second batch, the next run fetches only that batch', async () => {
  const cacheDirectory = createTemporaryDirectory();
  const fetchBatch = jest
    .fn()
    .mockResolvedValueOnce(new Map([['first', 1]]))
    .mockRejectedValueOnce(new Error('HTTP status 503'))
    .mockResolvedValueOnce(new Map([['second', 2]]));
  const runLookup = () =>
    openTestCache(cacheDirectory).getValues(createLookup(fetchBatch), ['first', 'second']);
  await expect(runLookup()).rejects.toThrow('503');

  const values = await runLookup();

  expect(fetchBatch.mock.calls).toEqual([[['first']], [['second']], [['second']]]);
  expect(Object.fromEntries(values)).toEqual({ first: 1, second: 2 });
});

test('a corrupt cache file is reported with its path', () => {
  const cacheDirectory = createTemporaryDirectory({ 'lookups.sqlite': 'Not a database' });

  expect(() => openLookupCache(cacheDirectory)).toThrow(/Cannot open the cache .*lookups\.sqlite/);
});
