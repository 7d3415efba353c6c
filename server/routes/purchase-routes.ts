import {
  ENTITLEMENT_CHECK_PATH,
  entitlementCheckSchema,
  type EntitlementVerdict,
  purchaseProofSchema,
  PURCHASES_PATH,
} from '@camera-place-labeler/contracts/purchase-api';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import { parseBody } from './parse-body';
import { findPurchaseStatus, savePurchaseReport } from '../database/purchase-queries';
import type { PurchaseContext } from '../purchases/purchase-context';
import { recordPurchase } from '../purchases/record-purchase';

// Each route counts separately, so the daily checks of many phones behind one carrier address
// cannot use up the limit of a purchase.
const ROUTE_OPTIONS = { config: { rateLimit: {} } };

const appleNotificationSchema = v.object({ signedPayload: v.string() });

export function addPurchaseRoutes(app: FastifyInstance, context: PurchaseContext): void {
  const { database, stores } = context;

  app.post(PURCHASES_PATH, ROUTE_OPTIONS, async (request) => {
    const proof = parseBody(purchaseProofSchema, request.body);
    const verdict = await recordPurchase(context, proof);
    request.log.info({ store: proof.store, status: verdict.status }, 'Proof checked');
    return verdict;
  });

  app.post(ENTITLEMENT_CHECK_PATH, ROUTE_OPTIONS, async (request): Promise<EntitlementVerdict> => {
    const { entitlementToken } = parseBody(entitlementCheckSchema, request.body);
    return { status: (await findPurchaseStatus(database, entitlementToken)) ?? 'unknown' };
  });

  app.post('/v1/notifications/apple', ROUTE_OPTIONS, async (request, reply) => {
    const { signedPayload } = parseBody(appleNotificationSchema, request.body);
    const result = await stores.apple.verifyNotification(signedPayload);
    if (result === 'rejected') {
      return reply.code(400).send({ message: 'signedPayload: verification failed' });
    }
    if (result !== 'ignored') {
      await savePurchaseReport(database, result);
    }
    return reply.send();
  });
}
