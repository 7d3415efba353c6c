// The app's stand-in store and the stand-in Play API run in different processes, and share only
// this prefix: the API treats a token that has it as paid.
const STAND_IN_TOKEN_PREFIX = 'stand-in.';

export function createStandInToken(): string {
  return STAND_IN_TOKEN_PREFIX + Math.random().toString(36).slice(2);
}

export function isStandInToken(purchaseToken: string): boolean {
  return purchaseToken.startsWith(STAND_IN_TOKEN_PREFIX);
}
