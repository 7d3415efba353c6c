import type { PurchaseProof } from '@camera-place-labeler/contracts/purchase-api';

import type { PaymentResult, StoreBilling, StoreTransaction } from '@/services/store-billing';

import { createStandInToken } from './stand-in-token';
import { FAKE_PRICE } from '../fakes/fake-purchase-service';

export interface StandInPayment {
  proof: PurchaseProof;
  isPending: boolean;
  isFinished: boolean;
}

/** A user's store account. It outlives an install, and a test may change any field. */
export interface StoreAccount {
  /** What the payment sheet does. `unreachable` also fails every other call. */
  behavior: 'purchased' | 'cancelled' | 'pending' | 'declined' | 'unreachable';
  /** One entry for each time that the user was charged. */
  payments: StandInPayment[];
  issueProof: () => PurchaseProof;
}

export function createStoreAccount(overrides: Partial<StoreAccount> = {}): StoreAccount {
  return {
    behavior: 'purchased',
    payments: [],
    issueProof: () => ({ store: 'google', purchaseToken: createStandInToken() }),
    ...overrides,
  };
}

function createTransaction(payment: StandInPayment): StoreTransaction {
  return {
    proof: payment.proof,
    isPending: payment.isPending,
    finishTransaction() {
      payment.isFinished = true;
      return Promise.resolve();
    },
  };
}

/**
 * The store on one install, in its least helpful form: it charges for every payment request, and
 * lists the account's earlier payments only after `syncTransactions`.
 */
export function createStandInStoreBilling(account: StoreAccount): StoreBilling {
  let devicePayments: StandInPayment[] = [];

  function runIfReachable<Result>(operation: () => Result): Promise<Result> {
    return account.behavior === 'unreachable'
      ? Promise.reject(new Error('The stand-in store is unreachable'))
      : Promise.resolve(operation());
  }

  function takePayment(): PaymentResult {
    if (account.behavior === 'cancelled' || account.behavior === 'declined') {
      return { status: account.behavior };
    }
    const isPending = account.behavior === 'pending';
    const payment = { proof: account.issueProof(), isPending, isFinished: false };
    account.payments.push(payment);
    devicePayments.push(payment);
    return { status: 'accepted', transaction: createTransaction(payment) };
  }

  function syncPayments() {
    devicePayments = [...account.payments];
    return 'synced' as const;
  }

  return {
    getPrice: () => runIfReachable(() => FAKE_PRICE),
    requestPayment: () => runIfReachable(takePayment),
    listOwnedTransactions: () => runIfReachable(() => devicePayments.map(createTransaction)),
    syncTransactions: () => runIfReachable(syncPayments),
    watchTransactions: () => () => undefined,
  };
}
