import { formatErrorMessage } from './error-message';

test('the causes follow the message', () => {
  const error = new Error('Outer', { cause: new Error('Inner', { cause: 'ENOENT' }) });

  expect(formatErrorMessage(error)).toBe('Outer: Inner: ENOENT');
});

test('an AggregateError gives the message of each of its errors', () => {
  const error = new AggregateError([new Error('IPv6 refused'), new Error('IPv4 refused')]);

  expect(formatErrorMessage(error)).toBe('IPv6 refused; IPv4 refused');
});
