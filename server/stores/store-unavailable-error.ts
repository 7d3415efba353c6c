import type { StoreName } from '@camera-place-labeler/contracts/purchase-api';

/** The store gave no verdict, so the request may be retried. */
export class StoreUnavailableError extends Error {
  override readonly name = 'StoreUnavailableError';

  constructor(store: StoreName, cause: unknown) {
    super(`Store "${store}" is unavailable`, { cause });
  }
}
