import { UNLOCK_PRODUCT_ID } from '@camera-place-labeler/contracts/purchase-api';
import fastify, { type FastifyReply } from 'fastify';

import { isStandInToken } from './stand-in-token';

export const STAND_IN_PACKAGE_NAME = 'com.example.standin';
export const STAND_IN_ACCESS_TOKEN = 'stand-in-access-token';

const BASE_PATH = '/androidpublisher/v3/applications/:packageName/purchases';
const VOIDED_PAGE_SIZE = 2;

export interface PlayPurchase {
  packageName: string;
  productId: string;
  purchaseState: 'PURCHASED' | 'PENDING' | 'CANCELLED';
  isAcknowledged: boolean;
  isVoided: boolean;
}

type PlayMethod = 'get' | 'acknowledge' | 'listVoided';

export interface StandInPlayApi {
  url: string;
  /** Returns the mutable state of a token, which starts as a paid, unacknowledged unlock. */
  getPurchase: (purchaseToken: string) => PlayPurchase;
  /** A method listed here gives this response. */
  failures: Map<PlayMethod, { status: number; body: unknown }>;
  stopApi: () => Promise<void>;
}

interface TokenRoute {
  Params: { packageName: string; token: string };
}

export function createPlayError(status: number, reason: string) {
  return { status, body: { error: { code: status, message: reason, errors: [{ reason }] } } };
}

function sendResponse(reply: FastifyReply, { status, body }: { status: number; body: unknown }) {
  return reply.code(status).send(body);
}

/** Serves, on loopback, the three Google Play Developer API methods that the server calls. */
export async function startStandInPlayApi(): Promise<StandInPlayApi> {
  const purchases = new Map<string, PlayPurchase>();
  const failures: StandInPlayApi['failures'] = new Map();
  const app = fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 4096 } });

  function getPurchase(purchaseToken: string): PlayPurchase {
    const purchase = purchases.get(purchaseToken) ?? {
      packageName: STAND_IN_PACKAGE_NAME,
      productId: UNLOCK_PRODUCT_ID,
      purchaseState: 'PURCHASED',
      isAcknowledged: false,
      isVoided: false,
    };
    purchases.set(purchaseToken, purchase);
    return purchase;
  }

  app.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${STAND_IN_ACCESS_TOKEN}`) {
      await sendResponse(reply, createPlayError(401, 'authError'));
    }
  });

  app.get<TokenRoute>(`${BASE_PATH}/productsv2/tokens/:token`, ({ params }, reply) => {
    const failure = failures.get('get');
    if (failure || !isStandInToken(params.token)) {
      return sendResponse(reply, failure ?? createPlayError(400, 'invalid'));
    }
    const { packageName, productId, purchaseState, isAcknowledged } = getPurchase(params.token);
    if (packageName !== params.packageName) {
      return sendResponse(reply, createPlayError(400, 'purchaseTokenDoesNotMatchPackageName'));
    }
    return {
      productLineItem: [{ productId }],
      purchaseStateContext: { purchaseState },
      purchaseCompletionTime: purchaseState === 'PENDING' ? undefined : '2026-01-01T00:00:00Z',
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
      testPurchaseContext: { fopType: 'TEST' },
    };
  });

  app.post<TokenRoute>(
    `${BASE_PATH}/products/${UNLOCK_PRODUCT_ID}/tokens/:token(^[^:]+)::acknowledge`,
    ({ params }, reply) => {
      const failure = failures.get('acknowledge');
      if (failure) {
        return sendResponse(reply, failure);
      }
      getPurchase(params.token).isAcknowledged = true;
      return reply.code(204).send();
    },
  );

  app.get<{ Querystring: { token?: string } }>(
    `${BASE_PATH}/voidedpurchases`,
    ({ query }, reply) => {
      const failure = failures.get('listVoided');
      if (failure) {
        return sendResponse(reply, failure);
      }
      const voidedTimeMillis = String(Date.parse('2026-01-02T00:00:00Z'));
      const voidedPurchases = [...purchases]
        .filter(([, purchase]) => purchase.isVoided)
        .map(([purchaseToken]) => ({ purchaseToken, voidedTimeMillis }));
      const startIndex = Number(query.token ?? 0);
      const endIndex = startIndex + VOIDED_PAGE_SIZE;
      return {
        voidedPurchases: voidedPurchases.slice(startIndex, endIndex),
        tokenPagination:
          endIndex < voidedPurchases.length ? { nextPageToken: String(endIndex) } : undefined,
      };
    },
  );

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, getPurchase, failures, stopApi: () => app.close() };
}
