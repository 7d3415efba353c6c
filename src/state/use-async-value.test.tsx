import { act, renderHook } from '@testing-library/react-native';

import { useAsyncValue } from './use-async-value';

test('a slow load never replaces the result of a later one', async () => {
  let finishSlowLoad: (value: string) => void;
  const { result, rerender } = renderHook(useAsyncValue<string>, {
    initialProps: () => new Promise((resolve) => (finishSlowLoad = resolve)),
  });
  await act(async () => rerender(async () => 'current'));

  await act(async () => finishSlowLoad('stale'));

  expect(result.current).toMatchObject({ value: 'current', isLoading: false });
});

test('unmounting aborts the load', () => {
  const loadValue = jest.fn((_signal: AbortSignal) => new Promise(() => undefined));
  const { unmount } = renderHook(() => useAsyncValue(loadValue));

  unmount();

  expect(loadValue.mock.calls[0][0].aborted).toBe(true);
});

test('a failed load can be repeated', async () => {
  const loadValue = jest.fn().mockRejectedValueOnce(new Error('I/O')).mockResolvedValue('loaded');
  const { result } = renderHook(() => useAsyncValue(loadValue));
  await act(async () => undefined);
  expect(result.current.hasFailed).toBe(true);

  await act(async () => result.current.reloadValue());

  expect(result.current).toMatchObject({ value: 'loaded', hasFailed: false });
});
