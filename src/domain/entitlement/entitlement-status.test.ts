import { getEntitlementStatus } from './entitlement-status';

test.each([
  [true, null, 'purchased'],
  [true, 0, 'purchased'],
  [null, 1, 'trial'],
  [false, 1, 'trial'],
  [null, 0, 'loading'],
  [false, null, 'loading'],
  [false, 0, 'expired'],
])('isPurchased %s and trialDaysLeft %s give %s', (isPurchased, trialDaysLeft, expectedStatus) => {
  expect(getEntitlementStatus({ isPurchased, trialDaysLeft })).toBe(expectedStatus);
});
