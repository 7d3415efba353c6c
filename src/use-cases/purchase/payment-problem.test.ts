import { getNextPaymentProblem } from './payment-problem';

test.each([
  [null, 'cancelled', null],
  ['pending', 'unrecorded', 'unrecorded'],
  ['pending', 'unreachable', 'pending'],
  ['pending', 'nothingToRestore', null],
  ['unrecorded', 'unreachable', 'unrecorded'],
  ['unrecorded', 'nothingToRestore', null],
  ['unrecorded', 'rejected', null],
  ['refunded', 'nothingToRestore', 'refunded'],
  ['refunded', 'purchased', null],
] as const)('problem %s and status %s give problem %s', (problem, status, expectedProblem) => {
  expect(getNextPaymentProblem(problem, status)).toBe(expectedProblem);
});
