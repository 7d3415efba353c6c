import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { SignedDataVerifier } from '@apple/app-store-server-library';

import { type AppStore, createAppStore } from './app-store';
import { StoreUnavailableError } from './store-unavailable-error';
import {
  type AppleSigner,
  createAppleSigner,
  STAND_IN_APPLE_APP,
} from '../../dev/stores/apple-signer';
import { generateCertificateChain } from '../../dev/stores/certificate-chain';

// The DER encoding of an OCSPResponse whose responseStatus is tryLater (3).
const TRY_LATER_RESPONSE = Buffer.from('30030a0103', 'hex');

const RESPONDER_FAILURES = {
  'drops the connection': (response: ServerResponse) => response.destroy(),
  'answers HTTP 503': (response: ServerResponse) => response.writeHead(503).end(),
  'answers tryLater': (response: ServerResponse) => response.end(TRY_LATER_RESPONSE),
  "answers with a proxy's page": (response: ServerResponse) => response.end('<html></html>'),
};

let sendResponse: (response: ServerResponse) => void;
let appStore: AppStore;
let signer: AppleSigner;

const responder = createServer((_request, response) => sendResponse(response));

beforeAll(() => once(responder.listen(0, '127.0.0.1'), 'listening'));

beforeEach(async () => {
  const { port } = responder.address() as AddressInfo;
  const chain = await generateCertificateChain(`http://127.0.0.1:${port}/`);
  sendResponse = RESPONDER_FAILURES['answers HTTP 503'];
  signer = createAppleSigner(chain);
  appStore = createAppStore({
    ...STAND_IN_APPLE_APP,
    rootCertificates: [chain.rootCertificate],
    enableOnlineChecks: true,
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

afterAll(() => {
  responder.close().closeAllConnections();
});

test.each(['Production', 'Sandbox'])(
  'a %s purchase is accepted when OCSP confirms its certificates',
  async (environment) => {
    // @ts-expect-error -- checkOCSPStatus is protected.
    jest.spyOn(SignedDataVerifier.prototype, 'checkOCSPStatus').mockResolvedValue(undefined);

    const result = await appStore.verifyPurchase(signer.signTransaction({ environment }));

    expect(result).toMatchObject({ status: 'purchased' });
  },
);

test.each(Object.entries(RESPONDER_FAILURES))(
  'a responder that %s is an outage',
  async (_description, sendFailure) => {
    sendResponse = sendFailure;

    await expect(appStore.verifyPurchase(signer.signTransaction())).rejects.toThrow(
      StoreUnavailableError,
    );
  },
);

test('a bad signature is rejected during an outage', async () => {
  const [header, payload] = signer.signTransaction().split('.');
  const [, , otherSignature] = signer.signTransaction().split('.');

  expect(await appStore.verifyPurchase(`${header}.${payload}.${otherSignature}`)).toBe('rejected');
});

test('a transaction is rejected once its certificates have expired', async () => {
  const signedTransaction = signer.signTransaction();
  jest.useFakeTimers({ now: new Date('2050-01-01'), doNotFake: ['nextTick', 'setImmediate'] });

  expect(await appStore.verifyPurchase(signedTransaction)).toBe('rejected');
});
