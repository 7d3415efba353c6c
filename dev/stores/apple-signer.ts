import { randomInt } from 'node:crypto';

import type { JWSTransactionDecodedPayload } from '@apple/app-store-server-library';
import { UNLOCK_PRODUCT_ID } from '@camera-place-labeler/contracts/purchase-api';
import jsonWebToken from 'jsonwebtoken';

import type { CertificateChain } from './certificate-chain';

export const STAND_IN_APPLE_APP = { bundleId: 'com.example.standin', appAppleId: 1_234_567_890 };

export type AppleSigner = ReturnType<typeof createAppleSigner>;

/** Signs what the App Store signs. By default a transaction is a new purchase of the unlock. */
export function createAppleSigner({ x5c, leafPrivateKey }: CertificateChain) {
  function signPayload(payload: object): string {
    const header = { alg: 'ES256', x5c };
    return jsonWebToken.sign(payload, leafPrivateKey, { header, noTimestamp: true });
  }

  function signTransaction(overrides: JWSTransactionDecodedPayload = {}): string {
    const transactionId = String(randomInt(2 ** 47));
    return signPayload({
      transactionId,
      originalTransactionId: transactionId,
      bundleId: STAND_IN_APPLE_APP.bundleId,
      productId: UNLOCK_PRODUCT_ID,
      type: 'Non-Consumable',
      environment: 'Production',
      signedDate: Date.now(),
      ...overrides,
    });
  }

  function signNotification(
    notificationType: string,
    transaction?: JWSTransactionDecodedPayload,
  ): string {
    const { environment = 'Production', signedDate = Date.now() } = transaction ?? {};
    return signPayload({
      notificationType,
      signedDate,
      data: {
        environment,
        bundleId: STAND_IN_APPLE_APP.bundleId,
        // Apple omits appAppleId in the sandbox.
        appAppleId: environment === 'Production' ? STAND_IN_APPLE_APP.appAppleId : undefined,
        signedTransactionInfo: transaction && signTransaction(transaction),
      },
    });
  }

  return { signTransaction, signNotification };
}
